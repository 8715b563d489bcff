import { proMatchUnderWay } from '@campana/rules/test/matchDriver';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Platform, ScrollView, TextInput } from 'react-native';
import { defaultSettings } from '../../src/db/settings';
import { MemoryStore } from '../support/memoryStore';
import { button, renderApp, tap, wait } from '../support/renderApp';

const driver = proMatchUnderWay().do({ type: 'pause' });
const { match } = driver;
const FOUL_CHOICES = ['Los Aromos', 'Penalty 3', '2 Player B2', '4 Player A4', 'Scored'];

const openLive = () => renderApp(`/match/${match.id}/live`, { matches: [match] });

const querySheet = (title: string) => screen.queryByRole('heading', { name: title });

test('a foul is saved with every detail, and with its goal', async () => {
    const { store } = await openLive();
    await tap('Event', 'Foul', ...FOUL_CHOICES, 'Save');
    const [offenderId, takerId] = [driver.playerId('B2'), driver.playerId('A4')];
    expect((await store.load(match.id))?.plays).toMatchObject([
        { type: 'foul', clockMs: 10_000, side: 'A', penalty: 'p3', playerId: offenderId, executorId: takerId, outcome: 'scored' },
        { type: 'goal', clockMs: 10_000, side: 'A', playerId: takerId },
    ]);
    expect(querySheet('Foul')).toBeNull();
    expect(screen.getByTestId('score-a')).toHaveTextContent('1');
});

test('a failed save keeps the form, and a second Save stores the play once', async () => {
    const { store } = await openLive();
    store.failWrites = true;
    await tap('Event', 'Foul', ...FOUL_CHOICES, 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    for (const choice of FOUL_CHOICES) expect(button(choice)).toBeSelected();

    store.failWrites = false;
    await tap('Save');
    expect((await store.load(match.id))?.plays).toMatchObject([{ type: 'foul' }, { type: 'goal' }]);
});

describe('at 200% text size on a 320 × 568 phone', () => {
    const defaultWindow = Dimensions.get('window');
    beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));
    afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

    test("the labels of Live's controls keep a line height that fits", async () => {
        const store = new MemoryStore();
        await store.saveSettings(defaultSettings('es'));
        const { match: penaltyMatch } = proMatchUnderWay()
            .log({ type: 'foul', side: 'A', penalty: 'p3', outcome: 'open' })
            .do({ type: 'pause' });
        await renderApp(`/match/${penaltyMatch.id}/live`, { matches: [penaltyMatch], store });
        const expectedLineHeights = { Iniciar: 27, Jugada: 20, Deshacer: 18, Errado: 18 };
        for (const [label, lineHeight] of Object.entries(expectedLineHeights)) {
            expect(screen.getByText(label)).toHaveStyle({ lineHeight });
            expect(screen.getByText(label)).toHaveProp('allowFontScaling', false);
        }
    });
});

describe('a sheet with the keyboard open', () => {
    const [showEvent, hideEvent] =
        Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];
    const openNote = async (keyboardTop: number) => {
        await openLive();
        await tap('Event', 'Note');
        act(() => DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: keyboardTop, height: 260 } }));
        await wait();
    };
    afterEach(() => act(async () => DeviceEventEmitter.emit(hideEvent, {})));

    test('scrolls to a focused field below the viewport', async () => {
        await openNote(308);
        const field = { measureLayout: (_, onSuccess) => onSuccess(0, 400, 288, 56) };
        jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as never);
        const scrollView = screen.UNSAFE_getByType(ScrollView);
        fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 320, height: 150 } } });
        expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 366 });
    });

    test("gives the header's height to the field in landscape, and keeps Save", async () => {
        await openNote(180);
        expect(querySheet('Note')).toBeNull();
        expect(button('Save')).toBeOnTheScreen();
    });
});

if (Platform.OS === 'android') {
    const pressBackButton = async () => {
        act(() => DeviceEventEmitter.emit('hardwareBackPress'));
        await wait();
    };

    test("Android's back button steps from a form to the Event sheet, then to Live", async () => {
        await openLive();
        await tap('Event', 'Foul');
        await pressBackButton();
        expect(querySheet('Event')).toBeOnTheScreen();
        await pressBackButton();
        expect(querySheet('Event')).toBeNull();
        expect(button('Event')).toBeOnTheScreen();
    });

    test("Android's back button asks before discarding a typed note", async () => {
        await openLive();
        await tap('Event', 'Note');
        fireEvent.changeText(screen.getByDisplayValue(''), 'Pony change');
        await pressBackButton();
        expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
        await pressBackButton();
        expect(screen.getByDisplayValue('Pony change')).toBeOnTheScreen();
    });
}
