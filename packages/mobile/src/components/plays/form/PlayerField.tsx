import type { Player } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import { AppText, ChoiceGrid } from '../../common';
import { playerChoices } from '../playerChoices';
import { Field } from './Field';

interface PlayerFieldProps {
    title: string;
    teamName?: string;
    players: readonly Player[];
    value: string | null | undefined;
    /** A second tap on the chosen player gives null. */
    onChange: (playerId: string | null) => void;
    testID?: string;
}

export function PlayerField({
    title,
    teamName,
    players,
    value = null,
    onChange,
    testID = 'pick-player',
}: PlayerFieldProps): ReactNode {
    const words = useWords();
    return (
        <Field title={title} aside={teamName}>
            {players.length === 0 && <AppText tone="muted">{words.t('plays.nobody')}</AppText>}
            <ChoiceGrid
                label={title}
                testID={testID}
                choices={playerChoices(players, words)}
                value={value}
                onChange={(playerId) => onChange(playerId === value ? null : playerId)}
            />
        </Field>
    );
}
