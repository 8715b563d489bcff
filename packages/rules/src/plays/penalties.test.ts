import { goalToReuse, openPenalty, penaltyBehind, stampAt, type Play } from '..';
import { proMatchUnderWay } from '../../test/matchDriver';

function whistled(outcome: 'open' | 'scored' = 'open') {
    const driver = proMatchUnderWay();
    const taker = driver.playerId('A3');
    driver.log({ type: 'foul', side: 'A', penalty: 'p3', executorId: taker, outcome });
    return { driver, taker, foul: driver.match.plays[0]! };
}

const scored = (foul: Play, goal?: Play) =>
    ({ type: 'settlePenalty', playId: foul.id, outcome: 'scored', goalId: goal?.id }) as const;

test.each([
    ['p2', 'foul', 'open'],
    ['p3', 'foul', 'open'],
    ['p4', 'foul', 'open'],
    ['p5a', 'foul', 'noShot'],
    ['p5b', 'foul', 'noShot'],
    ['p6', 'corner', 'open'],
    ['other', 'foul', 'noShot'],
] as const)('%s is logged as a %s, its outcome %s', (penalty, type, outcome) => {
    expect(proMatchUnderWay().log({ type: 'foul', side: 'A', penalty }).lastPlay).toMatchObject({ type, outcome });
});

test('an offender chosen before Penalty 6 is dropped', () => {
    const driver = proMatchUnderWay();
    driver.log({ type: 'foul', side: 'A', penalty: 'p6', playerId: driver.playerId('B4') });
    expect(driver.lastPlay.playerId).toBeNull();
});

test('Penalty 1 awards a goal to no player', () => {
    const driver = proMatchUnderWay();
    driver.log({ type: 'foul', side: 'A', penalty: 'p1', executorId: driver.playerId('A3') });
    expect(driver.match.plays).toMatchObject([{ executorId: null }, { type: 'goal', side: 'A', playerId: null }]);
});

test('an open penalty stays at hand through bells and stoppages, until play moves on', () => {
    const { driver, foul } = whistled();
    expect(openPenalty(driver.log({ type: 'accident' }).wait(100).startChukker().match)).toBe(foul);
    expect(openPenalty(driver.log({ type: 'throwIn', side: 'B' }).match)).toBeUndefined();
});

test("Scored makes one goal, by the taker, at the clock's time, and Undo reopens the penalty", () => {
    const { driver, foul, taker } = whistled();
    driver.wait(100).startChukker().wait(3).do(scored(foul));
    expect(driver.lastPlay).toMatchObject({ type: 'goal', playerId: taker, foulId: foul.id, chukkerNumber: 2, clockMs: 3000 });
    expect(driver.refusalOf(scored(foul))?.code).toBe('notNow');
    expect(driver.do({ type: 'undo' }).enteredPlays).toEqual([foul]);
});

test('a chukker that saw only a missed shot cannot be taken back', () => {
    const { driver, foul } = whistled();
    driver.wait(100).startChukker().do({ type: 'settlePenalty', playId: foul.id, outcome: 'missed' });
    expect(driver.offers.takeBackStart).toBe(false);
});

test('a taker sent off before the shot is not credited', () => {
    const { driver, foul, taker } = whistled();
    expect(driver.log({ type: 'sentOff', side: 'A', playerId: taker }).do(scored(foul)).lastPlay.playerId).toBeNull();
});

describe('a foul entered with its goal', () => {
    test('is undone as one entry', () => {
        expect(whistled('scored').driver.do({ type: 'undo' }).match.plays).toEqual([]);
    });

    test('is open again without the goal', () => {
        const { driver } = whistled('scored');
        expect(driver.do({ type: 'deletePlay', playId: driver.lastPlay.id }).match.plays).toMatchObject([{ outcome: 'open' }]);
    });

    test.each([
        [true, [{ type: 'goal', foulId: null }]],
        [false, []],
    ])('is deleted with its goal kept: %s', (keepGoal, plays) => {
        const { driver, foul } = whistled('scored');
        expect(driver.do({ type: 'deletePlay', playId: foul.id, keepGoal }).match.plays).toMatchObject(plays);
    });

    test('carries the goal through an edit, and loses it when missed', () => {
        const { driver, foul } = whistled('scored');
        const executorId = driver.playerId('B2');
        driver.edit(foul, { side: 'B', executorId, clockMs: 4000 });
        expect(driver.lastPlay).toMatchObject({ type: 'goal', side: 'B', playerId: executorId, clockMs: 4000 });
        expect(driver.edit(foul, { outcome: 'missed' }).score).toBe('0-0');
    });

    test("takes the goal's new scorer as its taker, and keeps the goal with its team", () => {
        const { driver } = whistled('scored');
        const playerId = driver.playerId('A1');
        expect(driver.edit(driver.lastPlay, { playerId }).match.plays[0]!.executorId).toBe(playerId);
        expect(() => driver.edit(driver.lastPlay, { side: 'B' })).toThrow('tiedToPenalty');
    });
});

describe('a goal tapped while a penalty is open', () => {
    test('counts once when it came from the penalty, and one Undo takes it back', () => {
        const { driver, foul } = whistled();
        const goal = driver.wait(15).goal('A').lastPlay;
        expect(penaltyBehind(driver.match, goal)).toBe(foul);
        expect(driver.do(scored(foul, goal)).score).toBe('1-0');
        expect(driver.do({ type: 'undo' }).match.plays).toEqual([foul]);
    });

    test('is offered to Scored only for some seconds', () => {
        const { driver, foul } = whistled();
        const offered = () => goalToReuse(driver.match, 'A', stampAt(driver.match, driver.now), foul.id);
        driver.wait(15).goal('A').wait(3);
        expect(offered()).toBe(driver.lastPlay);
        driver.wait(30);
        expect(offered()).toBeUndefined();
    });

    test('cannot be taken from the other team', () => {
        const { driver, foul } = whistled();
        const goal = driver.goal('B').lastPlay;
        expect(penaltyBehind(driver.match, goal)).toBeUndefined();
        expect(driver.refusalOf(scored(foul, goal))?.code).toBe('noSuchPlay');
    });
});

test('a reused goal keeps its scorer, who becomes the taker', () => {
    const driver = proMatchUnderWay().goal('A', 'A1');
    const draft = {
        ...stampAt(driver.match, driver.now),
        type: 'foul',
        side: 'A',
        executorId: driver.playerId('A3'),
        outcome: 'scored',
    } as const;
    driver.do({ type: 'addPlay', draft, goalId: driver.lastPlay.id });
    expect(driver.enteredPlays).toMatchObject([{ playerId: driver.playerId('A1') }, { executorId: driver.playerId('A1') }]);
});

test('editing a Penalty 1 does not restore its deleted goal', () => {
    const driver = proMatchUnderWay().log({ type: 'foul', side: 'A', penalty: 'p1' });
    driver.do({ type: 'deletePlay', playId: driver.lastPlay.id });
    expect(driver.edit(driver.lastPlay, { playerId: driver.playerId('B1') }).score).toBe('0-0');
});

test('a manual play timed ahead of the clock does not close a later whistle’s penalty', () => {
    const driver = proMatchUnderWay().addManually({ type: 'throwIn', side: 'B', chukkerNumber: 1, clockMs: 50_000 });
    expect(openPenalty(driver.log({ type: 'foul', side: 'A', penalty: 'p2' }).match)).toMatchObject({ penalty: 'p2' });
});
