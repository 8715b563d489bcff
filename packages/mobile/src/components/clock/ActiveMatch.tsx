import type { Match } from '@campana/rules';
import type { ComponentType, ReactNode } from 'react';
import { useClockState, type ClockState } from '../../state/clockState';
import { useCore } from '../../state/core';
import type { MatchSession } from '../../state/MatchSession';
import { useSignal } from '../../state/signal';

export interface ClockedMatch {
    session: MatchSession;
    match: Match;
    clock: ClockState;
}

interface ActiveMatchProps {
    show: ComponentType<ClockedMatch>;
}

function Shown({ show: Show, session }: ActiveMatchProps & { session: MatchSession }): ReactNode {
    const match = useSignal(session.saved);
    const clock = useClockState(session);
    return clock && <Show session={session} match={match} clock={clock} />;
}

/** Shows a component for the match being played, and nothing when there is none. */
export function ActiveMatch({ show }: ActiveMatchProps): ReactNode {
    const session = useSignal(useCore().timekeeper.active);
    return session && <Shown key={session.id} show={show} session={session} />;
}
