import { MatchDriver } from '@campana/rules/test/matchDriver';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { renderApp, tap, wait } from '../support/renderApp';

const { match } = new MatchDriver({ chukkerSeconds: 60 }).do({ type: 'beginMatch' });
const openLive = () => renderApp(`/match/${match.id}/live`, { matches: [match] });

test('a chukker counts down, beeps, and rings both bells', async () => {
    const { sound, keepAwake } = await openLive();
    expect(screen.getByTestId('clock')).toHaveTextContent('1:00');
    await tap('Start');
    await wait(72);
    expect(screen.getByTestId('clock')).toHaveTextContent('+0:12');
    await wait(18);
    const beeps = Array(10).fill('beep');
    expect(sound.tones).toEqual([...beeps, 'firstBell', ...beeps, 'finalBell']);
    expect(screen.getByTestId('phase')).toHaveTextContent('Ended');
    expect(keepAwake.holds).toBe(1);
});

test('a goal that cannot be saved leaves the score alone, and keeps its time on retry', async () => {
    const { store } = await openLive();
    await tap('Start');
    await wait(5);
    store.failWrites = true;
    await tap(/^Goal A/);
    expect(screen.getByTestId('score-a')).toHaveTextContent('0');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

    store.failWrites = false;
    await wait(10);
    await tap('Retry');
    expect(screen.getByTestId('score-a')).toHaveTextContent('1');
    expect((await store.load(match.id))?.plays).toMatchObject([{ type: 'goal', clockMs: 5000 }]);
    expect(screen.queryByText(/Could not save/)).toBeNull();
});

test('a tick re-renders the clock face only', async () => {
    const getHostElements = (root) => root.findAll(({ type }) => typeof type === 'string');
    await openLive();
    await tap('Start');
    await wait(5);
    // A re-rendered element receives a new props object.
    const previousProps = new Set(getHostElements(screen.root).map(({ props }) => props));
    await wait(1);
    const renderedElements = getHostElements(screen.root).filter(({ props }) => !previousProps.has(props));
    const getLabel = ({ type, props }) => props.testID ?? props.role ?? type;
    expect(screen.getByTestId('clock')).toHaveTextContent('0:54');
    expect(renderedElements.map(getLabel)).toEqual(getHostElements(screen.getByRole('timer')).map(getLabel));
});

describe('a screen reader', () => {
    const announce = AccessibilityInfo[Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility'];
    const getAnnouncements = () => jest.mocked(announce).mock.calls.map(([message]) => message);
    const getFocusedProps = () =>
        jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls.map(([target]) => target['props']);
    beforeEach(() => jest.clearAllMocks());

    test('hears each phase once and no tick, also away from Live', async () => {
        await openLive();
        await tap('Start', 'Play-by-play');
        await wait(90);
        expect(getAnnouncements()).toEqual(['Chukker 1: Running', 'Chukker 1: Grace', 'Chukker 1: Ended']);
    });

    test('hears the score after a goal and after its undo', async () => {
        await openLive();
        await tap('Start', /^Goal A/, /^Undo/);
        expect(getAnnouncements().slice(1)).toEqual([
            'Goal for Los Aromos. Los Aromos 1, Tres Lagunas 0',
            'Goal for Los Aromos removed. Los Aromos 0, Tres Lagunas 0',
        ]);
    });

    test('hears the error instead of a goal that was not saved', async () => {
        const { store } = await openLive();
        await tap('Start');
        store.failWrites = true;
        await tap(/^Goal A/);
        expect(getAnnouncements().slice(1)).toEqual([expect.stringMatching(/^Could not save/)]);
    });

    test("moves to a sheet's title, then back to the control that opened it", async () => {
        await openLive();
        await tap('More options');
        await wait(1);
        await tap('Close');
        await wait(1);
        expect(getFocusedProps()).toMatchObject([{ children: 'Match options' }, { accessibilityLabel: 'More options' }]);
    });
});

describe('the clock strip above a sheet outside its match', () => {
    const openMatchOptions = async (...clockButtons: string[]) => {
        await openLive();
        for (const name of clockButtons) {
            await tap(name);
            await wait(1);
        }
        await tap('Back', /^Options for/);
    };

    test('is hidden if the clock is stopped', async () => {
        await openMatchOptions('Start', 'Pause');
        expect(screen.queryByTestId('clock-strip')).toBeNull();
    });

    test('stays after it pauses a running clock', async () => {
        await openMatchOptions('Start');
        await tap('Pause');
        expect(screen.getByTestId('clock-strip')).toHaveTextContent(/Start/);
    });
});

if (Platform.OS === 'android') {
    test("the bells still ring after Android's back button leaves Live", async () => {
        const { sound } = await renderApp('/', { matches: [match] });
        await tap(/^Los Aromos/, 'Start');
        act(() => DeviceEventEmitter.emit('hardwareBackPress'));
        await wait(60);
        expect(screen.queryByTestId('clock')).toBeNull();
        expect(sound.tones).toContain('firstBell');
    });
}
