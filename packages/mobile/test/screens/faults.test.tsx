import { shiftDeviceTime } from '@campana/rules';
import { proMatchUnderWay, shortMatch, THROW_IN_AT, type MatchDriver } from '@campana/rules/test/matchDriver';
import { fireEvent, screen } from 'expo-router/testing-library';
import * as liveHeader from '../../src/components/live/LiveHeader';
import * as kindGrid from '../../src/components/plays/form/KindGrid';
import * as soundCard from '../../src/components/settings/SoundCard';
import { NewerDatabaseError } from '../../src/db/store';
import { playProMatch } from '../support/proMatch';
import { button, renderApp, tap, wait } from '../support/renderApp';

/** Seeds the match with its clock at the driver's reading. */
const openMatch = ({ match, now }: Pick<MatchDriver, 'match' | 'now'>, page = 'live') =>
    renderApp(`/match/${match.id}/${page}`, { matches: [shiftDeviceTime(match, THROW_IN_AT - now)] });

const startMatch = () => shortMatch().startChukker().wait(5);
const openSettings = () => renderApp('/settings');
const querySaveErrors = () => screen.queryAllByText(/Could not save/);

async function pressElement(element) {
    fireEvent.press(element);
    await wait();
}

const openFirstPlay = () => pressElement(screen.getAllByTestId('play-row')[0]);

async function readStore(store) {
    const { matches } = await store.list({ plays: 'all', limit: 1 });
    return { match: matches[0], settings: await store.loadSettings() };
}

describe('a failed write', () => {
    const tapRetry = () => tap('Retry');

    // Without `retry`, repeating `write` must succeed, which shows that the form kept its values.
    test.each([
        {
            name: 'start',
            open: () => openMatch(shortMatch().do({ type: 'beginMatch' })),
            write: () => tap('Start'),
            retry: tapRetry,
            expected: { match: { chukkers: [{ phase: 'running' }] } },
        },
        {
            name: 'pause',
            open: () => openMatch(startMatch()),
            write: () => tap('Pause'),
            retry: tapRetry,
            expected: { match: { chukkers: [{ phase: 'paused' }] } },
        },
        {
            name: 'undo',
            open: () => openMatch(startMatch().goal('A')),
            write: () => tap(/^Undo/),
            retry: tapRetry,
            expected: { match: { plays: [] } },
        },
        {
            name: 'redo',
            open: () => openMatch(startMatch().goal('A')),
            prepare: () => tap(/^Undo/),
            write: () => tap('Redo'),
            retry: tapRetry,
            expected: { match: { plays: [{ type: 'goal' }] } },
        },
        {
            name: 'finish',
            open: () => openMatch(shortMatch().playChukker('A').playChukker().wait(10)),
            write: () => tap('Finish match'),
            retry: tapRetry,
            expected: { match: { status: 'finished' } },
        },
        {
            name: 'scorer',
            open: () => openMatch(proMatchUnderWay()),
            prepare: () => tap(/^Goal A/),
            write: () => tap('3 Player A3'),
            expected: { match: { plays: [{ playerId: 'm-A3' }] } },
        },
        {
            name: 'penalty outcome',
            open: () => openMatch(proMatchUnderWay().log({ type: 'foul', side: 'A', penalty: 'p2', outcome: 'open' })),
            write: () => tap('Scored'),
            retry: tapRetry,
            expected: { match: { plays: [{ outcome: 'scored' }, { type: 'goal' }] } },
        },
        {
            name: 'handicap start',
            open: () => openMatch(shortMatch({ format: 'handicap' }).do({ type: 'beginMatch' })),
            prepare: () => tap('Set start', 'Increase: Goals'),
            write: () => tap('Save'),
            expected: { match: { handicapStart: { A: 0.5, B: 0 } } },
        },
        {
            name: 'details',
            open: () => openMatch(startMatch(), 'details'),
            prepare: () => tap('On handicap'),
            write: () => tap('Save'),
            expected: { match: { format: 'handicap' } },
        },
        {
            name: 'play edit',
            open: () => openMatch(startMatch().goal('A'), 'plays'),
            prepare: async () => {
                await openFirstPlay();
                await tap('Tres Lagunas');
            },
            write: () => tap('Save'),
            expected: { match: { plays: [{ side: 'B' }] } },
        },
        {
            name: 'play deletion',
            open: () => openMatch(startMatch().goal('A'), 'plays'),
            prepare: openFirstPlay,
            write: () => tap('Delete'),
            expected: { match: { plays: [] } },
        },
        {
            name: 'award',
            open: () => openMatch({ match: playProMatch(), now: THROW_IN_AT }, 'summary'),
            write: () => tap(/^Player of the Match/, /^Player A3/),
            expected: { match: { playerOfMatchId: 'm-A3' } },
        },
        {
            name: "sound in Live's menu",
            open: () => openMatch(startMatch()),
            write: () => tap('More options', 'Turn sound off'),
            expected: { settings: { sound: false } },
        },
        {
            name: "sound in Live's notice",
            open: () => openMatch(shortMatch().do({ type: 'beginMatch' })),
            prepare: () => tap('More options', 'Turn sound off'),
            write: () => tap('Turn sound on'),
            expected: { settings: { sound: true } },
        },
        { name: 'language', open: openSettings, write: () => tap('Español'), expected: { settings: { language: 'es' } } },
        { name: 'appearance', open: openSettings, write: () => tap('Dark'), expected: { settings: { appearance: 'dark' } } },
        {
            name: 'keep awake',
            open: openSettings,
            write: () => pressElement(screen.getByRole('switch', { name: 'Keep screen awake' })),
            expected: { settings: { keepAwake: false } },
        },
        { name: 'default mode', open: openSettings, write: () => tap('PRO'), expected: { settings: { mode: 'pro' } } },
        {
            name: 'last chukker grace',
            open: openSettings,
            write: () => tap(/^Always/),
            expected: { settings: { lastChukkerGrace: 'always' } },
        },
        {
            name: 'countdown beeps',
            open: openSettings,
            write: () => tap(/^Decrease: .*(beep|countdown)/i),
            expected: { settings: { beepSeconds: 9 } },
        },
    ])('of $name shows an error, and is saved on retry', async ({ open, prepare, write, retry = write, expected }) => {
        const { store } = await open();
        await prepare?.();
        store.failWrites = true;
        await write();
        expect(querySaveErrors()).toHaveLength(1);

        store.failWrites = false;
        await wait(1);
        expect(await readStore(store)).not.toMatchObject(expected);
        await retry();
        expect(await readStore(store)).toMatchObject(expected);
    });

    test('offers no second Retry while the first is pending', async () => {
        const { store } = await openMatch(startMatch());
        store.failWrites = true;
        await tap(/^Goal A/);
        store.holdWrites();
        await tapRetry();
        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });

    test('of an Undo cannot be retried on a later goal', async () => {
        const { store } = await openMatch(startMatch().goal('A'));
        store.failWrites = true;
        await tap(/^Undo/);
        store.failWrites = false;
        await tap(/^Goal B/);
        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });
});

