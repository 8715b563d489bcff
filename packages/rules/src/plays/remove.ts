import { chukkerNumbered, findPlay } from '../match/lookup';
import { accept, refuse, type Verdict } from '../match/refusal';
import type { Match } from '../match/types';
import { isBell, lastEntryNumber, nextSequence, withoutPlays, withPlays } from './order';
import { goalOfPenalty, reopened } from './penalties';
import type { Play } from './types';

/** Removes plays. A penalty that loses its goal is open again; a goal that loses its penalty becomes a plain goal. */
function removePlays(match: Match, isRemoved: (play: Play) => boolean): Match {
    const loosened = match.plays.filter(isRemoved).flatMap((play) => {
        const foul = findPlay(match, play.foulId);
        const goal = goalOfPenalty(match, play.id);
        return [
            ...(foul && !isRemoved(foul) ? [reopened(foul)] : []),
            ...(goal && !isRemoved(goal) ? [{ ...goal, foulId: null }] : []),
        ];
    });
    return withPlays(withoutPlays(match, isRemoved), loosened);
}

export interface DeletePlay {
    readonly playId: string;
    /** For a scored penalty: whether its goal stays. */
    readonly keepGoal?: boolean;
}

export function deletePlay(match: Match, { playId, keepGoal = false }: DeletePlay): Verdict {
    const deleted = findPlay(match, playId);
    if (!deleted) return refuse('noSuchPlay');
    if (isBell(deleted)) return refuse('bellIsFixed');
    return accept(removePlays(match, (play) => play.id === playId || (!keepGoal && play.foulId === playId)));
}

/** The play that names what Undo would take back. */
export function lastEntered(match: Match): Play | undefined {
    const entry = lastEntryNumber(match);
    if (entry === 0) return undefined;
    return match.plays.findLast((play) => play.entry === entry) ?? match.plays.findLast((play) => play.settled?.entry === entry);
}

/** Takes back the latest entry, whatever it made: a play, a foul with its goal, or a penalty's outcome. */
export function undo(match: Match): Verdict {
    const entry = lastEntryNumber(match);
    if (entry === 0) return refuse('notNow');
    const remaining = removePlays(match, (play) => play.entry === entry);
    const marked = remaining.plays.find((play) => play.settled?.entry === entry);
    if (!marked) return accept(remaining);
    const goal = goalOfPenalty(remaining, marked.id);
    return accept(withPlays(remaining, [reopened(marked), ...(goal ? [{ ...goal, foulId: null }] : [])]));
}

export interface RestorePlays {
    /** The plays as they were before an Undo or a delete. */
    readonly plays: readonly Play[];
    /** What that left of them. If any has changed since, the old ones no longer fit. */
    readonly replacing: readonly Play[];
}

/** What puts back the plays that an Undo or a delete took from `before`. */
export function restorationOf(before: Match, after: Match): RestorePlays {
    const onlyIn = (match: Match, other: Match): Play[] => {
        const shared = new Set(other.plays);
        return match.plays.filter((play) => !isBell(play) && !shared.has(play));
    };
    return { plays: onlyIn(before, after), replacing: onlyIn(after, before) };
}

export function restorePlays(match: Match, { plays, replacing }: RestorePlays): Verdict {
    if (plays.some((play) => findPlay(match, play.id) !== replacing.find(({ id }) => id === play.id))) return refuse('notNow');
    if (plays.some((play) => !chukkerNumbered(match, play.chukkerNumber))) return refuse('noSuchChukker');
    // Plays entered in the meantime may have taken the numbers that these had.
    const others = match.plays.filter((play) => !replacing.includes(play));
    const freeEntry = (entry: number): number =>
        others.some((other) => other.entry === entry || other.settled?.entry === entry) ? entry + lastEntryNumber(match) : entry;
    const renumbered = plays.map((play) => ({
        ...play,
        entry: freeEntry(play.entry),
        settled: play.settled && { ...play.settled, entry: freeEntry(play.settled.entry) },
        sequence: play.sequence + (others.some((other) => other.sequence === play.sequence) ? nextSequence(match) : 0),
    }));
    return accept(withPlays(match, renumbered));
}
