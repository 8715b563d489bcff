import type { Match, MatchStatus } from '@campana/rules';
import type { AppSettings } from './settings';

export interface MatchFilter {
    /** Words to find in the teams, tournament or venue, whatever their letter case or accents. */
    search?: string;
    /** The `nameKey` of either team. */
    teamKey?: string;
    /** The `nameKey` of the tournament. */
    tournamentKey?: string;
    statuses?: readonly MatchStatus[];
    isClockRunning?: boolean;
}

export interface MatchQuery extends MatchFilter {
    /** Which plays to read. Goals are enough for a score; such a match must never be saved back. */
    plays: 'none' | 'goals' | 'all';
    limit: number;
    after?: PageCursor | null;
}

export type PageCursor = Pick<Match, 'date' | 'createdAt' | 'id'>;

export interface MatchPage {
    /** Newest first: by date, then by creation. */
    matches: Match[];
    /** Matches on this page whose rows make no sense. They never hide the others. */
    unreadableIds: string[];
    next: PageCursor | null;
}

export type NameKind = 'team' | 'player' | 'tournament' | 'venue' | 'official';

/** A name in the stored matches. Its spelling, colour and handicap are those of its latest match. */
export interface KnownName {
    readonly key: string;
    readonly name: string;
    /** Null for every kind but a team. */
    readonly colorHex: string | null;
    /** Null for every kind but a player, and where unknown. */
    readonly handicap: number | null;
    readonly lastDate: string;
    /** Finished matches, without the abandoned ones. */
    readonly playedCount: number;
}

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MatchStore {
    load(id: string): Promise<Match | null>;
    /** Writes, in one transaction, what differs from `previous`: the match as last saved, or null for a new one. */
    save(match: Match, previous: Match | null): Promise<void>;
    /** Writes all of `matches` in one transaction. Each replaces any stored match with the same id. */
    saveAll(matches: readonly Match[], onProgress?: ProgressListener): Promise<void>;
    delete(id: string): Promise<void>;
    list(query: MatchQuery): Promise<MatchPage>;
    /** Includes unreadable matches. */
    countMatches(): Promise<number>;
    /** Most recently used first. */
    listNames(kind: NameKind): Promise<KnownName[]>;
    loadSettings(): Promise<AppSettings | null>;
    saveSettings(settings: AppSettings): Promise<void>;
}

/** The database was written by a later release, and has been left untouched. */
export class NewerDatabaseError extends Error {}
