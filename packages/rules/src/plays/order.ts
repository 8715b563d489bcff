import type { Match } from '../match/types';
import type { Play, PlayDetails, Stamp } from './types';

export const NO_DETAILS: PlayDetails = {
    side: null,
    playerId: null,
    executorId: null,
    playerOutId: null,
    position: null,
    penalty: null,
    outcome: null,
    credit: null,
    text: null,
};

export const isBell = (play: Play): boolean => play.type === 'bell1' || play.type === 'bellFinal';

export const stampOf = ({ chukkerNumber, clockMs }: Stamp): Stamp => ({ chukkerNumber, clockMs });

export const compareStamps = (a: Stamp, b: Stamp): number => a.chukkerNumber - b.chukkerNumber || a.clockMs - b.clockMs;

/** By chukker, time, then entry. At one instant a first bell comes first (its sequence is 0) and a final bell last. */
export const comparePlays = (a: Play, b: Play): number =>
    compareStamps(a, b) || Number(a.type === 'bellFinal') - Number(b.type === 'bellFinal') || a.sequence - b.sequence;

/** Whether anything but a bell happened in a chukker. The shot of an earlier chukker's penalty counts. */
export const hasPlaysIn = (match: Match, number: number): boolean =>
    match.plays.some((play) => !isBell(play) && (play.chukkerNumber === number || play.settled?.chukkerNumber === number));

/** Adds plays, or replaces those with the same id. */
export function withPlays(match: Match, plays: readonly Play[]): Match {
    if (plays.length === 0) return match;
    const others = withoutPlays(match, (play) => plays.some(({ id }) => id === play.id)).plays;
    return { ...match, plays: [...others, ...plays].sort(comparePlays) };
}

export const withoutPlays = (match: Match, isRemoved: (play: Play) => boolean): Match =>
    match.plays.some(isRemoved) ? { ...match, plays: match.plays.filter((play) => !isRemoved(play)) } : match;

export const nextSequence = (match: Match): number => match.plays.reduce((last, play) => Math.max(last, play.sequence), 0) + 1;

export const lastEntryNumber = (match: Match): number =>
    match.plays.reduce((last, play) => Math.max(last, play.entry, play.settled?.entry ?? 0), 0);

/** When a chukker's time goes back, the plays stamped in the time taken away move to the new time, in order. */
export function pullPlaysBack(match: Match, to: Stamp, fromMs: number): Match {
    const sequence = nextSequence(match);
    const overtaken = match.plays.filter(
        (play) => !isBell(play) && play.chukkerNumber === to.chukkerNumber && play.clockMs > to.clockMs && play.clockMs <= fromMs
    );
    return withPlays(
        match,
        overtaken.map((play, index) => ({ ...play, clockMs: to.clockMs, sequence: sequence + index }))
    );
}
