import fc from 'fast-check';
import { elapsedAt, isBell, isClockRunning, catchUp, type Match } from '..';
import { Dice } from '../../test/dice';
import { Listener } from '../../test/listener';
import { RandomDriver, randomScript } from '../../test/randomMatch';

const seed = 2027;
const beepSettings = fc.constantFrom(0, 3, 10);

/** The cues of a stretch of time, worked out backwards from the bells that the clock goes on to log. */
function expectedCues(match: Match, beepSeconds: number, from: number, until: number) {
    if (!isClockRunning(match)) return [];
    const chukker = match.chukkers.at(-1)!;
    const zeroAt = from - elapsedAt(chukker, from);
    const bells = catchUp(match, from + 3_600_000).plays.filter((play) => isBell(play) && play.chukkerNumber === chukker.number);
    return bells
        .flatMap(({ type, clockMs }, index) => [
            ...Array.from({ length: beepSeconds }, (_, beep) => clockMs - (beepSeconds - beep) * 1000)
                .filter((beepMs) => beepMs >= (bells[index - 1]?.clockMs ?? 0) + 1000)
                .map((beepMs) => ({ tone: 'beep', at: zeroAt + beepMs })),
            { tone: type === 'bell1' ? 'firstBell' : 'finalBell', at: zeroAt + clockMs },
        ])
        .filter(({ at }) => at > from && at <= until);
}

test('with punctual timers each cue sounds once, on time, and none while the clock is stopped', () => {
    fc.assert(
        fc.property(randomScript, beepSettings, (script, beepSeconds) => {
            const driver = new RandomDriver(script);
            const listener = new Listener(driver, beepSeconds);
            const expected = [];
            for (const roll of script.rolls) {
                const step = driver.choose(roll);
                if (step.type === 'wait') {
                    expected.push(...expectedCues(driver.match, beepSeconds, driver.now, driver.now + step.ms));
                    listener.wait(step.ms / 1000);
                } else driver.take(step);
            }
            expect(listener.heard.map(({ tone, at }) => tone + at).join()).toBe(expected.map(({ tone, at }) => tone + at).join());
        }),
        { seed, numRuns: 400 }
    );
});

test('late and dropped ticks sound no cue twice or stale, and leave the same match as an app killed between taps', () => {
    fc.assert(
        fc.property(randomScript, beepSettings, (script, beepSeconds) => {
            const awake = new RandomDriver(script);
            const killed = new RandomDriver(script);
            const unexplained = [];
            for (const roll of script.rolls) {
                const step = awake.choose(roll);
                if (step.type === 'wait') {
                    const dice = new Dice(roll);
                    let due = expectedCues(awake.match, beepSeconds, awake.now, awake.now + step.ms);
                    const { heard } = new Listener(awake, beepSeconds).wait(step.ms / 1000, () =>
                        dice.pick([0, 8, 700, 1001, 4000, 45_000])
                    );
                    for (const sound of heard) {
                        const index = due.findLastIndex(
                            ({ tone, at }) => tone === sound.tone && at <= sound.at && sound.at - at <= 1000
                        );
                        if (index < 0) unexplained.push(sound);
                        due = due.slice(index + 1);
                    }
                    if (dice.oneIn(5)) killed.match = JSON.parse(JSON.stringify(killed.match));
                } else awake.take(step);
                killed.take(step);
            }
            expect(unexplained).toEqual([]);
            expect(killed.match).toEqual(awake.match);
        }),
        { seed, numRuns: 400 }
    );
});

test("a match whose device's time kept jumping is played out like one whose time never did", () => {
    const played = ({ match, now }: RandomDriver) => ({
        status: match.status,
        chukkers: match.chukkers.map((chukker) => `${chukker.phase} ${elapsedAt(chukker, now)}`),
        plays: match.plays.map((play) => `${play.id} ${play.clockMs}`),
    });
    fc.assert(
        fc.property(randomScript, (script) => {
            const jumping = new RandomDriver(script);
            const steady = new RandomDriver(script);
            for (const roll of script.rolls) {
                const step = jumping.choose(roll);
                jumping.take(step);
                if (step.type !== 'timeJump') steady.take(steady.choose(roll));
            }
            expect(played(jumping)).toEqual(played(steady));
        }),
        { seed, numRuns: 300 }
    );
});