describe('two goals tapped while writes fail', () => {
    let store;
    const BOTH_GOALS_NOTICE = 'Could not save 2 goals. First: C1 0:05, Los Aromos.';

    beforeEach(async () => {
        ({ store } = await openMatch(startMatch()));
        store.failWrites = true;
        await tap(/^Goal A/);
        await wait(2);
        await tap(/^Goal B/);
        store.failWrites = false;
    });

    test('are saved at their own times, even after a failed retry', async () => {
        store.failWrites = true;
        await tap('Retry');
        store.failWrites = false;
        await tap('Retry', 'Retry');
        expect((await readStore(store)).match.plays).toMatchObject([
            { side: 'A', clockMs: 5000 },
            { side: 'B', clockMs: 7000 },
        ]);
        expect(querySaveErrors()).toHaveLength(0);
    });

    test('are still reported after a third goal is saved', async () => {
        await tap(/^Goal A/);
        expect(screen.getByTestId('score-a')).toHaveTextContent('1');
        expect(screen.getByText(BOTH_GOALS_NOTICE)).toBeOnTheScreen();
    });

    test('are still reported after leaving Live and returning', async () => {
        await tap('Back', /^Live match/);
        expect(screen.getByText(BOTH_GOALS_NOTICE)).toBeOnTheScreen();
    });

    test('are dismissed one at a time', async () => {
        await tap('Dismiss');
        expect(screen.getByText('Could not save the goal at C1 0:07 by Tres Lagunas.')).toBeOnTheScreen();
    });

    test('need a confirmation before the match finishes', async () => {
        await tap('More options', 'End match early', 'The result stands');
        expect(screen.getByText('2 goals are not saved')).toBeOnTheScreen();
        await tap('Finish anyway');
        expect((await readStore(store)).match.status).toBe('finished');
    });
});

describe('a render error', () => {
    const queryRecoveryTitle = () => screen.queryByText('This screen stopped working');

    function injectRenderError(module, componentName: string) {
        // React logs each error that a boundary catches.
        spies.push(jest.spyOn(console, 'error').mockImplementation(() => undefined));
        const spy = jest.spyOn(module, componentName).mockImplementation(() => {
            throw new Error(`Injected error in ${componentName}`);
        });
        spies.push(spy);
        return spy;
    }

    const spies: jest.SpyInstance[] = [];
    afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

    test('on Live leaves the clock visible and the bell ringing', async () => {
        injectRenderError(liveHeader, 'LiveHeader');
        const { sound } = await openMatch(startMatch().wait(52));
        await wait(4);
        expect(queryRecoveryTitle()).toBeOnTheScreen();
        expect(screen.getByTestId('clock-strip')).toHaveTextContent(/\+0:01/);
        expect(sound.tones).toEqual(['beep', 'beep', 'firstBell']);
    });

    test('is cleared by Retry', async () => {
        const spy = injectRenderError(liveHeader, 'LiveHeader');
        await openMatch(startMatch().goal('A'));
        spy.mockRestore();
        await tap('Retry');
        expect(screen.getByTestId('score-a')).toHaveTextContent('1');
    });

    test.each([
        ['Live', liveHeader, 'LiveHeader', () => openMatch(startMatch())],
        ['a tab', soundCard, 'SoundCard', openSettings],
    ])('on %s offers a link to Matches', async (_, module, componentName, open) => {
        injectRenderError(module, componentName);
        await open();
        await tap('Go to matches');
        expect(button('New match')).toBeOnTheScreen();
    });

    test('in a sheet replaces its screen, and the bell still rings', async () => {
        injectRenderError(kindGrid, 'KindGrid');
        const { sound } = await openMatch(proMatchUnderWay().wait(49));
        await tap('Event');
        await wait(1);
        expect(queryRecoveryTitle()).toBeOnTheScreen();
        expect(sound.tones).toEqual(['firstBell']);
    });
});

test('a database from a newer version gets a message that asks for an update', async () => {
    await renderApp('/', { services: { openStore: () => Promise.reject(new NewerDatabaseError()) } });
    expect(screen.getByText(/newer version of Campana.*Update the app/)).toBeOnTheScreen();
});
