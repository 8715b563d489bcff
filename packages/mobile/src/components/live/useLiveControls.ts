import { lastEntered, stampAt, type Match, type Side, type Stamp } from '@campana/rules';
import { useCallback, useState } from 'react';
import { useCore } from '../../state/core';
import type { MatchSession } from '../../state/MatchSession';
import type { Commands } from '../../state/useCommands';
import { useLiveCommands } from '../../state/useLiveCommands';
import { useUndoRedo, type UndoRedo } from '../../state/useUndoRedo';

export type LiveSheet =
    | { readonly kind: 'menu' | 'correction' | 'handicapStart' }
    | { readonly kind: 'scorer'; readonly goalId: string }
    | { readonly kind: 'event'; readonly stamp: Stamp };

export interface LiveControls extends Commands, UndoRedo {
    readonly sheet: LiveSheet | null;
    readonly showSheet: (sheet: LiveSheet | null) => void;
    readonly logGoal: (side: Side) => void;
}

/** What Live's buttons do. */
export function useLiveControls(session: MatchSession, match: Match): LiveControls {
    const { timekeeper } = useCore();
    const commands = useLiveCommands(session);
    const { run } = commands;
    const undoRedo = useUndoRedo(session, match, run);
    const [sheet, showSheet] = useState<LiveSheet | null>(null);

    const logGoal = useCallback(
        (side: Side) => {
            const now = timekeeper.tick();
            const before = session.accepted.get();
            void run({ type: 'addPlay', draft: { type: 'goal', side, ...stampAt(before, now) } });
            // The sheet opens once the goal is saved. Requesting it now keeps a golden goal from leaving Live without it.
            const after = session.accepted.get();
            const goal = before.mode === 'pro' && after !== before ? lastEntered(after) : undefined;
            if (goal) showSheet({ kind: 'scorer', goalId: goal.id });
        },
        [timekeeper, session, run]
    );

    return { ...commands, ...undoRedo, sheet, showSheet, logGoal };
}
