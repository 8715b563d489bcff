import { shortMatch } from '@campana/rules/test/matchDriver';
import { MatchSession } from '../../src/state/MatchSession';
import { MemoryStore } from '../support/memoryStore';

/** Types "Soft" while the write of "S" is in progress. */
async function typeDuringWrite() {
    const { match } = shortMatch();
    const store = new MemoryStore();
    await store.save(match, null);
    const session = new MatchSession(store, match);
    const releaseWrites = store.holdWrites();
    const commits = [];
    for (const observations of ['S', 'So', 'Sof', 'Soft']) {
        commits.push(session.commit({ ...match, observations }));
        await new Promise(setImmediate);
    }
    return { session, releaseWrites, commits, save: jest.spyOn(store, 'save') };
}

test('changes queued behind a write are saved together in the next one', async () => {
    const { releaseWrites, commits, save } = await typeDuringWrite();
    releaseWrites();
    expect(await Promise.all(commits)).toEqual([true, true, true, true]);
    expect(save.mock.calls.map(([match]) => match.observations)).toEqual(['Soft']);
});

test('a failed combined write reports and rolls back each of its changes', async () => {
    const { session, releaseWrites, commits, save } = await typeDuringWrite();
    save.mockRejectedValueOnce(new Error('database or disk is full'));
    releaseWrites();
    expect(await Promise.all(commits)).toEqual([true, false, false, false]);
    expect(session.accepted.get().observations).toBe('S');
});
