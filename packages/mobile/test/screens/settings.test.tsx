import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, tap, wait } from '../support/renderApp';

async function toggle(name: string) {
    fireEvent.press(screen.getByRole('switch', { name }));
    await wait();
}

test('each change saves at once, and the test bell follows the sound switch', async () => {
    const { store, sound } = await renderApp('/settings');
    await tap('Test bell');
    await toggle('Sound');
    await toggle('Keep screen awake');
    await tap('Test bell', 'Dark', 'PRO', 'Español');
    expect(sound.tones).toEqual(['firstBell']);
    expect(await store.loadSettings()).toMatchObject({
        sound: false,
        keepAwake: false,
        appearance: 'dark',
        mode: 'pro',
        language: 'es',
    });
    expect(screen.getByText('Probar campana')).toBeOnTheScreen();
});

test('steps made faster than they can be written all count', async () => {
    const { store } = await renderApp('/settings');
    const release = store.holdWrites();
    await tap(...Array(3).fill('Increase: Chukker length'));
    release();
    await wait();
    expect(await store.loadSettings()).toMatchObject({ chukkerSeconds: 510 });
    expect(screen.getByTestId('setting-chukker-length')).toHaveDisplayValue('8:30');
});

test('an invalid number leaves the setting as it was, though its first digit was valid', async () => {
    const { store } = await renderApp('/settings');
    for (const text of ['', '2', '20']) {
        fireEvent.changeText(screen.getByTestId('setting-chukker-length'), text);
        await wait();
    }
    expect(screen.getByText(/1 to 15 minutes/)).toBeOnTheScreen();
    expect(await store.loadSettings()).toMatchObject({ chukkerSeconds: 420 });
});

test('a failed write keeps the previous state and says so', async () => {
    const { store } = await renderApp('/settings');
    store.failWrites = true;
    await toggle('Sound');
    await tap('Increase: Chukkers');
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
    expect(screen.getByTestId('setting-chukker-count')).toHaveDisplayValue('6');
    expect(screen.getAllByText(/Could not save/)).toHaveLength(2);
});
