import fc from 'fast-check';
import {
    bellTimes,
    bySide,
    elapsedAt,
    FORMATS,
    isClockRunning,
    MODES,
    POSITIONS,
    restorationOf,
    shiftDeviceTime,
    type Command,
    type Match,
    type MatchSetup,
} from '../src';
import { Dice } from './dice';
import { MatchDriver } from './matchDriver';
import { amendment, clockCommand, livePlay, paperwork } from './randomCommands';

const HOUR_MS = 3_600_000;

const TEAMS = [
    { name: 'Los Aromos', colorHex: '#C8102E' },
    { name: 'Tres Lagunas', colorHex: '#4DB1F0' },
    { name: 'El Ñandú', colorHex: '#FFFFFF' },
    { name: "O'Hara & <Sons>", colorHex: '#0A1628' },
];

/** A tap, time passing, or the device's time being changed. */
export type Step = Command | { type: 'wait'; ms: number } | { type: 'timeJump'; byMs: number };

const STEP_KINDS = {
    wholeMatch: [
        'wait',
        'wait',
        'wait',
        'wait',
        'wait',
        'clock',
        'clock',
        'clock',
        'clock',
        'play',
        'play',
        'play',
        'play',
        'amend',
        'amend',
        'restore',
        'paperwork',
        'timeJump',
    ],
    mostlyPlays: ['wait', 'clock', 'play', 'play', 'play', 'amend', 'amend', 'amend', 'restore'],
} as const;

/** One roll for the set-up and one for each step, so that a failure shrinks to fewer steps. */
export interface Script {
    name: string;
    setupRoll: number;
    rolls: number[];
}

const roll = fc.noShrink(fc.noBias(fc.nat()));

export const randomScript: fc.Arbitrary<Script> = fc.record({
    name: fc.noShrink(fc.noBias(fc.uuid())),
    setupRoll: roll,
    rolls: fc.array(roll, { maxLength: 120, size: 'max' }),
});

function randomSetup(dice: Dice): Partial<MatchSetup> {
    const home = dice.pick(TEAMS);
    return {
        mode: dice.pick(MODES),
        format: dice.pick([...FORMATS, 'open']),
        chukkerCount: dice.pick([1, 1, 2, 2, 3, 4, 6, 8]),
        chukkerSeconds: dice.pick([60, 90, 420]),
        graceSeconds: dice.pick([0, 1, 4, 30, 30, 30, 60]),
        lastChukkerGrace: dice.pick(['ifTied', 'ifTied', 'always']),
        date: `2026-${dice.between(10, 12)}-${dice.between(10, 30)}`,
        venue: dice.pick(['', 'Cancha 1']),
        tournament: dice.pick(['', 'Copa Otoño', 'Spring Cup']),
        officials: dice.pick([[], ['Inés Paz', '', 'Tom Hale']]),
        teams: { A: home, B: dice.pick(TEAMS.filter((team) => team !== home)) },
    };
}

/** Chooses steps that suit the state of its match. Some are refused, as a user's would be. */
export class RandomDriver extends MatchDriver {
    private readonly restorations: Command[] = [];

    constructor({ name, setupRoll }: Script, setup: Partial<MatchSetup> = {}) {
        const dice = new Dice(setupRoll);
        super({ ...randomSetup(dice), ...setup }, name);
        if (this.match.mode === 'pro' || dice.oneIn(2)) this.withLineups(bySide(() => POSITIONS.map(() => dice.between(-1, 3))));
    }

    choose(stepRoll: number, mix: keyof typeof STEP_KINDS = 'wholeMatch'): Step {
        if (this.match.status === 'setup') return { type: 'beginMatch' };
        const dice = new Dice(stepRoll);
        const makers = {
            wait: () => undefined,
            clock: clockCommand,
            play: livePlay,
            amend: amendment,
            paperwork,
            restore: () => (dice.oneIn(3) ? dice.pick(this.restorations) : this.restorations.pop()),
            timeJump: (): Step => ({ type: 'timeJump', byMs: dice.between(-HOUR_MS, HOUR_MS) }),
        };
        return makers[dice.pick(STEP_KINDS[mix])](this, dice) ?? { type: 'wait', ms: this.waitMs(dice) };
    }

    /** Returns whether the step was accepted. */
    take(step: Step) {
        const before = this.match;
        if (step.type === 'wait') {
            this.wait(step.ms / 1000);
        } else if (step.type === 'timeJump') {
            this.now += step.byMs;
            this.match = shiftDeviceTime(before, step.byMs);
        } else if (!this.attempt(step).ok) {
            return false;
        } else if (step.type === 'undo' || step.type === 'deletePlay') {
            this.restorations.push({ type: 'restorePlays', ...restorationOf(before, this.match) });
        }
        return true;
    }

    /** Often lands on or beside the next bell, where the rules are hardest. */
    private waitMs(dice: Dice) {
        if (dice.oneIn(6)) return dice.between(0, 2 * HOUR_MS);
        if (!isClockRunning(this.match) || dice.oneIn(3)) return dice.between(0, 15_000);
        const { firstMs, finalMs } = bellTimes(this.match, this.chukker);
        const elapsed = elapsedAt(this.chukker, this.now);
        const bellMs = firstMs !== null && elapsed < firstMs ? firstMs : finalMs;
        return Math.max(0, bellMs - elapsed + dice.pick([-3000, -1500, -1, 0, 0, 1, 900, 2500]));
    }
}

/** Whole matches played through the real commands, with this much of the set-up fixed. No two share an id. */
export const randomMatchWith = (setup: Partial<MatchSetup>): fc.Arbitrary<Match> =>
    randomScript.map((script) => {
        const driver = new RandomDriver(script, setup);
        for (const stepRoll of script.rolls) driver.take(driver.choose(stepRoll));
        return driver.match;
    });

/** Referee and PRO matches, in any status. */
export const randomMatch = randomMatchWith({});
