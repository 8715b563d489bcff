import { createExpoSound } from '../../src/services/expoSound';
import { device, resetDevice } from '../services/expoAudioStandIn';
import { advanceSeconds, createRunningEngine } from './createEngine';

jest.mock('expo-audio', () => jest.requireActual('../services/expoAudioStandIn'));
jest.mock('../../assets/sounds/beep.wav', () => 'beep.wav');
jest.mock('../../assets/sounds/first_bell.wav', () => 'first_bell.wav');
jest.mock('../../assets/sounds/final_bell.wav', () => 'final_bell.wav');

beforeEach(resetDevice);

test.each(['mode', 'create', 'play', 'seek'] as const)(
    'a failing audio "%s" call affects neither flashes nor logged bells',
    async (call) => {
        device.failing.add(call);
        const { timekeeper, loadTimeline } = await createRunningEngine({ sound: createExpoSound() });
        const onCue = jest.fn();
        timekeeper.cue.subscribe(onCue);
        await advanceSeconds(90);
        expect(onCue).toHaveBeenCalledTimes(22);
        expect(await loadTimeline()).toEqual(['bell1 60', 'bellFinal 90']);
    }
);
