import { lastEntered, resultOf } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { useUndoRedo } from '../../state/useUndoRedo';
import { Button, InlineError } from '../common';
import type { MatchProps } from '../shell/withMatch';

/** A golden goal leaves Live at once, so a mistaken one is taken back from here. */
export function UndoGoldenGoal({ session, match }: MatchProps): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const { undo } = useUndoRedo(session, match, run);
    if (resultOf(match).kind !== 'goldenGoal') return null;

    const undoGoldenGoal = (): void => {
        // Judged by what has been accepted, or a double tap would take the goal before it as well.
        const latest = session.accepted.get();
        const goal = latest.plays.findLast(({ type }) => type === 'goal');
        if (!goal || resultOf(latest).kind !== 'goldenGoal') return;
        const isLatestEntry = lastEntered(latest)?.entry === goal.entry;
        void undo({ play: goal, command: isLatestEntry ? { type: 'undo' } : { type: 'deletePlay', playId: goal.id } });
    };

    return (
        <>
            <Button
                kind="outlined"
                size="small"
                icon="undo"
                label={t('summary.undoGoldenGoal')}
                testID="undo"
                onPress={undoGoldenGoal}
            />
            <InlineError message={failure?.message} />
        </>
    );
}
