import {
    bellTimes,
    clockOffers,
    closingPlay,
    currentChukker,
    doesScoreDecideGrace,
    type BellTimes,
    type Chukker,
    type ClockOffers,
    type Match,
    type Play,
} from '@campana/rules';
import { dequal } from 'dequal/lite';
import { useSyncExternalStore } from 'react';
import type { MatchSession } from './MatchSession';

/** All that the clock's face and controls show. It holds no time, so it changes at taps and bells only. */
export interface ClockState {
    readonly chukker: Chukker;
    readonly bells: BellTimes;
    readonly offers: ClockOffers;
    readonly closingPlay: Play | undefined;
    readonly scoreDecidesGrace: boolean;
}

function clockStateOf(match: Match): ClockState | null {
    const chukker = currentChukker(match);
    if (!chukker) return null;
    return {
        chukker,
        bells: bellTimes(match, chukker),
        offers: clockOffers(match, chukker),
        closingPlay: closingPlay(match),
        scoreDecidesGrace: doesScoreDecideGrace(match, chukker),
    };
}

const latest = new WeakMap<MatchSession, { readonly match: Match; readonly state: ClockState | null }>();

/** The same object for as long as nothing in it changes, so that a goal does not redraw the clock. */
function stableClockState(session: MatchSession): ClockState | null {
    const match = session.accepted.get();
    const known = latest.get(session);
    if (known?.match === match) return known.state;
    const fresh = clockStateOf(match);
    const state = known && dequal(known.state, fresh) ? known.state : fresh;
    latest.set(session, { match, state });
    return state;
}

/** Follows the accepted commands rather than the saved ones, so it never waits for storage. Null during set-up. */
export const useClockState = (session: MatchSession): ClockState | null =>
    useSyncExternalStore(session.accepted.subscribe, () => stableClockState(session));
