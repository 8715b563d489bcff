import { proMatchUnderWay, shortMatch } from '../../test/matchDriver';

const UNDO = { type: 'undo' } as const;
const PENALTY = { type: 'foul', side: 'A', penalty: 'p3' } as const;

test('Undo takes back the play entered last, wherever it lies, and never a bell', () => {
    const driver = shortMatch().playChukker('A').addManually({ type: 'goal', side: 'B', chukkerNumber: 1, clockMs: 0 });
    expect(driver.do(UNDO).score).toBe('1-0');
    expect(driver.do(UNDO).refusalOf(UNDO)?.code).toBe('notNow');
    expect(driver.timeline).toEqual(['bell1 60', 'bellFinal 90']);
});

test('a bell cannot be deleted or edited', () => {
    const driver = shortMatch().playChukker();
    const bell = driver.match.plays[0]!;
    expect(driver.refusalOf({ type: 'deletePlay', playId: bell.id })?.code).toBe('bellIsFixed');
    expect(() => driver.edit(bell, { type: 'goal', side: 'A' })).toThrow('bellIsFixed');
});

test('a deleted play is restored to its place, once', () => {
    const driver = shortMatch().playChukker('ABA');
    const before = driver.match;
    const restore = driver.remove({ type: 'deletePlay', playId: before.plays[1]!.id });
    expect(driver.score).toBe('2-0');
    expect(driver.do(restore).match).toEqual(before);
    expect(driver.refusalOf(restore)?.code).toBe('notNow');
});

test('several Undos are redone in turn', () => {
    const driver = proMatchUnderWay().log(PENALTY);
    const before = driver.do({ type: 'settlePenalty', playId: driver.lastPlay.id, outcome: 'scored' }).match;
    const redoShot = driver.remove(UNDO);
    const redoFoul = driver.remove(UNDO);
    expect(driver.do(redoFoul).do(redoShot).match).toEqual(before);
});

test("a penalty's goal is not restored once the penalty has been marked missed", () => {
    const driver = proMatchUnderWay().log({ ...PENALTY, outcome: 'scored' });
    const restore = driver.remove({ type: 'deletePlay', playId: driver.lastPlay.id });
    driver.do({ type: 'settlePenalty', playId: driver.lastPlay.id, outcome: 'missed' });
    expect(driver.refusalOf(restore)?.code).toBe('notNow');
});

test('a penalty restored after a newer play still comes before its goal, in the list and for Undo', () => {
    const driver = proMatchUnderWay().log(PENALTY);
    const playId = driver.lastPlay.id;
    const restore = driver.do({ type: 'settlePenalty', playId, outcome: 'scored' }).remove({ type: 'deletePlay', playId });
    expect(driver.log({ type: 'accident' }).do(restore).timeline).toEqual(['accident 10', 'foul 10', 'goal 10']);
    expect(driver.do(UNDO).timeline).toEqual(['accident 10', 'foul 10']);
});
