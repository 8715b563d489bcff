import { ENTERED_TYPES, type Match } from '@campana/rules';
import type { ScenePage } from '../ScenePage';
import { openMenu, tapLabels, type Scene, type SceneAction } from './scene';

const STOPPED_PHASES = ['ready', 'paused', 'interval', 'full-time', 'tie', 'extra-chukker'];
const REFEREE_PATH = '/match/referee-paused/live';
const PRO_PATH = '/match/pro-paused/live';

/** Taps the clock's button and waits for `nextLabel`, which appears once the change is saved. */
const toggleClock =
    (nextLabel: 'start' | 'pause'): SceneAction =>
    async (app) => {
        await app.getByTestId('clock-toggle').click();
        await app.getByTestId('clock-toggle').getByText(app.text.live[nextLabel]).waitFor();
    };
const startClock = toggleClock('pause');
const pauseClock = toggleClock('start');

const buildPhaseScenes = (mode: Match['mode']): Scene[] => [
    ...STOPPED_PHASES.map((phase) => ({ name: `live-${mode}-${phase}`, path: `/match/${mode}-${phase}/live` })),
    { name: `live-${mode}-running`, path: `/match/${mode}-paused/live`, setUp: startClock, tearDown: pauseClock },
    { name: `live-${mode}-grace`, path: `/match/${mode}-grace/live`, setUp: startClock, tearDown: pauseClock },
];

export const REFEREE_SCENES: readonly Scene[] = [
    ...buildPhaseScenes('referee'),
    {
        name: 'live-other-clock',
        path: REFEREE_PATH,
        setUp: async (app: ScenePage): Promise<void> => {
            await startClock(app);
            await app.navigate('/match/referee-ready/live');
            await app.tapButtons(app.text.live.start);
            await app.page.getByText(app.text.common.otherClock.title).waitFor();
        },
        tearDown: async (app: ScenePage): Promise<void> => {
            await app.navigate(REFEREE_PATH);
            await pauseClock(app);
        },
    },
    { name: 'live-menu', path: REFEREE_PATH, setUp: openMenu },
    { name: 'live-scorer', path: REFEREE_PATH, setUp: tapLabels(({ live }) => [live.scorer.change]) },
    { name: 'live-correction', path: REFEREE_PATH, setUp: tapLabels(({ common, live }) => [common.more, live.correct.title]) },
    {
        name: 'live-end-chukker',
        path: REFEREE_PATH,
        setUp: tapLabels(({ common, live }) => [common.more, live.menu.endChukker]),
    },
    {
        name: 'live-end-match',
        path: REFEREE_PATH,
        setUp: tapLabels(({ common, live }) => [common.more, live.menu.endMatch]),
    },
];

export const PRO_SCENES: readonly Scene[] = [
    ...buildPhaseScenes('pro'),
    { name: 'live-pro-open-penalty', path: '/match/pro-open-penalty/live' },
    { name: 'event', path: PRO_PATH, setUp: tapLabels(({ plays }) => [plays.event]) },
    ...ENTERED_TYPES.filter((type) => type !== 'goal').map((type): Scene => ({
        name: `event-${type.toLowerCase()}`,
        path: PRO_PATH,
        setUp: async (app: ScenePage): Promise<void> => {
            await app.tapButtons(app.text.plays.event, app.text.polo.play[type]);
            // Choosing the team would save a throw-in and close its form.
            if (type !== 'throwIn' && type !== 'note') await app.getByTestId('event-team-a').click();
        },
    })),
    { name: 'plays-empty', path: '/match/pro-ready/plays' },
    { name: 'stats-empty', path: '/match/pro-ready/stats' },
];
