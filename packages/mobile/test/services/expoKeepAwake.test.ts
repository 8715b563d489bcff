import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoKeepAwake } from '../../src/services/expoKeepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const locks = new Set();

// As in a browser, the strictest platform: a lock is granted later, and giving back an unknown one rejects.
beforeEach(() => {
    locks.clear();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
        await Promise.resolve();
        locks.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
        if (!locks.delete(tag)) throw new Error('ERR_KEEP_AWAKE_TAG_INVALID');
    });
});

it('keeps the screen on until every hold has ended', async () => {
    const [endFirst, endSecond] = [expoKeepAwake.hold(), expoKeepAwake.hold()];
    await settle();
    endFirst();
    endFirst();
    await settle();
    expect(locks.size).toBe(1);
    endSecond();
    await settle();
    expect(locks.size).toBe(0);
});

it('leaves no lock behind when a hold ends before it is granted', async () => {
    expoKeepAwake.hold()();
    await settle();
    expect(locks.size).toBe(0);
});

it('outlives a refusal, and holds the next time', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('No current activity'));
    expoKeepAwake.hold()();
    expoKeepAwake.hold();
    await settle();
    expect(locks.size).toBe(1);
});
