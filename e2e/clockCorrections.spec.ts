import { MatchDriver, shortMatch } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

test.describe('in at most three taps from Live', () => {
    for (const [buttonName, reading] of [
        ['Add 10 seconds', '0:40'],
        ['Take off 1 second', '0:29'],
    ]) {
        test(`"${buttonName}" corrects 0:30 to ${reading}`, async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(30));
            await app.tap('More options', 'Correct the clock', buttonName);
            await app.expectClock(reading);
        });
    }

    test('a correction back past the first bell makes it ring again', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(68));
        await app.tap('More options', 'Correct the clock', 'Add 10 seconds');
        await app.expectPhase('Running');
        await app.run(2);
        await app.expectSounds(['beep', 'first_bell']);
    });

    test('a late penalty gets 5 more seconds', async ({ app }) => {
        await app.openLive(shortMatch().playChukker('A').playChukker());
        await app.tap('Play 5 more seconds', 'Start');
        await app.expectClock('0:05');
        await app.run(5);
        await app.expectSounds(['beep', 'beep', 'beep', 'beep', 'final_bell']);
    });

    test('a chukker closed by mistake is reopened, paused where it ended', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(72).do({ type: 'closeNow' }).wait(5));
        await app.tap('More options', 'Reopen chukker 1', 'Done');
        await app.expectPhase('Paused');
        await app.expectClock('+0:12');
    });

    test('a chukker that ran out during a stoppage gets its time back', async ({ app }) => {
        await app.openLive(shortMatch().playChukker().wait(5));
        await app.tap('More options', 'Reopen chukker 1', 'Add 10 seconds');
        await app.expectPhase('Paused');
        await app.expectClock('+0:20');
    });

    test('a mistaken start of the match is taken back to Ready', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(8));
        await app.tap('More options', 'Take back the start');
        await app.expectPhase('Ready');
        await app.expectClock('1:00');
    });

    test('a mistaken start of chukker 2 is taken back to the interval', async ({ app }) => {
        await app.openLive(shortMatch().playChukker().wait(20).startChukker().wait(10));
        await app.tap('More options', 'Take back the start');
        await expect(app.button('Start chukker 2')).toBeEnabled();
        await expect(app.id('interval')).toHaveText('2:30');
    });

    test('a goal tapped after the bell goes into the ended chukker', async ({ app }) => {
        await app.openLive(shortMatch().playChukker().wait(5));
        await app.tap(/^Goal B.*in chukker 1/, 'Play-by-play');
        await expect(app.id('play-row')).toHaveText([/First bell/, /C1.*1:29.*Goal/, /Final bell/]);
    });

    test('a late goal that ties the match gets the unplayed grace', async ({ app }) => {
        await app.openLive(shortMatch().playChukker('A').playChukker());
        await app.tap(/^Goal B/, 'Play the grace', 'Start');
        await app.expectPhase('Grace');
        await app.expectClock('+0:00');
    });

    test('Undo names and removes the last goal', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().goal('A').wait(5).goal('B'));
        await app.tap(/^Undo last event:.*Tres Lagunas/);
        await app.expectScore(1, 0);
    });

    test('Redo restores an undone goal at its original time', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(5).goal('B').wait(20));
        await app.tap(/^Undo last event/, 'Redo', 'Play-by-play');
        await expect(app.id('play-row')).toHaveText([/0:05.*Goal/]);
    });

    test('an undone golden goal reopens the extra chukker, paused', async ({ app }) => {
        await app.openLive(shortMatch().playChukker('A').playChukker('B').startChukker().wait(20));
        await app.tap(/^Goal B/, 'Undo golden goal');
        await app.expectPhase('Paused');
        await app.expectClock('0:40');
        await app.expectScore(1, 1);
    });

    test('a chukker is ended early, without a bell', async ({ app }) => {
        await app.openLive(shortMatch().startChukker().wait(20));
        await app.tap('More options', 'End chukker early', 'End chukker');
        await app.expectPhase('Ended · early, at 0:20');
        await app.expectSounds([]);
    });

    for (const [answer, result] of [
        ['The result stands', /Won by Los Aromos/],
        ['Abandon the match', /Abandoned/i],
    ] as const) {
        test(`the match is ended early with "${answer}"`, async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(20).goal('A'));
            await app.tap('More options', 'End match early', answer);
            await expect(app.page).toHaveURL(/summary$/);
            await expect(app.text(result).first()).toBeVisible();
        });
    }

    for (const [moment, secondsAfterGoal] of [
        ['while grace runs', 6],
        ['after grace has run out', 40],
    ] as const) {
        test(`a chukker is closed at a goal logged in grace, ${moment}`, async ({ app }) => {
            await app.openLive(shortMatch().startChukker().wait(65));
            await app.tap(/^Goal A/);
            await app.skip(secondsAfterGoal);
            await app.tap(/^Close at 1:05/, 'Play-by-play');
            await expect(app.id('play-row')).toHaveText([/First bell/, /1:05.*Goal/, /1:05.*Final bell/]);
        });
    }
});

test.describe("starting a second match's clock", () => {
    test.beforeEach(async ({ app }) => {
        await app.openLive(new MatchDriver({}, 'second').do({ type: 'beginMatch' }), shortMatch().startChukker().wait(58));
        await app.tap('Start');
    });

    test('pauses the first match when confirmed', async ({ app }) => {
        await app.tap('Pause it and start this one');
        await app.expectPhase('Running');
        await app.run(3);
        await app.expectClock('6:57');
        await app.expectSounds([]);
    });

    test('leaves the first match running when cancelled', async ({ app }) => {
        await app.tap('Cancel');
        await app.run(3);
        await app.expectPhase('Ready');
        await app.expectSounds(['beep', 'first_bell']);
    });
});
