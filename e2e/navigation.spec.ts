import { MatchDriver } from '../packages/rules/test/matchDriver';
import type { App } from './support/App';
import { expect, test } from './support/test';

const SETUP = { chukkerCount: 2, tournament: 'Spring Cup' };
const UPCOMING_MATCH = new MatchDriver(SETUP, 'upcoming').match;
const LIVE_MATCH = new MatchDriver(SETUP, 'live').playChukker('A').playChukker('A').match;
const FINISHED_MATCH = new MatchDriver(SETUP, 'finished').playChukker('A').playChukker('A').do({ type: 'finishMatch' }).match;

const LIVE_PATH = `/match/${LIVE_MATCH.id}/live`;
const SUMMARY_PATH = `/match/${FINISHED_MATCH.id}/summary`;

const PARENT_PATHS = {
    '/match/new': '/',
    [`/match/${UPCOMING_MATCH.id}/lineups`]: '/',
    [`/match/${UPCOMING_MATCH.id}/details`]: `/match/${UPCOMING_MATCH.id}/lineups`,
    [LIVE_PATH]: '/',
    [`/match/${LIVE_MATCH.id}/lineups`]: LIVE_PATH,
    [`/match/${LIVE_MATCH.id}/plays`]: LIVE_PATH,
    [SUMMARY_PATH]: '/',
    [`/match/${FINISHED_MATCH.id}/stats`]: SUMMARY_PATH,
    [`/match/${FINISHED_MATCH.id}/record`]: SUMMARY_PATH,
    '/team?name=losaromos': '/teams',
    '/tournament?name=springcup': '/tournaments',
    '/guide': '/settings',
};

const BROKEN_LINKS = [
    { path: '/match/deleted/live', message: 'Match not found', parentPath: '/' },
    { path: '/team?name=deleted', message: 'Team not found', parentPath: '/teams' },
    { path: '/tournament?name=deleted', message: 'Tournament not found', parentPath: '/tournaments' },
    { path: '/no-such-route', message: 'Nothing here', parentPath: '/' },
];

async function expectPath(app: App, expectedPath: string) {
    // The router updates the URL from a timer.
    await app.run(1);
    await expect(app.page).toHaveURL(expectedPath);
    await expect(app.page.getByRole('heading', { level: 1 })).toBeVisible();
}

for (const [path, parentPath] of Object.entries(PARENT_PATHS)) {
    test(`without history, Back leads from ${path} to ${parentPath}`, async ({ app }) => {
        await app.open(path, [UPCOMING_MATCH, LIVE_MATCH, FINISHED_MATCH]);
        await expect(app.page.getByLabel('Loading')).toHaveCount(0);
        await app.tap('Back');
        await expectPath(app, parentPath);
    });
}

for (const { path, message, parentPath } of BROKEN_LINKS) {
    test(`${path} shows "${message}", and Back leads to ${parentPath}`, async ({ app }) => {
        await app.open(path);
        await expect(app.text(message)).toBeVisible();
        await app.tap('Back');
        await expectPath(app, parentPath);
    });
}
