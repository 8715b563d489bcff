import {
    formatGoals,
    getLineupStart,
    isInRange,
    leaderOf,
    NO_GOALS,
    parseTypedNumber,
    RANGES,
    SIDES,
    type Score,
} from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { AppText, Button, InlineError, Segmented, Stepper } from '../common';
import type { MatchProps } from '../shell/withMatch';
import { describeStart } from './describeStart';

const { min, max, step } = RANGES.handicapStart;

export interface HandicapStartFormProps extends MatchProps {
    onClose: () => void;
}

function parseStartGoals(text: string): number | null {
    const goals = parseTypedNumber(text);
    return goals !== null && isInRange(goals, RANGES.handicapStart) ? goals : null;
}

export function HandicapStartForm({ session, match, onClose }: HandicapStartFormProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { run, failure } = useCommands(session);
    const [side, setSide] = useState(leaderOf(match.handicapStart) ?? 'A');
    const [goalsText, setGoalsText] = useState(formatGoals(match.handicapStart[side]));
    const goals = parseStartGoals(goalsText);
    const lineupStart = getLineupStart(match);

    const saveStart = async (start: Score | null): Promise<void> => {
        if (await run({ type: 'setHandicapStart', start })) onClose();
    };

    return (
        <>
            <AppText tone="muted">{t('handicap.explanation')}</AppText>
            <Segmented
                label={t('handicap.receivingTeam')}
                segments={SIDES.map((value) => ({ value, label: match.teams[value].name, swatch: match.teams[value].colorHex }))}
                value={side}
                onChange={setSide}
            />
            <Stepper
                label={t('handicap.goals')}
                testID="handicap-start-goals"
                inputMode="decimal"
                value={goalsText}
                error={goals === null ? t('handicap.invalid', { max }) : undefined}
                onChangeText={setGoalsText}
                onDecrease={goals === null || goals === min ? undefined : () => setGoalsText(formatGoals(goals - step))}
                onIncrease={goals === max ? undefined : () => setGoalsText(formatGoals((goals ?? min) + step))}
            />
            <InlineError message={failure?.message} />
            <Button label={t('common.save')} disabled={goals === null} onPress={() => saveStart({ ...NO_GOALS, [side]: goals })} />
            {lineupStart && (
                <Button
                    kind="outlined"
                    label={t('handicap.useLineups')}
                    caption={describeStart(lineupStart, match.teams, words)}
                    onPress={() => saveStart(null)}
                />
            )}
        </>
    );
}
