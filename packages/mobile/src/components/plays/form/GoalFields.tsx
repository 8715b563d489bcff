import { eligiblePlayers } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import { ScorerPicker } from '../ScorerPicker';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';
import { TeamField } from './TeamField';

export function GoalFields(props: FieldsProps): ReactNode {
    const { t } = useWords();
    const { match, moment, answers, onAnswer } = props;
    const { side, playerId = null, credit = null } = answers;
    return (
        <>
            <TeamField {...props} title={t('plays.field.team')} />
            {side && (
                <Field title={t('plays.field.scoredBy')}>
                    <ScorerPicker players={eligiblePlayers(match, side, moment)} value={{ playerId, credit }} onChange={onAnswer} />
                </Field>
            )}
        </>
    );
}
