import { compareStamps, lastEntered, restorationOf, stampAt, type Command, type Match, type Play } from '@campana/rules';
import { useCore } from './core';
import type { MatchSession } from './MatchSession';
import { useSignal } from './signal';
import type { Commands } from './useCommands';

export interface UndoRedo {
    /** Removes the latest entry, or else runs `removal`, and pushes what was removed onto the redo stack. */
    readonly undo: (removal?: { play: Play; command: Command }) => Promise<void>;
    /** The play that `redo` would restore. Undefined once anything else has been entered. */
    readonly undonePlay: Play | undefined;
    readonly redo: () => Promise<void>;
    readonly clearRedoStack: () => void;
}

/** Changes when a play is entered or a chukker begins. */
function getHistoryKey(match: Match): string {
    const lastPlay = lastEntered(match);
    return `${match.chukkers.length} ${lastPlay?.id} ${lastPlay?.outcome}`;
}

export function useUndoRedo(session: MatchSession, match: Match, run: Commands['run']): UndoRedo {
    const { timekeeper } = useCore();
    const redoStack = useSignal(session.redoStack);
    const validStack = redoStack.length > 0 && redoStack.at(-1)?.historyKey === getHistoryKey(match) ? redoStack : [];
    const topEntry = validStack.at(-1);
    // After a clock correction or a close, a play's time may lie in the future.
    const isInPast = (play: Play): boolean => play.manual || compareStamps(play, stampAt(match, timekeeper.now())) <= 0;
    const redoEntry = topEntry?.restoration.plays.every(isInPast) ? topEntry : undefined;

    const undo: UndoRedo['undo'] = async (removal) => {
        const before = session.accepted.get();
        const play = removal?.play ?? lastEntered(before);
        const after = play && (await run(removal?.command ?? { type: 'undo' }));
        if (after)
            session.redoStack.set([
                ...validStack,
                { play, restoration: restorationOf(before, after), historyKey: getHistoryKey(after) },
            ]);
    };

    const redo = async (): Promise<void> => {
        if (redoEntry && (await run({ type: 'restorePlays', ...redoEntry.restoration })))
            session.redoStack.set(validStack.slice(0, -1));
    };

    return { undo, redo, undonePlay: redoEntry?.play, clearRedoStack: () => session.redoStack.set([]) };
}
