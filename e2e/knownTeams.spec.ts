import { MatchDriver, shortMatch } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

const teams = { A: { name: 'El Ñandú', colorHex: '#1B7F4B' }, B: { name: 'Oakmere', colorHex: '#FFFFFF' } };
const occasion = { date: '2026-12-20', tournament: 'Spring Cup', venue: 'Field 2', officials: ['Helena Voss'] };
const earlierMatch = new MatchDriver({ ...occasion, teams, mode: 'pro', chukkerCount: 1 }, 'earlier')
    .withLineups()
    .playChukker('A')
    .do({ type: 'finishMatch' }).match;

test('a PRO match between two known teams starts in seven taps, with no typing', async ({ app }) => {
    await app.open('/', [earlierMatch]);
    await app.tap('New match', 'PRO', 'Use Oakmere for Team A', 'Use El Ñandú for Team B', 'Line-ups', 'Start match', 'Start');
    await app.expectPhase('Running');
});

test('selecting a known team brings its colour and last line-up', async ({ app }) => {
    await app.open('/match/new', [earlierMatch]);
    await app.id('team-b-name').fill(' NANDU');
    await app.tap('Use El Ñandú for Team B');
    await expect(app.button('Team B colour: Green')).toBeVisible();
    await app.tap('Line-ups');
    await expect(app.id('player-b-3-name')).toHaveValue('Player A3');
    await expect(app.id('player-b-3-handicap')).toHaveValue('6');
    await expect(app.id('player-a-1-name')).toHaveValue('');
});

test('a team selected in Match details replaces the line-up during set-up', async ({ app }) => {
    await app.open('/match/new', [earlierMatch]);
    await app.tap('Use El Ñandú for Team A', 'Line-ups', 'Match details');
    await app.id('team-a-name').fill('oak');
    await app.tap('Use Oakmere for Team A', 'Save');
    await expect(app.id('player-a-1-name')).toHaveValue('Player B1');
});

test('the tournament, venue and officials are suggested', async ({ app }) => {
    await app.open('/match/new', [earlierMatch]);
    await app.tap('Use Spring Cup for Tournament', 'Use Field 2 for Venue', 'Use Helena Voss for Umpire 1');
    await expect(app.page.getByRole('textbox', { name: 'Tournament' })).toHaveValue('Spring Cup');
    await expect(app.page.getByRole('textbox', { name: 'Venue' })).toHaveValue('Field 2');
    await expect(app.id('official-1')).toHaveValue('Helena Voss');
});

test('a suggested player brings their handicap', async ({ app }) => {
    await app.open('/match/new', [earlierMatch]);
    await app.tap('Line-ups');
    await app.id('player-a-1-name').fill('b4');
    await app.tap('Use Player B4 for No. 1');
    await expect(app.id('player-a-1-handicap')).toHaveValue('6');
});

test('Rematch repeats the set-up and line-ups on today’s date', async ({ app }) => {
    await app.open('/', [earlierMatch]);
    await app.tap(/^Options for/, 'Rematch', 'Line-ups', 'Start match');
    await app.expectPhase('Ready');
    await app.tap('Back');
    await expect(app.button('El Ñandú 0, Oakmere 0, Ready · C1, Spring Cup, 7 Jan, PRO')).toBeVisible();
});

for (const searchText of ['nandu', 'SPRING  cup', 'field 2']) {
    test(`searching for "${searchText}" leaves only its match`, async ({ app }) => {
        await app.open('/', [earlierMatch, shortMatch().match]);
        await app.tap('Search');
        await app.id('match-search').fill(searchText);
        await expect(app.id('match-row')).toHaveText([/El Ñandú/]);
    });
}

test('closing a search without results shows every match again', async ({ app }) => {
    await app.open('/', [earlierMatch, shortMatch().match]);
    await app.tap('Search');
    await app.id('match-search').fill('%');
    await expect(app.text('No match found')).toBeVisible();
    await app.tap('Close search');
    await expect(app.id('match-row')).toHaveCount(2);
});

test('after a restart, a paused match is one tap away from any tab', async ({ app }) => {
    await app.open('/settings', [shortMatch().startChukker().do({ type: 'pause' }).match]);
    await app.id('clock-pill').click();
    await app.expectPhase('Paused');
});

test('with the last-chukker rule set to Always, an untied last chukker has grace', async ({ app }) => {
    await app.open('/match/new');
    await app.id('chukker-count').fill('1');
    await app.tap('Always', 'Line-ups', 'Start match', 'Start');
    await app.goals('A');
    await app.skip(425);
    await app.expectPhase('Grace');
});
