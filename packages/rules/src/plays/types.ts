import type { Side } from '../match/sides';
import type { Position } from '../match/types';

export const ENTERED_TYPES = ['goal', 'foul', 'corner', 'throwIn', 'accident', 'substitution', 'sentOff', 'note'] as const;
export const BELL_TYPES = ['bell1', 'bellFinal'] as const;
export const PLAY_TYPES = [...ENTERED_TYPES, ...BELL_TYPES] as const;
export const PENALTIES = ['p1', 'p2', 'p3', 'p4', 'p5a', 'p5b', 'p6', 'other'] as const;
export const OUTCOMES = ['open', 'scored', 'missed', 'noShot'] as const;
export const GOAL_CREDITS = ['ownGoal', 'pony'] as const;

export type EnteredType = (typeof ENTERED_TYPES)[number];
export type BellType = (typeof BELL_TYPES)[number];
export type PlayType = (typeof PLAY_TYPES)[number];
export type Penalty = (typeof PENALTIES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type GoalCredit = (typeof GOAL_CREDITS)[number];

/** A moment of the match: a chukker and the time played in it. */
export interface Stamp {
    readonly chukkerNumber: number;
    readonly clockMs: number;
}

export interface PlayDetails {
    /** The team that scores, wins the throw-in or takes the penalty (so, for a foul, the fouled team). */
    readonly side: Side | null;
    /** The scorer, the offender (of the other side), or the player who wins, is hurt, comes on or is sent off. */
    readonly playerId: string | null;
    /** Who takes the penalty. */
    readonly executorId: string | null;
    readonly playerOutId: string | null;
    readonly position: Position | null;
    readonly penalty: Penalty | null;
    readonly outcome: Outcome | null;
    /** A goal that goes to no player. */
    readonly credit: GoalCredit | null;
    readonly text: string | null;
}

/** What a user enters for a play. Details that its type does not use are dropped. */
export interface PlayDraft extends Stamp, Partial<PlayDetails> {
    readonly type: EnteredType;
}

export interface Play extends Stamp, PlayDetails {
    readonly id: string;
    readonly type: PlayType;
    /** On a goal: the foul or corner that it was scored from. */
    readonly foulId: string | null;
    /** On a penalty marked after it was entered: when, and by which entry. */
    readonly settled: (Stamp & { readonly entry: number }) | null;
    /** Counts the user's entries, for Undo. A foul and the goal entered with it share one; bells have 0. */
    readonly entry: number;
    /** Orders plays that share a time. */
    readonly sequence: number;
    readonly manual: boolean;
    readonly createdAt: number;
}
