import { MatchDriver } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

const played = () => new MatchDriver({ chukkerCount: 2 }).withLineups().playChukker('AB').playChukker('AB');

test("a goal's team, scorer and time can be edited, and the running scores follow", async ({ app }) => {
    const { match } = played();
    await app.open(`/match/${match.id}/plays`, [match]);
    await app.id('play-row').first().click();
    await app.id('event-team-b').click();
    await app.tap('3 Player B3');
    await app.id('play-minutes').fill('3');
    await app.id('play-seconds').fill('10');
    await expect(app.text('The clock read 3:50')).toBeVisible();
    await app.tap('Save');
    await expect(app.id('play-row').filter({ hasText: 'Goal' })).toHaveText([/0–1$/, /C1 4'3:10.*Player B3.*0–2$/, /1–2$/, /1–3$/]);
});

test('a deleted goal comes back with Undo', async ({ app }) => {
    const { match } = played();
    await app.open(`/match/${match.id}/plays`, [match]);
    const goals = app.id('play-row').filter({ hasText: 'Goal' });
    await goals.first().click();
    await app.tap('Delete');
    await expect(goals).toHaveText([/0–1$/, /1–1$/, /1–2$/]);
    await app.tap('Undo');
    await expect(goals).toHaveText([/1–0$/, /1–1$/, /2–1$/, /2–2$/]);
});

test("a bell cannot be deleted, but a final bell's time moves within its grace", async ({ app }) => {
    const { match } = played();
    await app.open(`/match/${match.id}/plays`, [match]);
    const finalBell = app.id('play-row').filter({ hasText: 'Final bell' }).first();
    await finalBell.click();
    await expect(app.text(/cannot be edited or deleted/)).toBeVisible();
    await app.id('play-seconds').fill('45');
    await app.tap('Save');
    await expect(app.text(/from 7:00 to 7:30/)).toBeVisible();
    await app.id('play-seconds').fill('12');
    await app.tap('Save');
    await expect(finalBell).toHaveText(/7:12.*Closed at the play/);
});

test('an edit that unties regular time first says what the result becomes', async ({ app }) => {
    const { match } = played().playChukker('A');
    await app.open(`/match/${match.id}/plays`, [match]);
    await app.id('play-row').first().click();
    await app.tap('Delete');
    await expect(app.text(/Tres Lagunas win 1–2/)).toBeVisible();
    await app.tap('Change the result');
    await expect(app.id('play-row').filter({ hasText: 'does not count' })).toHaveText([/C3 1'.*Goal/]);
    await app.tap('Back');
    await app.expectScore(1, 2);
});
