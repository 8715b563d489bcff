import { playResult, SEASON_MATCHES } from '@campana/rules/test/seasonMatches';
import { fireEvent, screen } from 'expo-router/testing-library';
import { MemoryStore } from '../support/memoryStore';
import { button, renderApp, tap, wait } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };
const TEAM_URL = '/team?name=losaromos';
const TOURNAMENT_URL = '/tournament?name=summercup';

const openSeason = (url: string, store?: MemoryStore) => renderApp(url, { matches: SEASON_MATCHES, store });
const getLabels = (testId: string) =>
    screen.getAllByTestId(testId).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const playWins = (count: number) =>
    Array.from({ length: count }, (_, index) =>
        playResult({ id: `win${index}`, names: { A: 'Los Aromos', B: 'Oakmere' }, chukkers: ['A', ''] })
    );

async function fireLayout(testId: string, height: number) {
    fireEvent(screen.getByTestId(testId, HIDDEN), 'layout', { nativeEvent: { layout: { height } } });
    await wait();
}

test.each(['teams', 'tournaments'])('an empty %s tab offers a new match', async (tab) => {
    await renderApp(`/${tab}`);
    expect(screen.getByText(`No ${tab} yet`)).toBeOnTheScreen();
    expect(button('New match')).toBeOnTheScreen();
});

test("a team's row opens its all-time totals", async () => {
    await openSeason('/teams');
    await tap('Los Aromos, 3 matches played');
    for (const label of ['Played: 3', 'Won: 2', 'Drawn: 0', 'Lost: 1', 'Goals for: 7', 'Goals against: 5½', 'Difference: +1½']) {
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
});

test("a year limits a team's page to its matches", async () => {
    await openSeason(TEAM_URL);
    await tap('2026');
    expect(screen.getByTestId('team-played')).toHaveTextContent('1');
    expect(getLabels('result-row')).toEqual(['Lost, LOS ÁROMOS 2, Tres Lagunas 3, 29 Dec 2026 · Golden goal · Summer Cup']);
});

test('PRO figures state how many matches they cover', async () => {
    await openSeason(TEAM_URL);
    expect(screen.getByText('From 1 PRO match, of 3 played.')).toBeOnTheScreen();
    expect(screen.getByTestId('team-stat-penalties-a')).toHaveTextContent('1/2 · 50%');
});

test("tapping a bar shows that chukker's totals", async () => {
    await openSeason(TEAM_URL);
    await tap(/^Chukker 1/);
    expect(screen.getByText('Chukker 1: 4 for, 2 against, in 3 matches')).toBeOnTheScreen();
});

test('a team without a finished match has an empty state', async () => {
    await openSeason('/team?name=elombu');
    expect(screen.getByText('El Ombú')).toBeOnTheScreen();
    expect(screen.getByText('No finished matches yet')).toBeOnTheScreen();
});

test('results render a page at a time', async () => {
    await renderApp(TEAM_URL, { matches: playWins(12) });
    expect(screen.getAllByTestId('result-row')).toHaveLength(10);
    await tap('More results');
    expect(screen.getAllByTestId('result-row')).toHaveLength(12);
});

test.each([TEAM_URL, TOURNAMENT_URL])('%s reports unreadable matches', async (url) => {
    const store = new MemoryStore();
    const listMatches = store.list.bind(store);
    store.list = async (query) => {
        const page = await listMatches(query);
        return { ...page, unreadableIds: page.next ? [] : ['corrupt'] };
    };
    await openSeason(url, store);
    expect(screen.getByText('1 match could not be read, and is missing from these figures.')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
    const { store } = await openSeason('/teams');
    jest.spyOn(store, 'list').mockRejectedValueOnce(new Error('Disk I/O error'));
    await tap(/^Los Aromos/, 'Retry');
    expect(screen.getByTestId('team-played')).toHaveTextContent('3');
});

test('a tournament opens on its latest edition, across New Year', async () => {
    await openSeason(TOURNAMENT_URL);
    expect(button('2026–27')).toBeSelected();
    expect(getLabels('standing-row')).toEqual([
        '1. Tres Lagunas. Played: 2. Won: 1. Drawn: 1. Lost: 0. Goals for: 5. Goals against: 4. Difference: +1',
        '2. Los Aromos. Played: 2. Won: 1. Drawn: 0. Lost: 1. Goals for: 5. Goals against: 4½. Difference: +½',
        '3. Oakmere. Played: 2. Won: 0. Drawn: 1. Lost: 1. Goals for: 3½. Goals against: 5. Difference: −1½',
    ]);
});

test('"All time" covers every edition', async () => {
    await openSeason(TOURNAMENT_URL);
    await tap('All time');
    expect(getLabels('scorer-row')[0]).toBe('1. Los Aromos 1. Los Aromos. Played: 3. Goals: 6');
});

test('the table omits an unnamed team and says so', async () => {
    await renderApp(TOURNAMENT_URL, {
        matches: [playResult({ id: 'm', names: { A: 'Oakmere', B: 'Equipo B' }, chukkers: ['B', ''] })],
    });
    expect(getLabels('standing-row')).toEqual([expect.stringContaining('Oakmere')]);
    expect(screen.getByText(/Teams left unnamed are not in the table/)).toBeOnTheScreen();
});

test('a picture that is too tall is shared with fewer results', async () => {
    const { sharing } = await renderApp(TOURNAMENT_URL, { matches: playWins(32) });
    await tap('Share image');
    await fireLayout('picture-page', 4600);
    expect(screen.getByText('And 2 more, left out to fit one picture.', HIDDEN)).toBeTruthy();
    await fireLayout('picture-page', 2000);
    await fireLayout('picture-frame', 1800);
    expect(sharing.shared).toMatchObject([{ kind: 'png', name: 'Summer-Cup_2027' }]);
});
