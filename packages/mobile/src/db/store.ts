import type { Match, MatchStatus } from '@campana/rules';
import type { AppSettings } from './settings';

export interface MatchFilter {
    /** Words to find in the teams, tournament or venue, whatever their letter case or accents. */
    search?: string;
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

export interface MatchStore {
    load(id: string): Promise<Match | null>;
    /** Writes, in one transaction, what differs from `previous`: the match as last saved, or null for a new one. */
    save(match: Match, previous: Match | null): Promise<void>;
    delete(id: string): Promise<void>;
    list(query: MatchQuery): Promise<MatchPage>;
    loadSettings(): Promise<AppSettings | null>;
    saveSettings(settings: AppSettings): Promise<void>;
}

/** The database was written by a later release, and has been left untouched. */
export class NewerDatabaseError extends Error {}
