import {
    compareStamps,
    lastEntered,
    restorationOf,
    stampAt,
    type Command,
    type Match,
    type Play,
    type RestorePlays,
    type Side,
    type Stamp,
} from '@campana/rules';
import { useCallback, useState } from 'react';
import { namePlay } from '../../i18n/describePlay';
import { useCore } from '../../state/core';
import type { MatchSession } from '../../state/MatchSession';
import { useWords } from '../../state/settings';
import type { Commands } from '../../state/useCommands';
import { useLiveCommands } from '../../state/useLiveCommands';

export type LiveSheet =
    | { readonly kind: 'menu' | 'correction' | 'handicapStart' }
    | { readonly kind: 'scorer'; readonly goalId: string }
    | { readonly kind: 'event'; readonly stamp: Stamp };

interface Undone {
    readonly name: string;
    readonly restoration: RestorePlays;
    /** What `positionOf` gave after the Undo. */
    readonly position: string;
}

export interface LiveControls extends Commands {
    readonly sheet: LiveSheet | null;
    readonly showSheet: (sheet: LiveSheet | null) => void;
    readonly logGoal: (side: Side) => void;
    readonly undo: () => void;
    /** What Redo would put back; null once anything else has been entered. */
    readonly undoneName: string | null;
    readonly redo: () => void;
    readonly forgetUndone: () => void;
}

const positionOf = (match: Match): string => {
    const last = lastEntered(match);
    return `${match.chukkers.length} ${last?.id} ${last?.outcome}`;
};

/** What Live's buttons do. */
export function useLiveControls(session: MatchSession, match: Match): LiveControls {
    const { timekeeper } = useCore();
    const words = useWords();
    const commands = useLiveCommands(session);
    const { run } = commands;
    const [sheet, showSheet] = useState<LiveSheet | null>(null);
    const [undone, setUndone] = useState<readonly Undone[]>([]);
    const redoable = undone.length > 0 && undone.at(-1)?.position === positionOf(match) ? undone : [];
    // After a correction or a close, the play's time may no longer have been played.
    const isStillPlayed = (play: Play): boolean => play.manual || compareStamps(play, stampAt(match, timekeeper.now())) <= 0;
    const latest = redoable.slice(-1).find(({ restoration }) => restoration.plays.every(isStillPlayed));

    const logGoal = useCallback(
        (side: Side) => {
            const now = timekeeper.tick();
            const before = session.accepted.get();
            const addGoal: Command = { type: 'addPlay', draft: { type: 'goal', side, ...stampAt(before, now) } };
            void run(addGoal);
            // The sheet waits for the goal to be saved, but is asked for now, so that a golden goal does not leave Live without it.
            const goal =
                before.mode === 'pro' && session.accepted.get() !== before ? lastEntered(session.accepted.get()) : undefined;
            if (goal) showSheet({ kind: 'scorer', goalId: goal.id });
        },
        [timekeeper, session, run]
    );

    const undo = async (): Promise<void> => {
        const before = session.accepted.get();
        const play = lastEntered(before);
        const after = play && (await run({ type: 'undo' }));
        if (!after) return;
        setUndone([
            ...redoable,
            { name: namePlay(before, play, words), restoration: restorationOf(before, after), position: positionOf(after) },
        ]);
    };

    const redo = async (): Promise<void> => {
        if (latest && (await run({ type: 'restorePlays', ...latest.restoration }))) setUndone(redoable.slice(0, -1));
    };

    return {
        ...commands,
        sheet,
        showSheet,
        logGoal,
        undo,
        redo,
        undoneName: latest?.name ?? null,
        forgetUndone: () => setUndone([]),
    };
}
