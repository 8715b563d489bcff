import { computeMatchStats, formatConversionRate, likelyTaker, rankPlayers, stampAt, type Outcome, type Penalty } from '..';
import { proMatchUnderWay, shortMatch, type MatchDriver } from '../../test/matchDriver';

/** Logs a penalty to team A for a foul by B2. */
function logPenalty(driver: MatchDriver, penalty: Penalty, outcome: Outcome | null, taker = 'A3') {
    const players = { playerId: driver.playerId('B2'), executorId: driver.playerId(taker) };
    return driver.wait(1).log({ type: 'foul', side: 'A', penalty, outcome, ...players });
}

const getPlayerStats = (driver: MatchDriver, label: string) =>
    rankPlayers(computeMatchStats(driver.match)).find(({ player }) => player.id === driver.playerId(label));

describe('penalties', () => {
    test('conversion is counted in total and by type', () => {
        const driver = proMatchUnderWay();
        logPenalty(driver, 'p4', 'scored');
        logPenalty(driver, 'p2', 'scored');
        logPenalty(driver, 'p4', 'missed');
        expect(computeMatchStats(driver.match).A).toMatchObject({
            penalties: { taken: 3, converted: 2 },
            penaltiesByType: [
                { penalty: 'p2', taken: 1, converted: 1 },
                { penalty: 'p4', taken: 2, converted: 1 },
            ],
        });
    });

    test("a converted penalty is its taker's penalty goal, and no field goal", () => {
        const driver = logPenalty(proMatchUnderWay(), 'p3', 'scored');
        expect(getPlayerStats(driver, 'A3')).toMatchObject({ goals: 1, penaltyGoals: 1, fieldGoals: 0 });
    });

    test('a foul counts against the offender and their team', () => {
        const driver = logPenalty(proMatchUnderWay(), 'p5a', null);
        expect(computeMatchStats(driver.match)).toMatchObject({ A: { foulsCommitted: 0 }, B: { foulsCommitted: 1 } });
        expect(getPlayerStats(driver, 'B2')?.foulsCommitted).toBe(1);
    });

    test.each([
        ['open', 1],
        ['missed', 1],
        ['noShot', 0],
    ] as const)('the outcome %s counts as %i unconverted attempts', (outcome, taken) => {
        const { match } = logPenalty(proMatchUnderWay(), 'p3', outcome);
        expect(computeMatchStats(match).A.penalties).toEqual({ taken, converted: 0 });
    });

    test('Penalty 1 is a penalty goal for no player, and no attempt', () => {
        const { match } = logPenalty(proMatchUnderWay(), 'p1', null);
        expect(computeMatchStats(match).A).toMatchObject({
            goals: 1,
            penaltyGoals: 1,
            unattributedGoals: 1,
            penalties: { taken: 0 },
        });
    });

    test.each(['corner', 'foul'] as const)('Penalty 6 entered as a %s is a corner and an attempt, and no foul', (type) => {
        const { match } = proMatchUnderWay().log({ type, side: 'A', penalty: 'p6', outcome: 'missed' });
        expect(computeMatchStats(match)).toMatchObject({
            A: { corners: 1, penaltiesByType: [{ penalty: 'p6', taken: 1, converted: 0 }] },
            B: { corners: 0, foulsCommitted: 0 },
        });
    });

    test.each([
        ['scored', 1],
        ['missed', 0],
    ] as const)('a shot %s in the next chukker counts there, and its foul in the first', (outcome, goals) => {
        const driver = logPenalty(proMatchUnderWay(), 'p3', 'open');
        const playId = driver.lastPlay.id;
        const { match } = driver.wait(90).startChukker().wait(2).do({ type: 'settlePenalty', playId, outcome });
        expect(computeMatchStats(match, 1)).toMatchObject({ A: { goals: 0, penalties: { taken: 0 } }, B: { foulsCommitted: 1 } });
        expect(computeMatchStats(match, 2)).toMatchObject({
            A: { goals, penalties: { taken: 1, converted: goals } },
            B: { foulsCommitted: 0 },
        });
    });

    test('a shot scored in void extra time is neither a goal nor a conversion', () => {
        const driver = proMatchUnderWay({ chukkerCount: 1 }).goal('A').goal('B');
        const playId = logPenalty(driver, 'p2', 'open').lastPlay.id;
        driver.wait(90).startChukker().do({ type: 'settlePenalty', playId, outcome: 'scored' });
        driver.do({ type: 'deletePlay', playId: driver.enteredPlays[0]!.id });
        expect(computeMatchStats(driver.match).A).toMatchObject({ goals: 0, penalties: { taken: 0, converted: 0 } });
    });

    test.each([
        [2, 3, '67%'],
        [0, 2, '0%'],
        [0, 0, '—'],
    ])('%i of %i reads %s', (converted, taken, expected) => {
        expect(formatConversionRate({ converted, taken })).toBe(expected);
    });
});

