import type { Play } from '../plays/types';
import type { BySide } from './sides';

export const MODES = ['referee', 'pro'] as const;
export const STATUSES = ['setup', 'live', 'between', 'finished'] as const;
export const FORMATS = ['open', 'handicap'] as const;
export const LAST_CHUKKER_GRACES = ['ifTied', 'always'] as const;
export const POSITIONS = [1, 2, 3, 4] as const;
export const PHASES = ['notStarted', 'running', 'paused', 'grace', 'ended'] as const;
export const END_REASONS = ['finalBell', 'closedAtPlay', 'goldenGoal', 'manual'] as const;
export const OFFICIAL_ROLES = ['umpire', 'umpire', 'referee'] as const;

export type Mode = (typeof MODES)[number];
export type MatchStatus = (typeof STATUSES)[number];
export type Format = (typeof FORMATS)[number];
export type LastChukkerGrace = (typeof LAST_CHUKKER_GRACES)[number];
export type Position = (typeof POSITIONS)[number];
export type Phase = (typeof PHASES)[number];
export type EndReason = (typeof END_REASONS)[number];

/** Goals per side. A handicap start can add half a goal. */
export type Score = BySide<number>;

export interface Player {
    readonly id: string;
    readonly name: string;
    /** Null is unknown, which is not 0. */
    readonly handicap: number | null;
    /** Where the player starts; null for a substitute. */
    readonly position: Position | null;
}

export interface Team {
    readonly id: string;
    readonly name: string;
    readonly colorHex: string;
    readonly players: readonly Player[];
}

export interface Chukker {
    readonly id: string;
    readonly number: number;
    readonly isExtra: boolean;
    readonly phase: Phase;
    /** Time played up to `runStartedAt`, grace included. */
    readonly elapsedMs: number;
    /** Set only while the clock runs. */
    readonly runStartedAt: number | null;
    /** Set once the first bell has been logged. */
    readonly graceStartedAt: number | null;
    /** When the clock was paused or the chukker ended. */
    readonly stoppedAt: number | null;
    /** Where "5 more seconds" moved the final bell. */
    readonly extendedToMs: number | null;
    readonly endedAtMs: number | null;
    readonly endReason: EndReason | null;
}

export interface ClockSettings {
    readonly chukkerCount: number;
    readonly chukkerSeconds: number;
    readonly graceSeconds: number;
    readonly intervalSeconds: number;
    readonly lastChukkerGrace: LastChukkerGrace;
}

export interface MatchDetails extends ClockSettings {
    /** A calendar day, YYYY-MM-DD. */
    readonly date: string;
    readonly venue: string;
    readonly tournament: string;
    readonly mode: Mode;
    readonly format: Format;
    /** One name per entry of `OFFICIAL_ROLES`; empty where there is none. */
    readonly officials: readonly string[];
}

/** What the set-up form collects. */
export interface MatchSetup extends MatchDetails {
    readonly teams: BySide<Pick<Team, 'name' | 'colorHex'>>;
}

export interface Match extends MatchDetails {
    readonly id: string;
    readonly createdAt: number;
    readonly status: MatchStatus;
    readonly isAbandoned: boolean;
    /** Always 0–0 in an open match. */
    readonly handicapStart: Score;
    readonly isStartTyped: boolean;
    readonly observations: string;
    readonly playerOfMatchId: string | null;
    readonly teams: BySide<Team>;
    /** The chukkers reached so far; the last is the current one. Empty during set-up. */
    readonly chukkers: readonly Chukker[];
    /** In playing order. A play that a command leaves alone keeps its identity. */
    readonly plays: readonly Play[];
}

/** What a command needs from outside the rules. */
export interface CommandContext {
    readonly now: number;
    readonly newId: () => string;
}
