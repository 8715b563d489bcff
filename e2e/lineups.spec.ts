import { MatchDriver } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('line-ups typed with Return between the names survive a kill', async ({ app, page }) => {
    const { match } = new MatchDriver();
    await app.open(`/match/${match.id}/lineups`, [match]);
    await app.id('player-a-3-name').click();
    for (const [name, next] of Object.entries({ Ana: 'a-4', Bea: 'b-1' })) {
        await page.keyboard.type(`${name}\n`);
        await app.run(0.1);
        await expect(app.id(`player-${next}-name`)).toBeFocused();
    }
    await app.id('player-a-3-handicap').fill('10');
    await app.tap('Choose handicap, No. 4, Los Aromos', '−2');
    await expect(app.id('handicap-total-a')).toHaveText('8');
    await app.tap('Add substitute, Los Aromos');
    await expect(app.id('player-a-5-name')).toBeFocused();

    await app.killFor(5);
    await expect(app.id('player-a-3-name')).toHaveValue('Ana');
    await expect(app.id('player-a-4-handicap')).toHaveValue('−2');
    await app.tap('Start match');
    await app.expectPhase('Ready');
});

test('PRO brings the first missing name into view', async ({ app }) => {
    const { match } = new MatchDriver({ mode: 'pro' });
    await app.open(`/match/${match.id}/lineups`, [match]);
    for (const id of ['b-2', 'b-1', 'a-4', 'a-3', 'a-2', 'a-1']) await app.id(`player-${id}-name`).fill(`Rider ${id}`);
    await app.tap('Start match');
    await expect(app.id('player-b-3-name')).toBeFocused();
    await expect(app.text('No. 3 needs a name')).toBeInViewport();
    for (const id of ['b-3', 'b-4']) await app.id(`player-${id}-name`).fill(`Rider ${id}`);
    await app.tap('Start match');
    await app.expectPhase('Ready');
});

test('edits to a match under way are saved, or discarded after a question', async ({ app }) => {
    const { match } = new MatchDriver().withLineups().do({ type: 'beginMatch' });
    await app.open(`/match/${match.id}/live`, [match]);
    await app.tap('More options', 'Line-ups', 'Remove Substitute 1, Los Aromos', 'Back', 'Cancel', 'Save');
    await app.tap('More options', 'Line-ups');
    await expect(app.id('player-a-5-name')).toHaveValue('Player A6');
    await expect(app.id('player-a-6-name')).toHaveCount(0);
    await app.id('player-a-1-name').fill('Ana');
    await app.tap('Back', 'Discard', 'More options', 'Line-ups');
    await expect(app.id('player-a-1-name')).toHaveValue('Player A1');
    await app.tap('Back');
    await app.expectPhase('Ready');
});

test('changing to Referee Mode in the details keeps the names and stops asking for more', async ({ app }) => {
    const { match } = new MatchDriver({ mode: 'pro' });
    await app.open(`/match/${match.id}/lineups`, [match]);
    await app.id('player-a-1-name').fill('Ana');
    await app.tap('Start match');
    await expect(app.text(/^No\. \d needs a name/)).toHaveCount(7);
    await app.tap('Match details');
    await app.id('mode-referee').click();
    await app.tap(/^(Save|Line-ups)$/);
    await expect(app.id('player-a-1-name')).toHaveValue('Ana');
    await expect(app.text(/needs a name/)).toHaveCount(0);
    await app.tap('Start match');
    await app.expectPhase('Ready');
});