describe('goals', () => {
    test("a team's streak runs across chukkers until the other team scores", () => {
        const { match } = shortMatch().playChukker('ABAA').playChukker('ABBA');
        expect(computeMatchStats(match)).toMatchObject({ A: { longestStreak: 3 }, B: { longestStreak: 2 } });
    });

    test("a teammate's goal ends a player's streak", () => {
        const driver = proMatchUnderWay().goal('A', 'A1').goal('A', 'A1').goal('A', 'A2').goal('A', 'A1');
        expect(getPlayerStats(driver, 'A1')).toMatchObject({ goals: 3, longestStreak: 2 });
    });

    test("own goals, ponies' goals and unknown scorers are unattributed field goals", () => {
        const driver = proMatchUnderWay().goal('A');
        driver.log({ type: 'goal', side: 'A', credit: 'ownGoal' }).log({ type: 'goal', side: 'A', credit: 'pony' });
        expect(computeMatchStats(driver.match).A).toMatchObject({ fieldGoals: 3, unattributedGoals: 3 });
    });

    test('extra time stops counting once regular time is untied', () => {
        const driver = shortMatch().playChukker('A').playChukker('B').playChukker('A');
        expect(computeMatchStats(driver.match).A.goals).toBe(2);
        driver.do({ type: 'deletePlay', playId: driver.enteredPlays[0]!.id });
        expect(computeMatchStats(driver.match)).toMatchObject({ A: { goals: 0 }, B: { goals: 1 } });
    });
});

describe('players', () => {
    test('a substitute is listed only after coming on', () => {
        const driver = proMatchUnderWay();
        driver.log({ type: 'substitution', side: 'A', position: 2, playerId: driver.playerId('A6') });
        const names = computeMatchStats(driver.match).A.players.map(({ player }) => player.name);
        expect(names).toEqual(['Player A1', 'Player A2', 'Player A3', 'Player A4', 'Player A6']);
    });

    test('ranking is by goals, then field goals, then throw-ins won, then fewest fouls', () => {
        const driver = proMatchUnderWay().goal('B', 'B4').goal('B', 'B4').goal('B', 'B1');
        logPenalty(driver, 'p2', 'scored').log({ type: 'throwIn', side: 'B', playerId: driver.playerId('B3') });
        const ids = rankPlayers(computeMatchStats(driver.match)).map(({ player }) => player.id);
        expect(ids).toEqual(['B4', 'B1', 'A3', 'B3', 'A1', 'A2', 'A4', 'B2'].map((label) => driver.playerId(label)));
    });
});

describe('likelyTaker', () => {
    const getTaker = ({ match, now }: MatchDriver, side: 'A' | 'B') => likelyTaker(match, side, stampAt(match, now));
    const logTwoPenalties = () => logPenalty(logPenalty(proMatchUnderWay(), 'p2', 'missed', 'A3'), 'p4', 'missed', 'A4');

    test("is the team's last taker", () => {
        const driver = logTwoPenalties();
        expect(getTaker(driver, 'A')).toBe(driver.playerId('A4'));
    });

    test('is null for a team that has taken no penalty', () => {
        expect(getTaker(logTwoPenalties(), 'B')).toBeNull();
    });

    test('ignores penalties later than the shot', () => {
        const driver = logTwoPenalties();
        expect(likelyTaker(driver.match, 'A', { chukkerNumber: 1, clockMs: 11_500 })).toBe(driver.playerId('A3'));
    });

    test('is null once the last taker has left the field', () => {
        const driver = logTwoPenalties();
        driver.log({ type: 'sentOff', side: 'A', playerId: driver.playerId('A4') });
        expect(getTaker(driver, 'A')).toBeNull();
    });
});
