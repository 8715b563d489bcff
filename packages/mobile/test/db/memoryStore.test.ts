import { defaultSettings } from '../../src/db/settings';
import { MemoryStore } from '../support/memoryStore';
import { liveMatch } from './harness';

const { match } = liveMatch();

it('fails every write, and changes nothing, while told to', async () => {
    const store = new MemoryStore();
    await store.save(match, null);
    store.failWrites = true;
    await expect(store.save({ ...match, venue: 'Pilar' }, match)).rejects.toThrow();
    await expect(store.delete(match.id)).rejects.toThrow();
    await expect(store.saveSettings(defaultSettings('en'))).rejects.toThrow();
    expect(await store.load(match.id)).toEqual(match);
});

it('holds writes until released, then applies them in order', async () => {
    const store = new MemoryStore();
    const release = store.holdWrites();
    const writes = Promise.all([store.save(match, null), store.save({ ...match, venue: 'Pilar' }, match)]);
    await new Promise((resolve) => setTimeout(resolve));
    expect(await store.load(match.id)).toBeNull();
    release();
    await writes;
    expect((await store.load(match.id))?.venue).toBe('Pilar');
});
