import { eligiblePlayers } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import type { FieldsProps } from './fieldsProps';
import { PlayerField } from './PlayerField';
import { SheetTextField } from './SheetTextField';
import { TeamField } from './TeamField';

export function NoteFields({ type, answers, onAnswer }: FieldsProps): ReactNode {
    const { t } = useWords();
    return (
        <SheetTextField
            label={t(type === 'note' ? 'plays.field.note' : 'plays.field.optionalNote')}
            initialText={answers.text ?? ''}
            onChangeText={(text) => onAnswer({ text })}
            multiline
            style={{ minHeight: 96, maxHeight: 96 }}
        />
    );
}

/** A sending-off, which needs its player, or an accident, which need name nobody. */
export function IncidentFields(props: FieldsProps): ReactNode {
    const { t } = useWords();
    const { match, type, moment, answers, onAnswer } = props;
    const isOptional = type === 'accident';
    return (
        <>
            <TeamField {...props} title={t(isOptional ? 'plays.field.optionalTeam' : 'plays.field.team')} isOptional={isOptional} />
            {answers.side && (
                <PlayerField
                    title={t(isOptional ? 'plays.field.optionalPlayer' : 'plays.field.player')}
                    players={eligiblePlayers(match, answers.side, moment)}
                    value={answers.playerId}
                    onChange={(playerId) => onAnswer({ playerId })}
                />
            )}
            <NoteFields {...props} />
        </>
    );
}
