import { shortMatch } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

const buildBeeps = (count: number): string[] => Array(count).fill('beep');
const FULL_SEQUENCE = [...buildBeeps(10), 'first_bell', ...buildBeeps(10), 'final_bell'];

/** A one-minute chukker with 11 seconds left, one second before its first beep. */
const buildRunningMatch = (graceSeconds = 30) => shortMatch({ graceSeconds }).startChukker().wait(49);

test('the browser plays ten beeps, the first bell, ten beeps and the final bell, each on its second', async ({ app, page }) => {
    // `app.sounds` records calls to play(). The promise resolves only once the file is decoded and playing.
    let playbackCount = 0;
    await page.exposeFunction('countPlayback', () => (playbackCount += 1));
    await app.openLive(shortMatch().do({ type: 'beginMatch' }));
    await page.evaluate(() => {
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            return play.call(this).then(() => window.countPlayback());
        };
    });
    await app.tap('Start');
    for (const silentSeconds of [49, 19]) {
        await app.run(silentSeconds);
        for (let cueIndex = 0; cueIndex < 11; cueIndex += 1) {
            const expectedCount = playbackCount + 1;
            await app.run(1);
            await expect.poll(() => playbackCount, { intervals: [20] }).toBe(expectedCount);
        }
    }
    await app.expectSounds(FULL_SEQUENCE);
});

for (const [view, buttonName, testId] of [
    ['Play-by-play', 'Play-by-play', 'clock-pill'],
    ['a sheet', 'More options', 'clock-strip'],
]) {
    test(`every cue sounds with ${view} open`, async ({ app }) => {
        await app.openLive(buildRunningMatch());
        await app.tap(buttonName);
        await expect(app.id(testId)).toBeVisible();
        await app.run(41);
        await app.expectSounds(FULL_SEQUENCE);
        await expect(app.id('flash-finalBell')).toBeVisible();
    });
}

test('starting the clock plays nothing', async ({ app }) => {
    await app.openLive(shortMatch().do({ type: 'beginMatch' }));
    await app.tap('Start');
    await app.run(3);
    await app.expectClock('0:57');
    await app.expectSounds([]);
});

test('a reload just after a bell does not repeat it', async ({ app }) => {
    await app.openLive(buildRunningMatch().wait(10));
    await app.run(1.2);
    await app.expectSounds(['first_bell']);
    await app.killFor(0);
    await app.run(2);
    await app.expectClock('+0:02');
    await app.expectSounds(['first_bell']);
});

for (const secondsLeft of [3, 2.6]) {
    test(`a pause ${secondsLeft} s before the bell is silent, and resuming repeats no beep`, async ({ app }) => {
        await app.openLive(buildRunningMatch());
        await app.run(11 - secondsLeft);
        await app.tap('Pause');
        await app.run(5);
        await app.expectClock('0:03');
        await app.expectSounds(buildBeeps(8));
        await app.tap('Start');
        await app.run(secondsLeft - 0.001);
        await app.expectSounds(buildBeeps(10));
        await app.run(0.001);
        await app.expectSounds([...buildBeeps(10), 'first_bell']);
    });
}

test('a pause in grace delays the final bell, and does not repeat the first', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(78));
    await app.tap('Pause');
    await app.run(15);
    await app.expectClock('+0:18');
    await app.expectSounds([]);
    await app.tap('Start');
    await app.expectPhase('Grace');
    await app.run(12);
    await app.expectSounds([...buildBeeps(10), 'final_bell']);
});

test('with a grace of 0 the only bell is the final one', async ({ app }) => {
    await app.openLive(buildRunningMatch(0));
    await app.run(15);
    await app.expectPhase('Ended');
    await app.expectSounds([...buildBeeps(10), 'final_bell']);
});

test('a grace shorter than the countdown puts no beep on top of a bell', async ({ app }) => {
    await app.openLive(buildRunningMatch(5));
    await app.run(16);
    await app.expectSounds([...buildBeeps(10), 'first_bell', ...buildBeeps(4), 'final_bell']);
});

