import { dequal } from 'dequal';
import { chukkerNumbered, findPlay } from '../match/lookup';
import { accept, refuse, type Verdict } from '../match/refusal';
import type { Match } from '../match/types';
import { isBell, lastEntryNumber, withoutPlays, withPlays } from './order';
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

/** Plays entered in the meantime may have taken the numbers that the restored ones had. These then move up, in order. */
function renumbering(
    restored: readonly Play[],
    others: readonly Play[],
    numbersOf: (play: Play) => number[]
): (old: number) => number {
    const taken = others.flatMap(numbersOf);
    const firstClash = Math.min(...restored.flatMap(numbersOf).filter((number) => taken.includes(number)));
    return (old) => (old < firstClash ? old : old - firstClash + Math.max(...taken) + 1);
}

export function restorePlays(match: Match, { plays, replacing }: RestorePlays): Verdict {
    const isAsLeft = ({ id }: Play): boolean =>
        dequal(
            findPlay(match, id),
            replacing.find((play) => play.id === id)
        );
    if (!plays.every(isAsLeft)) return refuse('notNow');
    const stamps = plays.flatMap((play) => [play, play.settled ?? play]);
    if (stamps.some(({ chukkerNumber }) => !chukkerNumbered(match, chukkerNumber))) return refuse('noSuchChukker');
    const others = match.plays.filter((play) => !plays.some(({ id }) => id === play.id));
    const freeEntry = renumbering(plays, others, ({ entry, settled }) => [entry, settled?.entry ?? entry]);
    const freeSequence = renumbering(plays, others, ({ sequence }) => [sequence]);
    const renumbered = plays.map((play) => ({
        ...play,
        entry: freeEntry(play.entry),
        settled: play.settled && { ...play.settled, entry: freeEntry(play.settled.entry) },
        sequence: freeSequence(play.sequence),
    }));
    return accept(withPlays(match, renumbered));
}
