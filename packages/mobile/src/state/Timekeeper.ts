import {
    applyCommands,
    catchUp,
    cuesAfter,
    isBell,
    isClockRunning,
    isInProgress,
    shiftDeviceTime,
    toneDue,
    toneOfChange,
    type Command,
    type CommandContext,
    type Match,
    type Tone,
    type Verdict,
} from '@campana/rules';
import { v4 as newId } from 'uuid';
import type { AppSettings } from '../db/settings';
import type { Services } from '../services/services';
import { JumpDetector } from './JumpDetector';
import type { MatchLibrary } from './MatchLibrary';
import type { MatchSession } from './MatchSession';
import { Signal } from './signal';

const WRITE_RETRY_MS = 1000;

export type RunResult =
    Verdict | { readonly ok: false; readonly unsaved: true } | { readonly ok: false; readonly rival: MatchSession };

/** The one clock, above the screens: it gives each command its time, and sounds each cue from a single timer. */
export class Timekeeper {
    /** The match being played: the one whose clock runs, or else the one in progress that was attended to last. */
    readonly active = new Signal<MatchSession | null>(null);
    /** A new object for each cue, sounded or not, for the flash to follow. */
    readonly cue = new Signal<{ readonly tone: Tone } | null>(null);

    private readonly library: MatchLibrary;
    private readonly settings: Signal<AppSettings>;
    private readonly sound: Services['sound'];
    private readonly time: JumpDetector;
    private heardUntil = 0;
    private isAwake = false;
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(library: MatchLibrary, settings: Signal<AppSettings>, { clock, sound }: Pick<Services, 'clock' | 'sound'>) {
        this.library = library;
        this.settings = settings;
        this.sound = sound;
        this.time = new JumpDetector(clock);
        library.sessions.subscribe(() => this.tick());
        settings.subscribe(() => this.tick());
    }

    /** In the background there is no timer. What falls due there is logged on return, in silence. */
    setAwake(isAwake: boolean): void {
        if (isAwake === this.isAwake) return;
        this.tick();
        this.isAwake = isAwake;
        this.schedule();
    }

    /** The time to draw with. It changes nothing, so a jump that no tick has yet handled is left out. */
    now(): number {
        const { now, jumpMs } = this.time.peek();
        return this.isAwake ? now - jumpMs : now;
    }

    /** Brings every open match up to the present, and returns that time. It writes only if a bell fell due. */
    tick(): number {
        if (!this.isAwake) this.time.forget();
        const { now, jumpMs } = this.time.take();
        const since = this.isAwake ? this.heardUntil + jumpMs : now;
        this.heardUntil = Math.max(since, now);
        const applyJump = (match: Match): Match => (jumpMs === 0 ? match : shiftDeviceTime(match, jumpMs));
        for (const session of this.library.sessions.get()) {
            const before = applyJump(session.accepted.get());
            const tone = toneDue(before, this.settings.get().beepSeconds, since, now);
            if (tone) this.ring(tone);
            session.applyTimeChange((match) => catchUp(applyJump(match), now));
            const after = session.accepted.get();
            if (after.plays !== before.plays) {
                session.missedBell.set(tone && tone !== 'beep' ? null : (after.plays.findLast(isBell) ?? null));
            }
            // The outcome of a pending write decides whether a retry is scheduled.
            if (after !== session.saved.get()) void session.idle().then(() => this.schedule());
        }
        this.schedule();
        return now;
    }

    context(): CommandContext {
        return { now: this.tick(), newId: () => newId() };
    }

    /** What the commands would do now, without doing it. */
    preview(session: MatchSession, commands: readonly Command[]): Verdict {
        const context = this.context();
        return applyCommands(session.accepted.get(), commands, context);
    }

    async run(session: MatchSession, commands: readonly Command[]): Promise<RunResult> {
        const verdict = this.preview(session, commands);
        if (!verdict.ok) return verdict;
        const rival = this.running();
        if (rival && rival !== session && isClockRunning(verdict.match)) return { ok: false, rival };
        const pendingRival = this.library.sessions.get().find((other) => other !== session && other.canRollBackToRunning());
        if (pendingRival && isClockRunning(verdict.match)) {
            await pendingRival.idle();
            return this.run(session, commands);
        }

        const tone = toneOfChange(session.accepted.get(), verdict.match);
        if (tone) this.ring(tone);
        if (verdict.match.chukkers !== session.accepted.get().chukkers) session.missedBell.set(null);
        const saving = session.commit(verdict.match);
        this.attend(session);
        if (await saving) return verdict;
        this.attend(session);
        return { ok: false, unsaved: true };
    }

    attend(session: MatchSession): void {
        if (!this.running() && isInProgress(session.accepted.get())) this.active.set(session);
        this.schedule();
    }

    ring(tone: Tone): void {
        if (this.settings.get().sound) this.sound.play(tone);
        this.cue.set({ tone });
    }

    running(): MatchSession | undefined {
        return this.library.sessions.get().find((session) => isClockRunning(session.accepted.get()));
    }

    private schedule(): void {
        clearTimeout(this.timer);
        const session = this.running() ?? this.library.opened(this.active.get()?.id ?? '');
        this.active.set(session && isInProgress(session.accepted.get()) ? session : null);
        if (!this.isAwake) return;
        const [nextCue] = session ? cuesAfter(session.accepted.get(), this.settings.get().beepSeconds, this.heardUntil) : [];
        const isRetryDue = this.library.sessions.get().some(({ isBehind }) => isBehind.get());
        const delayMs = Math.min(nextCue ? nextCue.dueAt - this.now() : Infinity, isRetryDue ? WRITE_RETRY_MS : Infinity);
        if (delayMs !== Infinity) this.timer = setTimeout(() => this.tick(), delayMs);
    }
}