test('with 0 beeps only the bells sound', async ({ app }) => {
    await app.openLive(buildRunningMatch());
    await app.tap('Back', 'Settings');
    await app.id('setting-beep-seconds').fill('0');
    // Settings are saved in order and published once stored, so this waits for the value above.
    await app.tap('Dark');
    await expect(app.button('Dark')).toHaveAttribute('aria-pressed', 'true');
    await app.run(41);
    await app.expectSounds(['first_bell', 'final_bell']);
});

test('with sound off every cue still flashes', async ({ app }) => {
    await app.openLive(buildRunningMatch(5));
    await app.tap('More options', 'Turn sound off');
    await expect(app.page.getByRole('img', { name: 'Sound off' })).toBeVisible();
    await app.run(1);
    await expect(app.id('flash-beep')).toBeVisible();
    await app.run(10);
    await expect(app.id('flash-firstBell')).toBeVisible();
    await app.run(5);
    await expect(app.id('flash-finalBell')).toBeVisible();
    await app.expectSounds([]);
});

test('"Close now" rings the final bell', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(65));
    await app.tap('Close now');
    await app.run(30);
    await app.expectSounds(['final_bell']);
});

test('a goal in the same instant as the first bell is logged after it', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(59));
    await app.run(1);
    await app.goals('A');
    await app.tap('Play-by-play');
    await expect(app.id('play-row')).toHaveText([/1:00.*First bell/, /1:00.*Goal/]);
});

test('a goal in the same instant as the final bell is logged before it', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(89));
    await app.id('goal-a').hover();
    await app.page.mouse.down();
    await app.run(1);
    await app.expectPhase('Ended');
    await app.page.mouse.up();
    await app.tap('Play-by-play');
    await expect(app.id('play-row')).toHaveText([/First bell/, /1:29.*Goal/, /1:30.*Final bell/]);
});

test('a tap meant for Pause just after the final bell does not start the next chukker', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(89));
    await app.button('Pause').hover();
    await app.run(1.3);
    await app.expectPhase('Ended');
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.run(0.4);
    await expect(app.button('Start chukker 2')).toBeEnabled();
});

test('a press on Pause held across the final bell does not start the next chukker', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(89.9));
    await app.button('Pause').hover();
    await app.page.mouse.down();
    await app.run(0.2);
    await app.expectPhase('Ended');
    await app.page.mouse.up();
    await app.run(1);
    await expect(app.button('Start chukker 2')).toBeEnabled();
});

test('the small clock keeps running away from Live, and leads back', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().wait(10));
    await app.tap('Back');
    await app.run(5);
    await expect(app.id('clock-pill')).toContainText('0:45');
    await app.id('clock-pill').click();
    await app.expectClock('0:45');
});

test('the last-chukker banner follows the score', async ({ app }) => {
    await app.openLive(shortMatch().playChukker('A').startChukker());
    await app.expectPhase('the first bell is final');
    await app.goals('B');
    await app.expectPhase('play goes on after the first bell');
    await app.id('undo').click();
    await app.expectPhase('the first bell is final');
});

for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 844, height: 390 },
]) {
    test(`Goal and Pause do not move between Running, Paused and Grace at ${viewport.width} px`, async ({ app }) => {
        const getButtonBounds = () => Promise.all(['goal-a', 'goal-b', 'clock-toggle'].map((id) => app.id(id).boundingBox()));
        await app.page.setViewportSize(viewport);
        await app.openLive(shortMatch().playChukker().startChukker().wait(58));
        await app.expectPhase('Running');
        const expectedBounds = await getButtonBounds();
        await app.tap('Pause');
        await app.expectPhase('Paused');
        expect(await getButtonBounds()).toEqual(expectedBounds);
        await app.run(1);
        await app.tap('Start');
        await app.run(3);
        await app.expectPhase('Grace');
        expect(await getButtonBounds()).toEqual(expectedBounds);
    });
}
