import type { Match } from '@campana/rules';
import { MatchDriver, proMatchUnderWay, shortMatch } from '@campana/rules/test/matchDriver';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, tap, wait } from '../support/renderApp';

const field = (id: string) => screen.getByTestId(`player-${id}`);

async function type(texts: Record<string, string>) {
    for (const [id, text] of Object.entries(texts)) {
        fireEvent.changeText(field(id), text);
        await wait();
    }
}

async function openLineups(match: Match = new MatchDriver().match) {
    const { store } = await renderApp(`/match/${match.id}/lineups`, { matches: [match] });
    return { store, stored: async () => (await store.load(match.id))! };
}

test('a referee can start with blank line-ups', async () => {
    const { stored } = await openLineups();
    expect(screen.getByText(/optional in Referee Mode/)).toBeOnTheScreen();
    await tap('Add substitute, Los Aromos', 'Start match');
    expect(screen.getByTestId('clock')).toHaveTextContent('7:00');
    expect((await stored()).teams.A.players).toEqual([]);
});

test('set-up is saved as it is typed, and a blank handicap is unknown', async () => {
    const { stored } = await openLineups();
    await type({ 'a-1-name': ' Ana  Paz ', 'a-1-handicap': '+7', 'a-2-name': 'Bea', 'a-4-name': 'Cruz' });
    await tap('Choose handicap, No. 2, Los Aromos', '−2');
    expect(screen.getByTestId('handicap-total-a')).toHaveTextContent('5');
    expect((await stored()).teams.A.players).toMatchObject([
        { name: 'Ana Paz', handicap: 7, position: 1 },
        { name: 'Bea', handicap: -2, position: 2 },
        { name: 'Cruz', handicap: null, position: 4 },
    ]);
});

test('mistakes show beside their row, hold the start back, and go once mended', async () => {
    const { stored } = await openLineups();
    for (const text of ['11', '-3', '1,5', 'six']) {
        await type({ 'a-1-handicap': text });
        expect(screen.getByRole('alert')).toHaveTextContent(/whole number from −2 to 10/);
        await type({ 'a-1-handicap': '0' });
        expect(screen.getByRole('alert')).toHaveTextContent(/Add a name/);
    }
    await tap('Start match');
    expect((await stored()).status).toBe('setup');
    await type({ 'a-1-name': 'x'.repeat(61) });
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 60/);
    await type({ 'a-3-name': 'Tomás Ibarra', 'b-1-name': 'Tomás Ibarra', 'a-1-name': 'tomas  IBARRA' });
    expect(screen.getByRole('alert')).toHaveTextContent(/\(h\)/);
    await type({ 'a-1-name': 'Tomás Ibarra (h)' });
    expect(screen.queryByRole('alert')).toBeNull();
});

test('PRO says which positions have no name', async () => {
    const { stored } = await openLineups(new MatchDriver({ mode: 'pro' }).match);
    await type({ 'a-1-name': 'Ana', 'b-1-name': 'Bea' });
    expect(screen.queryByRole('alert')).toBeNull();
    await tap('Start match');
    expect(screen.getAllByText(/^No\. [234] needs a name/)).toHaveLength(6);
    expect((await stored()).status).toBe('setup');
});

test('a ninth substitute is refused', async () => {
    await openLineups(new MatchDriver().withLineups().match);
    await tap(...Array(7).fill('Add substitute, Los Aromos'));
    expect(screen.getAllByTestId(/^player-a-\d+-name$/)).toHaveLength(12);
    expect(screen.getByText(/at most 8 substitutes/)).toBeOnTheScreen();
});

test('typing in one row leaves the others undrawn', async () => {
    await openLineups();
    const others = () => ['a-2-name', 'b-1-name'].map((id) => field(id).props.onSubmitEditing);
    const before = others();
    await type({ 'a-1-name': 'Ana', 'a-1-handicap': '44' });
    await type({ 'a-1-handicap': '4' });
    expect(others()).toEqual(before);
});

test('a failed write keeps the form, and a renamed player keeps their id', async () => {
    const driver = proMatchUnderWay().goal('A', 'A1');
    const { store, stored } = await openLineups(driver.match);
    await type({ 'a-1-name': 'Ana' });
    expect((await stored()).teams.A.players[0].name).toBe('Player A1');
    store.failWrites = true;
    await tap('Save');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(field('a-1-name')).toHaveDisplayValue('Ana');
    store.failWrites = false;
    await tap('Save');
    expect((await stored()).teams.A.players[0]).toMatchObject({ id: driver.playerId('A1'), name: 'Ana' });
    expect(screen.getByTestId('score-a')).toHaveTextContent('1');
});

test('a player whom a play names cannot be removed', async () => {
    const { match } = shortMatch().withLineups().startChukker().goal('A', 'A1').goal('B', 'B5');
    const { stored } = await openLineups(match);
    await tap('Remove Substitute 1, Tres Lagunas');
    expect(field('b-5-name')).toHaveDisplayValue('Player B5');
    await type({ 'a-1-name': '', 'a-1-handicap': '' });
    await tap('Save');
    expect(screen.getAllByText(/not in that team/)).toHaveLength(2);
    expect((await stored()).teams).toEqual(match.teams);
});

test('leaving set-up asks first if what was typed could not be saved', async () => {
    const { store } = await openLineups();
    store.failWrites = true;
    await type({ 'a-1-name': 'Ana' });
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    await tap('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the handicap start', () => {
    const createHandicapMatch = () => new MatchDriver({ format: 'handicap' });
    const handicaps = { A: [1, 1, 7, 7], B: [1, 7, 9, 4] };

    async function typeStart(text: string) {
        await tap('Handicap start', 'Tres Lagunas');
        fireEvent.changeText(screen.getByTestId('handicap-start-goals'), text);
        await wait();
    }

    test('follows the handicaps as they are typed', async () => {
        await openLineups(createHandicapMatch().withLineups(handicaps).match);
        await type({ 'a-1-handicap': '5' });
        expect(screen.getByText('Los Aromos starts with 1 goal')).toBeOnTheScreen();
    });

    test.each(['1,5', '1.5', ' 1½ '])('can be typed as "%s" without line-ups', async (text) => {
        const { stored } = await openLineups(createHandicapMatch().match);
        await typeStart(text);
        await tap('Save');
        expect((await stored()).handicapStart).toEqual({ A: 0, B: 1.5 });
    });

    test('refuses a fraction other than a half', async () => {
        await openLineups(createHandicapMatch().match);
        await typeStart('1.3');
        expect(screen.getByText(/whole or half/)).toBeOnTheScreen();
    });

    test('returns to the computed value after it was overwritten', async () => {
        const driver = createHandicapMatch().withLineups(handicaps);
        const { stored } = await openLineups(driver.do({ type: 'setHandicapStart', start: { A: 0, B: 2 } }).match);
        await tap('Handicap start', /^Use the line-ups/);
        expect((await stored()).handicapStart).toEqual({ A: 5, B: 0 });
    });

    test('is requested on Live while it is missing', async () => {
        await openLineups(createHandicapMatch().match);
        await tap('Start match', 'Set start', 'Increase: Goals', 'Save');
        expect(screen.getByTestId('score-a')).toHaveTextContent('½');
    });
});
