import type { ScenePage } from '../ScenePage';
import { tapLabels, tapTestId, type Scene } from './scene';

const discardChanges = tapLabels(({ common, setup }) => [common.back, setup.unsaved.discard]);

export const SETUP_SCENES: readonly Scene[] = [
    { name: 'new-match', path: '/match/new' },
    { name: 'new-match-color', path: '/match/new', setUp: tapLabels(({ setup }) => [`${setup.color.title}%{color}`]) },
    {
        name: 'new-match-invalid',
        path: '/match/new',
        setUp: async (app: ScenePage): Promise<void> => {
            await app.getByTestId('chukker-count').fill('99');
            await app.tapButtons(app.text.common.screens.lineups);
        },
        tearDown: discardChanges,
    },
    {
        name: 'new-match-discard',
        path: '/match/new',
        setUp: async (app: ScenePage): Promise<void> => {
            await app.getByTestId('chukker-count').fill('5');
            await app.tapButtons(app.text.common.back);
        },
        tearDown: tapLabels(({ setup }) => [setup.unsaved.discard]),
    },
    { name: 'details', path: '/match/sample-2/details' },
    { name: 'lineups', path: '/match/sample-8/lineups' },
    { name: 'lineups-handicap', path: '/match/sample-8/lineups', setUp: tapLabels(({ lineups }) => [lineups.chooseHandicap]) },
    { name: 'lineups-start', path: '/match/sample-4/lineups', setUp: tapTestId('handicap-start') },
];
