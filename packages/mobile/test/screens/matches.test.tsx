import type { MatchSetup } from '@campana/rules';
import { MatchDriver } from '@campana/rules/test/matchDriver';
import { screen } from 'expo-router/testing-library';
import { MatchLibrary } from '../../src/state/MatchLibrary';
import { MatchPager, PAGE_SIZE } from '../../src/state/MatchPager';
import { fonts } from '../../src/styles/typography';
import { MemoryStore } from '../support/memoryStore';
import { button, renderApp, tap, wait } from '../support/renderApp';

const play = (name: string, setup: Partial<MatchSetup> = {}) => new MatchDriver({ chukkerCount: 1, ...setup }, name);
const finished = (name: string, goals: string) => play(name).playChukker(goals).do({ type: 'finishMatch' });
const row = () => screen.getByTestId('match-row');

test('with no matches, one button leads to a new one', async () => {
    await renderApp();
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
    await tap('New match');
    expect(screen).toHavePathname('/match/new');
});

test.each([
    ['Setting up', play('m')],
    ['Ready · C1 · 7:00', play('m').do({ type: 'beginMatch' })],
    ['Paused · C1 · 3:42', play('m').startChukker().wait(198).do({ type: 'pause' })],
    ['Interval · after C1', play('m', { chukkerCount: 2 }).playChukker()],
    ['Full time', play('m').playChukker('A')],
    ['Finished', finished('m', 'A')],
    ['Finished · draw', finished('m', 'AB')],
    ['Finished · golden goal', play('m').playChukker().playChukker('B')],
    ['Abandoned', play('m').startChukker().wait(5).do({ type: 'endMatchEarly', isAbandoned: true })],
])('a badge reads %s', async (badge, { match }) => {
    await renderApp('/', { matches: [match] });
    expect(screen.getByText(badge)).toBeOnTheScreen();
});

test('a card counts a half-goal start, and has only the winner in bold', async () => {
    const { match } = play('m', { format: 'handicap', tournament: 'Spring Cup', date: '2026-12-27' })
        .do({ type: 'setHandicapStart', start: { A: 0.5, B: 0 } })
        .playChukker('ABB')
        .do({ type: 'finishMatch' });
    await renderApp('/', { matches: [match] });
    expect(button('Los Aromos 1½, Tres Lagunas 2, Finished, Spring Cup, 27 Dec 2026, Referee')).toHaveTextContent(
        /Los Aromos1½Tres Lagunas2/
    );
    expect(screen.getByText('Tres Lagunas')).toHaveStyle({ fontFamily: fonts.strong });
    expect(screen.getByText('Los Aromos')).toHaveStyle({ fontFamily: fonts.regular });
});

test('the list ticks while on top, rests under Live, and catches up on return', async () => {
    const { store } = await renderApp('/', { matches: [play('m').startChukker().match] });
    await wait(3);
    expect(row()).toHaveTextContent(/Live · C1 · 6:57/);

    const list = jest.spyOn(store, 'list');
    await tap(/^Los Aromos 0/, /^Goal A/);
    await wait(5);
    expect(list).not.toHaveBeenCalled();
    expect(screen.getByTestId('match-row', { includeHiddenElements: true })).toHaveTextContent(/6:57.*Los Aromos0/);

    await tap('Back');
    expect(row()).toHaveTextContent(/6:52.*Los Aromos1/);
    expect(list).toHaveBeenCalledTimes(1);
});

test('pages are read when asked for, once each, and stay loaded after a change', async () => {
    const library = new MatchLibrary(new MemoryStore());
    for (let index = 0; index < 3 * PAGE_SIZE; index += 1) await library.add(play(`m${index}`).match);
    const list = jest.spyOn(library.store, 'list');
    const pager = new MatchPager(library);
    const ids = () => pager.state.get().pages.flatMap(({ matches }) => matches.map(({ id }) => id));

    await pager.update();
    expect(ids()).toHaveLength(PAGE_SIZE);
    await Promise.all([pager.loadMore(), pager.loadMore(), pager.update()]);
    expect(list).toHaveBeenCalledTimes(2);

    const [first, ...rest] = ids();
    await library.delete(first);
    await pager.update();
    expect(ids()).toEqual([...rest, expect.any(String)]);
    expect(new Set(ids()).size).toBe(2 * PAGE_SIZE);
});

test('a match outlives a cancelled delete and a failed one', async () => {
    const { match } = finished('m', 'A');
    const { store } = await renderApp('/', { matches: [match] });
    await tap(/^Options for/, 'Delete match', 'Cancel');
    store.failWrites = true;
    await tap(/^Options for/, 'Delete match', 'Delete');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not delete/);
    expect(row()).toBeOnTheScreen();

    store.failWrites = false;
    await tap(/^Options for/, 'Delete match', 'Delete');
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
    expect(await store.load(match.id)).toBeNull();
});

test('a list that cannot be read says so, and can be tried again', async () => {
    const store = new MemoryStore();
    const read = store.list.bind(store);
    const list = jest
        .spyOn(store, 'list')
        .mockImplementation((query) => (query.isClockRunning ? read(query) : Promise.reject(new Error('disk I/O error'))));
    await renderApp('/', { store, matches: [play('m').match] });
    expect(screen.getByText('Could not read your matches')).toBeOnTheScreen();
    list.mockRestore();
    await tap('Retry');
    expect(row()).toBeOnTheScreen();
});

test('a match that cannot be read has a row of its own, and can be deleted', async () => {
    const [sound, damaged] = [play('sound').match, play('damaged').match];
    const store = new MemoryStore();
    const read = store.list.bind(store);
    store.list = async (query) => {
        const page = await read(query);
        const matches = page.matches.filter(({ id }) => id !== damaged.id);
        return { ...page, matches, unreadableIds: matches.length < page.matches.length ? [damaged.id] : [] };
    };
    await renderApp('/', { store, matches: [sound, damaged] });
    expect(screen.getByText('Could not read this match')).toBeOnTheScreen();
    await tap('Delete match', 'Delete');
    expect(screen.queryByText('Could not read this match')).toBeNull();
    expect(await store.load(damaged.id)).toBeNull();
    expect(row()).toBeOnTheScreen();
});
