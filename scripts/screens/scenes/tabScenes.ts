import type { ScenePage } from '../ScenePage';
import { buildBackupText } from '../sceneBackup';
import { openMenu, tapLabels, type Scene } from './scene';

async function pickBackupFile(app: ScenePage, content: string): Promise<void> {
    const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButtons(app.text.backup.restore.label)]);
    await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

export const TAB_SCENES: readonly Scene[] = [
    { name: 'matches', path: '/' },
    { name: 'matches-options', path: '/', setUp: tapLabels(({ matches }) => [matches.options]) },
    {
        name: 'matches-delete',
        path: '/',
        setUp: async (app: ScenePage): Promise<void> => {
            await app.tapButtons(app.text.matches.options);
            await app.page.getByRole('dialog').getByRole('button', { name: app.text.matches.delete.action }).click();
        },
    },
    {
        name: 'matches-search-empty',
        path: '/',
        setUp: async (app: ScenePage): Promise<void> => {
            await app.tapButtons(app.text.matches.search.open);
            await app.getByTestId('match-search').fill('Palermo');
            await app.page.getByText(app.text.matches.search.empty).waitFor();
        },
    },
    { name: 'teams', path: '/teams' },
    { name: 'team', path: '/team?name=treslagunas' },
    { name: 'tournaments', path: '/tournaments' },
    { name: 'tournament', path: '/tournament?name=springcup' },
    { name: 'tournament-menu', path: '/tournament?name=springcup', setUp: openMenu },
    { name: 'settings', path: '/settings' },
    { name: 'guide', path: '/guide' },
    {
        name: 'restore-review',
        path: '/settings',
        setUp: async (app: ScenePage): Promise<void> => {
            await pickBackupFile(app, buildBackupText());
            await app.page.getByText(app.text.backup.review.chooseVersion).waitFor();
        },
    },
    {
        name: 'restore-invalid',
        path: '/settings',
        setUp: async (app: ScenePage): Promise<void> => {
            await pickBackupFile(app, '{}');
            await app.page.getByText(app.text.backup.errors.foreign).scrollIntoViewIfNeeded();
        },
    },
];

export const EMPTY_SCENES: readonly Scene[] = [
    { name: 'matches-empty', path: '/' },
    { name: 'teams-empty', path: '/teams' },
    { name: 'tournaments-empty', path: '/tournaments' },
    { name: 'not-found', path: '/no-such-route' },
    { name: 'deleted-match', path: '/match/deleted/summary' },
    { name: 'deleted-team', path: '/team?name=deleted' },
    { name: 'deleted-tournament', path: '/tournament?name=deleted' },
];

export const UNREADABLE_SCENES: readonly Scene[] = [
    { name: 'unreadable-match', path: '/match/unreadable/live' },
    { name: 'unreadable-team', path: '/team?name=losaromos' },
    {
        name: 'unreadable-database',
        path: '/',
        setUp: async (app: ScenePage): Promise<void> => {
            // Seeding an invalid match makes `openStore` reject.
            await app.page.evaluate('window.matchesToSeed = [{ id: "invalid" }]');
            await app.navigate('/');
        },
        tearDown: (app) => app.page.evaluate('delete window.matchesToSeed'),
    },
];
