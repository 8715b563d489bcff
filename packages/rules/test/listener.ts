import { catchUp, cuesAfter, elapsedAt, toneDue, toneOfChange, type Command, type Tone } from '../src';
import type { MatchDriver } from './matchDriver';

/** Hears a driver's match as the app does: one timer for the next cue, and a check at each tap. */
export class Listener {
    readonly heard: { tone: Tone; at: number; clockMs: number }[] = [];
    private readonly driver: MatchDriver;
    private readonly beepSeconds: number;

    constructor(driver: MatchDriver, beepSeconds: number) {
        this.driver = driver;
        this.beepSeconds = beepSeconds;
    }

    /** Each tone with the seconds played, such as "beep 59". */
    get tones() {
        return this.heard.map(({ tone, clockMs }) => `${tone} ${clockMs / 1000}`);
    }

    /** Lets time pass, with each timer firing `lateMs()` after it is due. */
    wait(seconds: number, lateMs = () => 0) {
        const { driver, beepSeconds } = this;
        const until = driver.now + Math.round(seconds * 1000);
        while (driver.now < until) {
            const since = driver.now;
            const [next] = cuesAfter(driver.match, beepSeconds, since);
            driver.now = next ? Math.min(until, next.dueAt + lateMs()) : until;
            this.hear(toneDue(driver.match, beepSeconds, since, driver.now));
            driver.match = catchUp(driver.match, driver.now);
        }
        return this;
    }

    tap(command: Command) {
        const before = this.driver.match;
        this.hear(toneOfChange(before, this.driver.do(command).match));
        return this;
    }

    private hear(tone: Tone | null) {
        const { chukker, now } = this.driver;
        if (tone) this.heard.push({ tone, at: now, clockMs: elapsedAt(chukker, now) });
    }
}
