import { expect, test } from './support/test';

test('a fresh install says that there are no matches yet', async ({ app }) => {
    await app.open();
    await expect(app.text('No matches yet')).toBeVisible();
});

test('the defaults alone give 7:00 in chukker 1, and a running clock in four taps', async ({ app }) => {
    await app.open();
    await app.tap('New match', 'Line-ups', 'Start match');
    await app.expectClock('7:00');
    await expect(app.text('Chukker 1 of 6')).toBeVisible();
    await app.tap('Start');
    await app.run(1);
    await app.expectClock('6:59');
});

test('the first bell starts the grace, and the final bell ends the chukker', async ({ app }) => {
    await app.open();
    await app.setUpMatch({ minutes: 1, grace: 30 });
    await app.tap('Start');
    await app.run(60);
    await app.expectPhase('Grace');
    await expect.poll(() => app.sounds.at(-1)).toBe('first_bell');
    await app.run(30);
    await app.expectPhase('Ended');
    await expect.poll(() => app.sounds.at(-1)).toBe('final_bell');
    await app.tap('Play-by-play');
    await expect(app.id('play-row')).toHaveText([/C1 1'.*1:00.*First bell/, /C1 2'.*1:30.*Final bell/]);
});

test('"Close now" 12 seconds into the grace ends the chukker at 72 seconds', async ({ app }) => {
    await app.open();
    await app.setUpMatch({ minutes: 1 });
    await app.tap('Start');
    await app.run(72);
    await app.expectClock('+0:12');
    await app.tap('Close now');
    await app.expectPhase('Ended · closed at 1:12');
    await app.tap('Play-by-play');
    await expect(app.id('play-row').last()).toHaveText(/1:12.*Final bell.*Closed at the play/);
});

test('at 3–3, a goal in the extra chukker ends the match 3–4 by golden goal', async ({ app }) => {
    await app.open();
    await app.setUpMatch({ chukkers: 1, minutes: 1 });
    await app.tap('Start');
    await app.goals('ABABAB');
    await app.run(90);
    await expect(app.button('End as draw')).toBeVisible();
    await app.tap('Extra chukker (golden goal)');
    await app.run(1);
    await app.tap('Start');
    await app.run(20);
    await app.goals('B');
    await expect(app.page).toHaveURL(/summary$/);
    await app.expectScore(3, 4);
    await expect(app.text(/golden goal/i).first()).toBeVisible();
});

test('a clock killed at 2:00 for 30 seconds comes back at 1:30', async ({ app }) => {
    await app.open();
    await app.setUpMatch();
    await app.tap('Start');
    await app.goals('A');
    await app.expectScore(1, 0);
    await app.skip(299);
    await app.expectClock('2:00');
    await app.killFor(30);
    await app.expectClock('1:30');
    await app.expectPhase('Running');
    await app.expectScore(1, 0);
});
