import { POSITIONS, squadAt } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import { ChoiceGrid, TextField } from '../../common';
import { shortName } from '../playerChoices';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';
import { PlayerField } from './PlayerField';
import { TeamField } from './TeamField';

export function SubstitutionFields(props: FieldsProps): ReactNode {
    const { t } = useWords();
    const { match, moment, answers, onAnswer } = props;
    // `answers` reaches a sheet one render late, which would make the cursor jump.
    const [typedName, setTypedName] = useState(answers.unlistedName ?? '');
    /** A bench player and a typed name exclude each other. */
    const setSubstitute = (playerId: string | null, unlistedName: string): void => {
        setTypedName(unlistedName);
        onAnswer({ playerId, unlistedName });
    };
    const squad = answers.side ? squadAt(match, answers.side, moment) : null;
    const positions = POSITIONS.map((position) => {
        const holder = squad?.onField.find((player) => player.position === position);
        const caption = squad && holder ? shortName(holder, squad.onField) : t('plays.vacant');
        return { value: position, label: String(position), caption, spoken: `${position} ${holder?.name ?? caption}` };
    });
    return (
        <>
            <TeamField {...props} title={t('plays.field.team')} />
            {squad && (
                <>
                    <Field title={t('plays.field.position')}>
                        <ChoiceGrid
                            label={t('plays.field.position')}
                            testID="pick-position"
                            choices={positions}
                            value={answers.position ?? null}
                            onChange={(position) => onAnswer({ position })}
                        />
                    </Field>
                    <PlayerField
                        title={t('plays.field.comesOn')}
                        players={squad.bench}
                        value={answers.playerId}
                        onChange={(playerId) => setSubstitute(playerId, '')}
                    />
                    <TextField
                        label={t('plays.field.unlisted')}
                        value={typedName}
                        autoCapitalize="words"
                        autoCorrect={false}
                        onChangeText={(unlistedName) => setSubstitute(null, unlistedName)}
                    />
                </>
            )}
        </>
    );
}
