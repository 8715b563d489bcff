import { MatchDriver } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

test('everything typed into New match is there again in Match details', async ({ app, page }) => {
    await app.open('/match/new');
    await app.id('team-a-name').fill('  Los   Aromos ');
    await app.tap(/^Team A colour/, 'Green', /^Team B colour/);
    await page.getByLabel('Other colour (hex)').fill(' f0a ');
    await app.tap('Use');
    await app.id('chukker-length').fill('7,5');
    await page.getByLabel('Venue').fill('Field 2');
    await app.tap(/^Date/);
    await page.locator('input[type=date]').fill('2027-03-01');
    await app.tap('Done', 'Line-ups');
    await expect(page).toHaveURL(/lineups$/);

    await app.open(page.url().replace(/lineups$/, 'details'));
    await expect(app.id('team-a-name')).toHaveValue('Los Aromos');
    await expect(app.id('team-b-name')).toHaveValue('Team B');
    await expect(app.id('chukker-length')).toHaveValue('7:30');
    await expect(page.getByLabel('Venue')).toHaveValue('Field 2');
    for (const name of ['Team A colour: Green', 'Team B colour: #FF00AA', 'Date: 1 March 2027'])
        await expect(app.button(name)).toBeVisible();
});

test('Return moves to the next field, and the first error is brought into view', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open('/match/new');
    await app.id('team-a-name').fill('x'.repeat(61));
    await page.keyboard.press('Enter');
    await app.run(0.1);
    await expect(app.id('team-b-name')).toBeFocused();
    await app.id('official-3').fill('y'.repeat(62));
    await app.tap('Line-ups');
    await expect(app.text('At most 60 characters. This has 61.')).toBeInViewport();
});

test('leaving with typed text asks first', async ({ app }) => {
    await app.open();
    await app.tap('New match');
    await app.id('team-a-name').fill('Oakmere');
    await app.tap('Back', 'Cancel');
    await expect(app.id('team-a-name')).toHaveValue('Oakmere');
    await app.tap('Back', 'Discard');
    await expect(app.text('No matches yet')).toBeVisible();
});

test('a Referee match becomes PRO by way of its line-ups', async ({ app, page }) => {
    const { match } = new MatchDriver().do({ type: 'beginMatch' });
    await app.open(`/match/${match.id}/details`, [match]);
    await app.id('mode-pro').click();
    await expect(app.text(/Los Aromos has no name at No. 1/)).toBeVisible();
    await app.tap('Complete the line-ups');
    for (const side of 'ab') for (const position of '1234') await app.id(`player-${side}-${position}-name`).fill(side + position);
    await app.tap('Save');
    await expect(app.id('mode-pro')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.button('Complete the line-ups')).toBeHidden();
    await app.tap('Save');
    await expect(page).toHaveURL(/live$/);
});
