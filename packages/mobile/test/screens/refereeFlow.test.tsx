import { screen } from 'expo-router/testing-library';
import { renderApp, tap, wait } from '../support/renderApp';

const CHUKKER_COUNT = 6;
const SECONDS_TO_FINAL_BELL = 450;

test('a referee runs a match with the default settings from the empty list to a shared PDF', async () => {
    const { sharing, sound } = await renderApp();
    await tap('New match', 'Line-ups', 'Start match');
    expect(screen.getByTestId('clock')).toHaveTextContent('7:00');

    for (let chukkerNumber = 1; chukkerNumber <= CHUKKER_COUNT; chukkerNumber++) {
        await tap(chukkerNumber === 1 ? 'Start' : `Start chukker ${chukkerNumber}`);
        await tap(chukkerNumber % 3 === 0 ? /^Goal B/ : /^Goal A/);
        await wait(SECONDS_TO_FINAL_BELL);
        await wait(1);
    }
    await tap('Finish match', 'Share PDF');

    expect(screen.getByTestId('progression-6')).toHaveTextContent('4–2');
    expect(sound.tones.filter((tone) => tone === 'finalBell')).toHaveLength(CHUKKER_COUNT);
    expect(sharing.shared).toMatchObject([{ kind: 'pdf' }]);
});
