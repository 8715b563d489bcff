import { MatchDriver } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

const HANDICAPS = { A: [1, 1, 7, 7], B: [1, 7, 9, 4] };
const GOALS_BY_CHUKKER = ['AABB', 'AB', 'BB', 'ABB', 'AABBB', 'AABB'];

test('the Copa República final, played through the screens, is won 13–12 on handicap', async ({ app }) => {
    await app.open();
    await app.tap('New match');
    await app.id('format-handicap').click();
    await app.tap('Line-ups');
    for (const [side, handicaps] of Object.entries(HANDICAPS)) {
        for (const [index, handicap] of handicaps.entries()) {
            const playerTestId = `player-${side.toLowerCase()}-${index + 1}`;
            await app.id(`${playerTestId}-name`).fill(`Player ${side}${index + 1}`);
            await app.id(`${playerTestId}-handicap`).fill(String(handicap));
        }
    }
    await expect(app.id('handicap-start')).toContainText('Team A starts with 5 goals');
    await app.tap('Start match');
    await app.expectScore(5, 0);

    for (const [index, goals] of GOALS_BY_CHUKKER.entries()) {
        await app.tap(index === 0 ? 'Start' : `Start chukker ${index + 1}`);
        await app.goals(goals);
        await app.skip(450);
        await app.expectPhase('Ended');
    }
    await app.tap('Finish match');
    await expect(app.text('Won by Team A')).toBeVisible();
    await app.expectScore(13, 12);

    await app.tap('Share as text');
    await expect(app.id('shared-text')).toContainText('(5-0) 7-2, 8-3, 8-5, 9-7, 11-10, 13-12');
});

test('switching a match in progress to On handicap applies the start from its line-ups', async ({ app }) => {
    await app.openLive(new MatchDriver().withLineups(HANDICAPS).playChukker('B'));
    await app.tap('More options', 'Match details', 'On handicap', 'Save');
    await app.expectScore(5, 1);
});
