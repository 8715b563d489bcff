import { shortMatch } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

test.describe('after the app is closed for 10 seconds', () => {
    test('a Ready clock has not started', async ({ app }) => {
        await app.openLive(shortMatch().do({ type: 'beginMatch' }));
        await app.killFor(10);
        await app.expectPhase('Ready');
        await app.expectClock('1:00');
    });

    test('a running clock has advanced, and sounds only the remaining cues', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(47));
        await app.killFor(10);
        await app.expectClock('0:03');
        await app.run(3);
        await app.expectSounds(['beep', 'beep', 'first_bell']);
    });

    for (const [elapsedSeconds, reading] of [
        [20, '0:40'],
        [65, '+0:05'],
    ] as const) {
        test(`a clock paused at ${reading} is unchanged`, async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(elapsedSeconds));
            await app.tap('Pause');
            // Writes are sequential and the score shows only when stored, so this waits for the pause to be stored.
            await app.id('goal-a').click();
            await app.expectScore(1, 0);
            await app.killFor(10);
            await app.expectPhase('Paused · stopped for 0:10');
            await app.expectClock(reading);
        });
    }

    test('grace has advanced', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(59));
        await app.run(3);
        await app.killFor(10);
        await app.expectPhase('Grace');
        await app.expectClock('+0:12');
    });

    test('the interval has advanced', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(89));
        await app.run(1);
        await app.killFor(10);
        await app.expectPhase('Ended');
        await expect(app.id('interval')).toHaveText('2:50');
    });

    test('an extra chukker still plays for a golden goal', async ({ app }) => {
        await app.openLive(shortMatch().playChukker().playChukker().startChukker());
        await app.killFor(10);
        await app.expectPhase('Golden goal: the next goal wins');
        await app.expectClock('0:50');
    });

    test('a first bell that fell due is reported, not rung', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(50.2));
        await app.killFor(10);
        await expect(app.text(/The first bell fell due.*1:00/)).toBeVisible();
        await app.expectSounds([]);
    });
});

test('an hour after both bells, they are logged silently at their due times', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(20));
    await app.killFor(3600);
    await expect(app.text(/The final bell fell due.*1:30/)).toBeVisible();
    await expect(app.button('Start chukker 2')).toBeEnabled();
    await app.tap('Play-by-play');
    await expect(app.id('play-row')).toHaveText([/1:00.*First bell/, /1:30.*Final bell/]);
    await app.expectSounds([]);
});

for (const offsetSeconds of [3600, -3600]) {
    test.describe(`a device time change of ${offsetSeconds} s`, () => {
        test('moves neither the running clock nor its cues', async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(57));
            await app.changeDeviceTime(offsetSeconds);
            await app.run(1);
            await app.expectClock('0:02');
            await app.run(2);
            await app.expectSounds(['beep', 'beep', 'first_bell']);
        });

        test('stays compensated after a reload', async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(20));
            await app.changeDeviceTime(offsetSeconds);
            await app.id('goal-a').click();
            await app.expectScore(1, 0);
            await app.killFor(10);
            await app.expectClock('0:30');
        });

        test('does not move the interval', async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(100));
            await app.changeDeviceTime(offsetSeconds);
            await app.run(2);
            await expect(app.id('interval')).toHaveText('2:48');
        });
    });
}
