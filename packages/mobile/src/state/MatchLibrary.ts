import { isClockRunning, type Match } from '@campana/rules';
import { forEachPage } from '../db/forEachPage';
import type { MatchStore, ProgressListener } from '../db/store';
import { MatchSession } from './MatchSession';
import { Signal } from './signal';

/** The stored matches. Each open one has a single session, shared by every screen that shows it. */
export class MatchLibrary {
    readonly store: MatchStore;
    readonly sessions = new Signal<readonly MatchSession[]>([]);
    /** Counts saved changes, so that a list knows when to read again. */
    readonly revision = new Signal(0);

    constructor(store: MatchStore) {
        this.store = store;
    }

    opened(id: string): MatchSession | undefined {
        return this.sessions.get().find((session) => session.id === id);
    }

    /** Resolves to null if there is no such match. */
    async open(id: string): Promise<MatchSession | null> {
        const match = this.opened(id) ? null : await this.store.load(id);
        return this.opened(id) ?? (match && this.track(match));
    }

    /** Picks up a clock that was running when the app last closed. */
    async openRunning(): Promise<void> {
        // Only one clock runs at a time, but a corrupt row can also have the flag set.
        await forEachPage(this.store, { isClockRunning: true, plays: 'all' }, ({ matches }) => {
            for (const match of matches.filter(isClockRunning)) this.track(match);
        });
    }

    async add(match: Match): Promise<void> {
        await this.store.save(match, null);
        this.track(match);
        this.noteChange();
    }

    async delete(id: string): Promise<void> {
        await this.opened(id)?.idle();
        await this.store.delete(id);
        this.closeSessions(new Set([id]));
        this.noteChange();
    }

    /** Adds or replaces `matches`, all or none. A screen that shows a replaced match reopens it from the store. */
    async restore(matches: readonly Match[], onProgress?: ProgressListener): Promise<void> {
        const ids = new Set(matches.map((match) => match.id));
        await this.waitForWrites();
        // Closed before the write, so that no session can queue a change to the old version behind it.
        this.closeSessions(ids);
        await this.store.saveAll(matches, onProgress);
        // An `open` that was pending meanwhile may have loaded the old version.
        this.closeSessions(ids);
        this.noteChange();
    }

    /** Resolves once every session's pending writes have settled. */
    async waitForWrites(): Promise<void> {
        await Promise.all(this.sessions.get().map((session) => session.idle()));
    }

    private closeSessions(ids: ReadonlySet<string>): void {
        this.sessions.set(this.sessions.get().filter((session) => !ids.has(session.id)));
    }

    private track(match: Match): MatchSession {
        const session = new MatchSession(this.store, match);
        session.saved.subscribe(() => this.noteChange());
        this.sessions.set([...this.sessions.get(), session]);
        return session;
    }

    private noteChange(): void {
        this.revision.set(this.revision.get() + 1);
    }
}
