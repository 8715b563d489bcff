import { compareStamps, type Command } from '@campana/rules';
import { useCallback } from 'react';
import { stampLabel } from '../i18n/matchWords';
import type { AddPlayCommand, MatchSession } from './MatchSession';
import { useWords } from './settings';
import { useSignal } from './signal';
import { useCommands, type Commands } from './useCommands';

const isGoalCommand = (command: Command): command is AddPlayCommand => command.type === 'addPlay' && command.draft.type === 'goal';

function addUnsavedGoals({ unsavedGoals }: MatchSession, commands: readonly Command[]): void {
    const goals = [...unsavedGoals.get(), ...commands.filter(isGoalCommand)];
    unsavedGoals.set(goals.sort((a, b) => compareStamps(a.draft, b.draft)));
}

function removeUnsavedGoals({ unsavedGoals }: MatchSession, commands: readonly Command[]): void {
    const remainingGoals = unsavedGoals.get().filter((goal) => !commands.includes(goal));
    if (remainingGoals.length < unsavedGoals.get().length) unsavedGoals.set(remainingGoals);
}

/** `useCommands` for Live, where no form holds a tapped goal. `failure` is the oldest unsaved goal while there is one. */
export function useLiveCommands(session: MatchSession): Commands {
    const { t } = useWords();
    const unsavedGoals = useSignal(session.unsavedGoals);
    const onUnsaved = useCallback((commands: readonly Command[]) => addUnsavedGoals(session, commands), [session]);
    const { run: runCommands, failure, clearFailure } = useCommands(session, onUnsaved);
    const run = useCallback<Commands['run']>(
        (...commands) => {
            removeUnsavedGoals(session, commands);
            return runCommands(...commands);
        },
        [session, runCommands]
    );

    const [goal] = unsavedGoals;
    if (!goal?.draft.side) return { run, failure, clearFailure };

    const team = session.saved.get().teams[goal.draft.side].name;
    const message = t('common.unsavedGoals.notice', { count: unsavedGoals.length, team, time: stampLabel(goal.draft) });
    const dismissGoal = (): void => {
        removeUnsavedGoals(session, [goal]);
        clearFailure();
    };
    return { run, failure: { message, retry: [goal] }, clearFailure: dismissGoal };
}
