import type { ScenePage } from '../ScenePage';
import { openMenu, tapLabels, type Scene, type SceneAction } from './scene';

const PLAYS_PATH = '/match/sample-2/plays';
const SUMMARY_PATH = '/match/sample-2/summary';

const openPlay =
    (type: 'goal' | 'bellFinal'): SceneAction =>
    (app) =>
        app.getByTestId('play-row').filter({ hasText: app.text.polo.play[type] }).first().click();

export const MATCH_SCENES: readonly Scene[] = [
    { name: 'plays', path: PLAYS_PATH },
    { name: 'plays-edit', path: '/match/sample-4/plays', setUp: openPlay('goal') },
    { name: 'plays-bell', path: '/match/sample-4/plays', setUp: openPlay('bellFinal') },
    {
        name: 'plays-add-foul',
        path: PLAYS_PATH,
        setUp: async (app: ScenePage): Promise<void> => {
            await app.tapButtons(app.text.plays.add, app.text.polo.play.foul);
            await app.getByTestId('event-team-a').click();
            await app.getByTestId('penalty-p3').click();
        },
    },
    {
        name: 'plays-add-invalid',
        path: PLAYS_PATH,
        setUp: tapLabels(({ common, plays, polo }) => [plays.add, polo.play.goal, common.save]),
    },
    { name: 'stats', path: '/match/sample-2/stats' },
    { name: 'stats-players', path: '/match/sample-2/stats', setUp: tapLabels(({ stats }) => [stats.views.players]) },
    { name: 'summary', path: SUMMARY_PATH },
    { name: 'summary-golden-goal', path: '/match/sample-3/summary' },
    { name: 'summary-handicap', path: '/match/sample-4/summary' },
    { name: 'summary-menu', path: SUMMARY_PATH, setUp: openMenu },
    { name: 'summary-award', path: SUMMARY_PATH, setUp: tapLabels(({ record }) => [`${record.playerOfMatch}, %{player}`]) },
    {
        name: 'summary-reopen',
        path: SUMMARY_PATH,
        setUp: tapLabels(({ common, summary }) => [common.more, summary.reopen.label]),
    },
    { name: 'record', path: '/match/sample-4/record' },
];

export const LONG_NAME_SCENES: readonly Scene[] = [
    // Also shows the row of the unreadable match.
    { name: 'long-matches', path: '/' },
    { name: 'long-live', path: '/match/long-live/live' },
    { name: 'long-event', path: '/match/long-live/live', setUp: tapLabels(({ plays, polo }) => [plays.event, polo.play.throwIn]) },
    ...['lineups', 'plays', 'stats', 'summary'].map((page) => ({ name: `long-${page}`, path: `/match/long-finished/${page}` })),
    { name: 'long-teams', path: '/teams' },
    ...['team', 'tournament'].map((kind): Scene => ({
        name: `long-${kind}`,
        path: `/${kind}s`,
        setUp: (app) => app.getByTestId(`${kind}-row`).filter({ hasText: 'Trinidad' }).first().click(),
    })),
];
