import { TONES } from '@campana/rules';
import { createExpoSound } from '../../src/services/expoSound';
import { device, resetDevice } from './expoAudioStandIn';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioStandIn'));
jest.mock('../../assets/sounds/beep.wav', () => 'beep.wav');
jest.mock('../../assets/sounds/first_bell.wav', () => 'first_bell.wav');
jest.mock('../../assets/sounds/final_bell.wav', () => 'final_bell.wav');

const settle = () => new Promise((resolve) => setTimeout(resolve));
const beepPlayer = () => device.players.findLast(({ source }) => source === 'beep.wav')!;

async function preparedSound() {
    const sound = createExpoSound();
    sound.prepare();
    await settle();
    return sound;
}

beforeEach(resetDevice);

it('prepares silently: the mode once and first, then one player a tone', async () => {
    const sound = createExpoSound();
    sound.prepare();
    sound.prepare();
    await settle();
    sound.prepare();
    expect(device.modes).toEqual([{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }]);
    expect(device.players).toMatchObject(
        TONES.map(() => ({ createdBeforeMode: false, options: { keepAudioSessionActive: true } }))
    );
    expect(device.heard).toEqual([]);
});

it('starts each prepared tone at once', async () => {
    const sound = await preparedSound();
    TONES.forEach((tone) => sound.play(tone));
    expect(device.heard).toEqual(['beep.wav', 'first_bell.wav', 'final_bell.wav']);
});

it('plays without being prepared, once the mode is set', async () => {
    createExpoSound().play('firstBell');
    await settle();
    expect(device.heard).toEqual(['first_bell.wav']);
    expect(device.players).toMatchObject([{ createdBeforeMode: false }]);
});

it('rewinds silently as a beep ends, so that fifty in a row each start at once on one player', async () => {
    const sound = await preparedSound();
    for (let count = 1; count <= 50; count++) {
        sound.play('beep');
        expect(device.heard).toHaveLength(count);
        beepPlayer().reachEnd();
        await settle();
        expect(device.heard).toHaveLength(count);
    }
    expect(device.players).toHaveLength(TONES.length);
});

it.each([
    ['still sounding', () => {}],
    ['being rewound', () => beepPlayer().reachEnd()],
])('starts a tone again while it is %s', async (_state, meanwhile) => {
    const sound = await preparedSound();
    sound.play('beep');
    meanwhile();
    sound.play('beep');
    await settle();
    expect(device.heard).toEqual(['beep.wav', 'beep.wav']);
});

it('frees every player on release, and plays again afterwards', async () => {
    const sound = await preparedSound();
    sound.play('finalBell');
    sound.release();
    expect(device.players).toMatchObject(TONES.map(() => ({ isReleased: true, isRegistered: false })));
    sound.play('beep');
    expect(device.heard).toEqual(['final_bell.wav', 'beep.wav']);
});

it('drops a cue that is waiting for the mode when released', async () => {
    const sound = createExpoSound();
    sound.play('beep');
    sound.release();
    await settle();
    expect(device.players).toEqual([]);
});

it('drops a cue that is waiting for a rewind when released', async () => {
    const sound = await preparedSound();
    sound.play('beep');
    sound.play('beep');
    sound.release();
    await settle();
    expect(device.heard).toEqual(['beep.wav']);
});

it('still rings when the mode cannot be set', async () => {
    device.failing.add('mode');
    (await preparedSound()).play('firstBell');
    expect(device.heard).toEqual(['first_bell.wav']);
});

it.each(['create', 'play', 'seek'] as const)('loses only that cue when %s fails', async (call) => {
    const sound = await preparedSound();
    sound.play('beep');
    if (call === 'create') sound.release();
    device.failing.add(call);
    sound.play('beep');
    await settle();
    expect(device.heard).toHaveLength(1);
    device.failing.clear();
    sound.play('beep');
    await settle();
    expect(device.heard).toHaveLength(2);
});

it('replaces a player that reports an error', async () => {
    const sound = await preparedSound();
    const broken = beepPlayer();
    broken.breakDown();
    sound.play('beep');
    expect(broken.isReleased).toBe(true);
    expect(device.heard).toEqual(['beep.wav']);
});
