import { lastEntered, resultOf } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { Button, InlineError } from '../common';
import type { MatchProps } from '../shell/withMatch';

/** A golden goal leaves Live at once, so a mistaken one is taken back from here. */
export function UndoGoldenGoal({ session, match }: MatchProps): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    if (resultOf(match).kind !== 'goldenGoal') return null;

    const undo = (): void => {
        // Judged by what has been accepted, or a double tap would take the goal before it as well.
        const latest = session.accepted.get();
        const goal = latest.plays.findLast(({ type }) => type === 'goal');
        if (!goal || resultOf(latest).kind !== 'goldenGoal') return;
        void run(lastEntered(latest)?.entry === goal.entry ? { type: 'undo' } : { type: 'deletePlay', playId: goal.id });
    };

    return (
        <>
            <Button kind="outlined" size="small" icon="undo" label={t('summary.undoGoldenGoal')} testID="undo" onPress={undo} />
            <InlineError message={failure?.message} />
        </>
    );
}
