import { isClockRunning, nameKey, type Match } from '@campana/rules';
import { mergeSpellings } from '../../src/db/knownNames';
import { searchKeys } from '../../src/db/search';
import type { AppSettings } from '../../src/db/settings';
import type { MatchFilter, MatchPage, MatchQuery, MatchStore, NameKind, PageCursor, ProgressListener } from '../../src/db/store';

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

const newestFirst = (a: PageCursor, b: PageCursor) =>
    compareText(b.date, a.date) || b.createdAt - a.createdAt || compareText(b.id, a.id);

function passes(match: Match, filter: MatchFilter) {
    const names = [match.teams.A.name, match.teams.B.name, match.tournament, match.venue].map(nameKey);
    return (
        (filter.teamKey === undefined || names.slice(0, 2).includes(filter.teamKey)) &&
        (filter.tournamentKey === undefined || filter.tournamentKey === nameKey(match.tournament)) &&
        (filter.statuses?.includes(match.status) ?? true) &&
        (filter.isClockRunning === undefined || filter.isClockRunning === isClockRunning(match)) &&
        searchKeys(filter.search).every((key) => names.some((name) => name.includes(key)))
    );
}

function listSpellings(match: Match, kind: NameKind) {
    const teams = Object.values(match.teams);
    const entries: Record<NameKind, { name: string; colorHex?: string; handicap?: number | null }[]> = {
        team: teams,
        player: teams.flatMap((team) => team.players),
        tournament: [{ name: match.tournament }],
        venue: [{ name: match.venue }],
        official: match.officials.map((name) => ({ name })),
    };
    const playedCount = Number(match.status === 'finished' && !match.isAbandoned);
    return entries[kind]
        .filter(({ name }) => name !== '')
        .map(({ name, colorHex = null, handicap = null }) => ({ name, colorHex, handicap, lastDate: match.date, playedCount }))
        .sort((a, b) => compareText(a.name, b.name));
}

export class MemoryStore implements MatchStore {
    /** Every write rejects while this is true. */
    failWrites = false;
    private readonly matches = new Map<string, Match>();
    private settings: AppSettings | null = null;
    private released: Promise<unknown> = Promise.resolve();

    /** Writes wait until the returned function is called. Reads go on, and see what was there before. */
    holdWrites(): () => void {
        let release!: () => void;
        this.released = Promise.all([this.released, new Promise<void>((resolve) => (release = resolve))]);
        return release;
    }

    private async write(change: () => void) {
        await this.released;
        if (this.failWrites) throw new Error('database or disk is full');
        change();
    }

    async load(id: string) {
        return this.matches.get(id) ?? null;
    }

    save(match: Match, previous: Match | null) {
        return this.write(() => {
            if (!previous && this.matches.has(match.id)) throw new Error(`Match ${match.id} is already stored`);
            if (previous && !this.matches.has(match.id)) throw new Error(`Match ${match.id} is not stored`);
            this.matches.set(match.id, match);
        });
    }

    saveAll(matches: readonly Match[], onProgress?: ProgressListener) {
        return this.write(() =>
            matches.forEach((match, index) => {
                this.matches.set(match.id, match);
                onProgress?.((index + 1) / matches.length);
            })
        );
    }

    async countMatches() {
        return this.matches.size;
    }

    delete(id: string) {
        return this.write(() => this.matches.delete(id));
    }

    async list({ plays, limit, after, ...filter }: MatchQuery): Promise<MatchPage> {
        const found = [...this.matches.values()]
            .filter((match) => passes(match, filter) && (!after || newestFirst(after, match) < 0))
            .sort(newestFirst);
        const last = found.length > limit ? found[limit - 1] : undefined;
        return {
            matches: found.slice(0, limit).map((match) => ({
                ...match,
                plays: match.plays.filter(({ type }) => plays === 'all' || (plays === 'goals' && type === 'goal')),
            })),
            unreadableIds: [],
            next: last ? { date: last.date, createdAt: last.createdAt, id: last.id } : null,
        };
    }

    async listNames(kind: NameKind) {
        return mergeSpellings([...this.matches.values()].sort(newestFirst).flatMap((match) => listSpellings(match, kind)));
    }

    async loadSettings() {
        return this.settings;
    }

    saveSettings(settings: AppSettings) {
        return this.write(() => (this.settings = settings));
    }
}
