import { DEFAULT_CLOCK } from '@campana/rules';
import { MatchDriver } from '@campana/rules/test/matchDriver';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { readHex } from '../../src/components/setup/colorText';
import { readNumber, stepNumber } from '../../src/components/setup/numberText';
import { NativeDatePicker } from '../../src/services/NativeDatePicker';
import type { MemoryStore } from '../support/memoryStore';
import { button, renderApp, tap, wait } from '../support/renderApp';

// Importing it on Android needs its native module.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));

const stored = async (store: MemoryStore) => (await store.list({ plays: 'all', limit: 9 })).matches;

async function type(fields: Record<string, string>) {
    for (const [testId, text] of Object.entries(fields)) {
        fireEvent.changeText(screen.getByTestId(testId), text);
        await wait();
    }
}

test.each(['7.5', '7,5', '7:30', ' 07 : 30 ', '7½', '7,5 Min'])('a length of "%s" is seven and a half minutes', (text) => {
    expect(readNumber('chukkerSeconds', text)).toBe(450);
});

test.each(['', 'min', '7.30', '7:3', '7:15', '6:90', '0.5', '16', '-7', '7 s'])('a length of "%s" is refused', (text) => {
    expect(readNumber('chukkerSeconds', text)).toBeNull();
});

test('a step lands on the next valid value, and stops at the ends', () => {
    const steps = (direction: -1 | 1) => ['7', '7.3', '1', '15', '99'].map((text) => stepNumber('chukkerSeconds', text, direction));
    expect(steps(1)).toEqual(['7:30', '7:30', '1:30', null, null]);
    expect(steps(-1)).toEqual(['6:30', '7', null, '14:30', '15']);
});

test('a hex colour is read however it is typed', () => {
    expect(['#AA00CC', 'aa00cc', ' # a0C ', 'aa 00 cc'].map(readHex)).toEqual(Array(4).fill('#AA00CC'));
    expect(['', 'aa00', 'red', '#aa00ccff'].map(readHex)).toEqual(Array(4).fill(null));
});

test('the defaults alone make a match, and a double tap makes only one', async () => {
    const { store } = await renderApp('/match/new');
    const lineups = button('Line-ups');
    await act(async () => [fireEvent.press(lineups), fireEvent.press(lineups)]);
    await wait();
    const matches = await stored(store);
    expect(matches).toMatchObject([{ ...DEFAULT_CLOCK, mode: 'referee', teams: { A: { name: 'Team A' }, B: { name: 'Team B' } } }]);
    expect(screen).toHavePathname(`/match/${matches[0].id}/lineups`);
});

test('each wrong field says why, and nothing is created', async () => {
    const { store } = await renderApp('/match/new');
    await type({ 'team-a-name': 'La Cañada', 'team-b-name': ' la  canada', 'chukker-count': '9', 'official-1': 'x'.repeat(61) });
    await tap('Line-ups');
    for (const error of [/different names/, /from 1 to 8/, /At most 60 characters/])
        expect(screen.getByText(error)).toBeOnTheScreen();
    expect(await stored(store)).toEqual([]);

    await type({ 'team-a-name': 'Oakmere' });
    expect(screen.queryByText(/different names/)).toBeNull();
});

test('a failed write keeps the form for another try', async () => {
    const { store } = await renderApp('/match/new');
    await type({ 'team-a-name': 'Oakmere' });
    store.failWrites = true;
    await tap('Line-ups');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    store.failWrites = false;
    await tap('Line-ups');
    expect(await stored(store)).toMatchObject([{ teams: { A: { name: 'Oakmere' } } }]);
});

test("the phone's date picker sets the day, and cancelling it changes nothing", async () => {
    const isAndroid = Platform.OS === 'android';
    const open = jest.mocked(DateTimePickerAndroid.open);
    const picker = () => (isAndroid ? open.mock.lastCall![0] : screen.UNSAFE_getByType(DateTimePicker).props);
    const pick = () => act(async () => picker().onValueChange({}, new Date(2027, 1, 28, 23, 30)));
    const { store } = await renderApp('/match/new', { services: { DatePicker: NativeDatePicker } });

    await tap(/^Date/);
    if (isAndroid) await act(async () => picker().onDismiss());
    else {
        await pick();
        await tap('Close');
    }
    await tap(/^Date: \d January/);
    await pick();
    if (!isAndroid) await tap('Done');
    await tap('Line-ups');
    expect(await stored(store)).toMatchObject([{ date: '2027-02-28' }]);
});

test('once play has begun the clock is fixed, PRO needs line-ups, and the rest can be saved', async () => {
    const own = { format: 'handicap', lastChukkerGrace: 'always', chukkerSeconds: 450 } as const;
    const { match } = new MatchDriver(own).do({ type: 'beginMatch' }).do({ type: 'start' }).do({ type: 'pause' });
    const { store } = await renderApp(`/match/${match.id}/details`, { matches: [match] });
    expect(screen.getByText(/Play has begun/)).toBeOnTheScreen();
    expect(button('Increase: Grace')).toBeDisabled();

    await tap('PRO', 'Save');
    expect(screen.getByText(/Los Aromos has no name at No. 1, No. 2/)).toBeOnTheScreen();
    expect(await stored(store)).toEqual([match]);

    await type({ 'team-b-name': 'Oakmere' });
    await tap('Referee', 'Increase: Interval', 'Save');
    expect(await stored(store)).toMatchObject([{ ...own, intervalSeconds: 210, teams: { B: { name: 'Oakmere' } } }]);
    expect(screen).toHavePathname(`/match/${match.id}/live`);
});
