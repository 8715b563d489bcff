import { isClockRunning, type Command, type Match, type Play, type RestorePlays } from '@campana/rules';
import { Mutex } from 'async-mutex';
import type { MatchStore } from '../db/store';
import { Signal } from './signal';

export type AddPlayCommand = Extract<Command, { type: 'addPlay' }>;

export interface RedoEntry {
    readonly play: Play;
    readonly restoration: RestorePlays;
    /** Identifies the state just after the undo. The entry is valid only in that state. */
    readonly historyKey: string;
}

/** One open match and its writes, which go to the store one after another. */
export class MatchSession {
    readonly id: string;
    /** What the store holds. Scores and plays are shown from here, so whatever is on screen is safe. */
    readonly saved: Signal<Match>;
    /** Every change accepted so far. The clock runs from here, so it never waits for storage. */
    readonly accepted: Signal<Match>;
    /** A bell has rung that the store has so far failed to take. */
    readonly isBehind = new Signal(false);
    /** The latest bell that fell due while the app could not ring it. */
    readonly missedBell = new Signal<Play | null>(null);
    /** Goals tapped on Live whose write failed, oldest first. Each stays until it is retried or dismissed. */
    readonly unsavedGoals = new Signal<readonly AddPlayCommand[]>([]);
    readonly redoStack = new Signal<readonly RedoEntry[]>([]);

    private readonly store: MatchStore;
    private readonly writes = new Mutex();
    /** For each pending commit, the match to restore if its write fails. */
    private readonly rollbackTargets = new Set<{ match: Match }>();
    private rollbacks = 0;
    private acceptedRevision = 0;
    private savedRevision = 0;

    constructor(store: MatchStore, match: Match) {
        this.store = store;
        this.id = match.id;
        this.saved = new Signal(match);
        this.accepted = new Signal(match);
    }

    /** Takes a user's change. If it cannot be saved it is taken back, with any change made on top of it. */
    async commit(match: Match): Promise<boolean> {
        const rollbackTarget = { match: this.accepted.get() };
        this.rollbackTargets.add(rollbackTarget);
        const isSaved = await this.write(match, () => {
            this.rollbacks += 1;
            this.accepted.set(rollbackTarget.match);
            this.isBehind.set(rollbackTarget.match !== this.saved.get());
        });
        this.rollbackTargets.delete(rollbackTarget);
        return isSaved;
    }

    /** Applies a change caused by time, such as a bell. It survives a failed write or a rollback, and the next call retries it. */
    applyTimeChange(update: (match: Match) => Match): void {
        for (const target of this.rollbackTargets) target.match = update(target.match);
        const match = update(this.accepted.get());
        const isRetryDue = this.isBehind.get() && !this.writes.isLocked();
        if (match !== this.accepted.get() || isRetryDue) void this.write(match, () => this.isBehind.set(true));
    }

    /** True while the failure of a pending commit would restore a running clock. */
    canRollBackToRunning(): boolean {
        return [...this.rollbackTargets].some(({ match }) => isClockRunning(match));
    }

    idle(): Promise<void> {
        return this.writes.waitForUnlock();
    }

    private write(match: Match, onFailure: () => void): Promise<boolean> {
        const { rollbacks } = this;
        const revision = ++this.acceptedRevision;
        this.accepted.set(match);
        return this.writes.runExclusive(async () => {
            if (rollbacks !== this.rollbacks) return false;
            if (revision <= this.savedRevision) return true;
            // Saves the changes queued behind this one too, so that slow storage builds no backlog for a kill to lose.
            const latestMatch = this.accepted.get();
            const latestRevision = this.acceptedRevision;
            try {
                await this.store.save(latestMatch, this.saved.get());
            } catch {
                onFailure();
                return false;
            }
            this.savedRevision = latestRevision;
            this.saved.set(latestMatch);
            this.isBehind.set(false);
            return true;
        });
    }
}
