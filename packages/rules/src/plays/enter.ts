import { stampAt } from '../clock/reading';
import { chukkerNumbered, findPlay, isInProgress } from '../match/lookup';
import { accept, refuse, type Verdict } from '../match/refusal';
import type { CommandContext, Match } from '../match/types';
import { cleanDraft, draftProblem, type CleanDraft } from './draft';
import { eligiblePlayers } from './field';
import { compareStamps, isBell, lastEntryNumber, nextSequence, stampOf, withoutPlays, withPlays } from './order';
import { goalOfPenalty } from './penalties';
import type { Outcome, Play, PlayDraft, Stamp } from './types';

interface UsesGoal {
    /** A goal already logged, for a scored penalty to use instead of making another. */
    readonly goalId?: string;
}

export interface AddPlay extends UsesGoal {
    readonly draft: PlayDraft;
    readonly manual?: boolean;
}

export interface EditPlay extends UsesGoal {
    readonly playId: string;
    readonly draft: PlayDraft;
}

export interface SettlePenalty extends UsesGoal {
    readonly playId: string;
    readonly outcome: Exclude<Outcome, 'open'>;
}

const newPlay = (match: Match, draft: CleanDraft, origin: Pick<Play, 'entry' | 'manual'>, context: CommandContext): Play => ({
    ...draft,
    id: context.newId(),
    foulId: null,
    settled: null,
    entry: origin.entry,
    sequence: nextSequence(match),
    manual: origin.manual,
    createdAt: context.now,
});

/** Stores a play, leaving it with exactly one goal if it is a scored penalty and with none otherwise. */
function storePlay(match: Match, play: Play, { goalId }: UsesGoal, context: CommandContext): Verdict {
    const stored = withPlays(match, [play]);
    if (play.outcome !== 'scored') return accept(withoutPlays(stored, (other) => other.foulId === play.id));

    const reused = findPlay(stored, goalId ?? null);
    if (goalId && (reused?.type !== 'goal' || reused.foulId !== null || reused.side !== play.side)) return refuse('noSuchPlay');
    const shot = play.settled ? { ...play.settled, manual: false } : play;
    const goal =
        goalOfPenalty(stored, play.id) ?? reused ?? newPlay(stored, cleanDraft({ type: 'goal', ...stampOf(shot) }), shot, context);
    const takerId = play.penalty === 'p1' ? null : (reused?.playerId ?? play.executorId);
    return accept(
        withPlays(stored, [
            { ...play, executorId: takerId },
            { ...goal, foulId: play.id, side: play.side, playerId: takerId, credit: null },
        ])
    );
}

/** A live play keeps the time of its first tap, unless the chukker has since been closed or set back to before it. */
function withinTimePlayed(match: Match, stamp: Stamp, now: number): Stamp {
    const present = stampAt(match, now);
    if (compareStamps(stamp, present) > 0) return present;
    return {
        ...stampOf(stamp),
        clockMs: Math.min(stamp.clockMs, chukkerNumbered(match, stamp.chukkerNumber)?.endedAtMs ?? Infinity),
    };
}

export function addPlay(match: Match, command: AddPlay, context: CommandContext): Verdict {
    const { manual = false } = command;
    if (!manual && !isInProgress(match)) return refuse('notNow');
    const draft = cleanDraft(manual ? command.draft : { ...command.draft, ...withinTimePlayed(match, command.draft, context.now) });
    const problem = draftProblem(match, draft);
    if (problem) return refuse(problem);
    return storePlay(match, newPlay(match, draft, { entry: lastEntryNumber(match) + 1, manual }, context), command, context);
}

/** A penalty's goal stays a goal by that team, and its scorer is the taker. */
function editPenaltyGoal(match: Match, goal: Play, foul: Play): Verdict {
    const namesScorerOfAward = foul.penalty === 'p1' && goal.playerId !== null;
    if (goal.type !== 'goal' || goal.side !== foul.side || goal.credit || namesScorerOfAward) return refuse('tiedToPenalty', foul);
    return accept(withPlays(match, [goal, { ...foul, executorId: goal.playerId }]));
}

export function editPlay(match: Match, command: EditPlay, context: CommandContext): Verdict {
    const original = findPlay(match, command.playId);
    if (!original) return refuse('noSuchPlay');
    if (isBell(original)) return refuse('bellIsFixed');
    const draft = cleanDraft(command.draft);
    const problem = draftProblem(match, draft);
    if (problem) return refuse(problem);

    // A draft of Penalty 1 is always scored, which would restore a goal that the user deleted.
    const outcome = draft.penalty === 'p1' && original.penalty === 'p1' ? original.outcome : draft.outcome;
    const edited: Play = { ...original, ...draft, outcome, settled: outcome === original.outcome ? original.settled : null };
    const foul = findPlay(match, original.foulId);
    if (foul) return editPenaltyGoal(match, edited, foul);
    // A goal entered together with its foul follows it to a new time.
    const goal = goalOfPenalty(match, original.id);
    const followers = goal && compareStamps(goal, original) === 0 ? [{ ...goal, ...stampOf(edited) }] : [];
    return storePlay(withPlays(match, followers), edited, command, context);
}

/** Marks an open penalty at the clock's time. A taker who has left the field since the whistle is not credited. */
export function settlePenalty(match: Match, command: SettlePenalty, context: CommandContext): Verdict {
    const foul = findPlay(match, command.playId);
    if (foul?.outcome !== 'open' || foul.side === null) return refuse('notNow');
    const goal = findPlay(match, command.goalId ?? null);
    const shot = goal ?? stampAt(match, context.now);
    const taker = eligiblePlayers(match, foul.side, shot).find((player) => player.id === foul.executorId);
    // Saying where the goal just entered came from is part of that entry, so one Undo takes back both.
    const lastEntry = lastEntryNumber(match);
    const entry = goal?.entry === lastEntry ? lastEntry : lastEntry + 1;
    const executorId = goal?.playerId ?? taker?.id ?? null;
    return storePlay(
        match,
        { ...foul, outcome: command.outcome, executorId, settled: { ...stampOf(shot), entry } },
        command,
        context
    );
}
