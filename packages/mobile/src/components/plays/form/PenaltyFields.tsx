import { defaultOutcome, eligiblePlayers, likelyTaker, opponentOf, OUTCOMES, PENALTIES, type Penalty } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import { AppText, ChoiceGrid, Segmented } from '../../common';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';
import { PlayerField } from './PlayerField';
import { TeamField } from './TeamField';

function ShotFields({ match, type, shotMoment, answers, onAnswer }: FieldsProps): ReactNode {
    const { t } = useWords();
    const { side, executorId, outcome } = answers;
    const penalty = type === 'corner' ? 'p6' : (answers.penalty ?? null);
    if (!side) return null;
    if (penalty === 'p1') return <AppText tone="muted">{t('plays.awardsGoal')}</AppText>;
    const preselected = executorId === undefined ? likelyTaker(match, side, shotMoment) : null;
    return (
        <>
            <PlayerField
                title={t('plays.field.taker')}
                teamName={match.teams[side].name}
                testID="pick-taker"
                players={eligiblePlayers(match, side, shotMoment)}
                value={executorId ?? preselected}
                // A tap on the preselected taker confirms them; only a second one clears the choice.
                onChange={(chosen) => onAnswer({ executorId: chosen ?? preselected })}
            />
            <Field title={t('plays.field.outcome')}>
                <Segmented
                    label={t('plays.field.outcome')}
                    segments={OUTCOMES.map((value) => ({ value, label: t(`polo.outcome.${value}`) }))}
                    value={outcome ?? defaultOutcome(penalty)}
                    onChange={(chosen) => onAnswer({ outcome: chosen })}
                />
            </Field>
        </>
    );
}

/** A foul, or a corner: Penalty 6, which nobody commits. */
export function PenaltyFields(props: FieldsProps): ReactNode {
    const { t } = useWords();
    const { match, type, moment, answers, onAnswer } = props;
    const { side, penalty = null } = answers;
    const isFoul = type === 'foul';
    const choices = PENALTIES.map((value) => ({
        value,
        label: value === 'other' ? '…' : value.slice(1),
        caption: t(`plays.penaltyCaption.${value}`),
        spoken: t(`polo.penalty.${value}`),
        testID: `penalty-${value}`,
    }));
    // Penalty 1's goal was awarded, not hit, so it does not carry over to another penalty.
    const choose = (chosen: Penalty): void => onAnswer({ penalty: chosen, ...(penalty === 'p1' && { outcome: undefined }) });
    return (
        <>
            <TeamField {...props} title={t(isFoul ? 'plays.field.fouledTeam' : 'plays.field.cornerTeam')} />
            {isFoul && (
                <Field title={t('plays.field.penalty')}>
                    <ChoiceGrid label={t('plays.field.penalty')} choices={choices} value={penalty} onChange={choose} />
                </Field>
            )}
            {isFoul && side && penalty !== 'p6' && (
                <PlayerField
                    title={t('plays.field.offender')}
                    teamName={match.teams[opponentOf(side)].name}
                    players={eligiblePlayers(match, opponentOf(side), moment)}
                    value={answers.playerId}
                    onChange={(playerId) => onAnswer({ playerId })}
                />
            )}
            <ShotFields {...props} />
        </>
    );
}
