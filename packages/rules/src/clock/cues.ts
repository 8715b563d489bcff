import { currentChukker } from '../match/lookup';
import type { Match } from '../match/types';
import { bellTimes, SECOND_MS } from './time';

export const TONES = ['beep', 'firstBell', 'finalBell'] as const;
export type Tone = (typeof TONES)[number];

export interface Cue {
    readonly tone: Tone;
    readonly dueAt: number;
}

const STALE_AFTER_MS = 1000;

/** The cues still to come after `since` if nothing changes, in order. A stopped clock has none. */
export function cuesAfter(match: Match, beepSeconds: number, since: number): Cue[] {
    const chukker = currentChukker(match);
    if (!chukker || chukker.runStartedAt === null) return [];
    const chukkerBeganAt = chukker.runStartedAt - chukker.elapsedMs;
    const countdown = (fromMs: number, bellMs: number, bell: Tone): Cue[] => {
        const beeps = Math.max(0, Math.min(beepSeconds, Math.floor((bellMs - fromMs) / SECOND_MS) - 1));
        return Array.from({ length: beeps + 1 }, (_, index) => ({
            tone: index === beeps ? bell : 'beep',
            dueAt: chukkerBeganAt + bellMs - (beeps - index) * SECOND_MS,
        }));
    };
    const { firstMs, finalMs } = bellTimes(match, chukker);
    const cues = [
        ...(firstMs === null ? [] : countdown(0, firstMs, 'firstBell')),
        ...countdown(firstMs ?? 0, finalMs, 'finalBell'),
    ];
    const after = Math.max(since, chukker.runStartedAt);
    return cues.filter((cue) => cue.dueAt > after);
}

/** The one tone to sound for the time from `since` to `now`. Stale cues are dropped, and a bell outranks a beep. */
export function toneDue(match: Match, beepSeconds: number, since: number, now: number): Tone | null {
    const fresh = cuesAfter(match, beepSeconds, since).filter(({ dueAt }) => dueAt <= now && now - dueAt <= STALE_AFTER_MS);
    return (fresh.findLast((cue) => cue.tone !== 'beep') ?? fresh.at(-1))?.tone ?? null;
}

/** The bell that a command rings: closing a chukker, a golden goal, or a correction that carries the clock past a bell. */
export function toneOfChange(before: Match, after: Match): Tone | null {
    const is = currentChukker(after);
    const was = before.chukkers.find((chukker) => chukker.id === is?.id);
    if (!is || !was || before.status === 'finished') return null;
    if (is.endReason === 'goldenGoal' && after.status === 'finished') return 'finalBell';
    if (is.phase === 'ended') return was.phase !== 'ended' && is.endReason !== 'manual' ? 'finalBell' : null;
    return was.phase === 'running' && is.phase === 'grace' ? 'firstBell' : null;
}
