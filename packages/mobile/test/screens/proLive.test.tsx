import { proMatchUnderWay } from '@campana/rules/test/matchDriver';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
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
