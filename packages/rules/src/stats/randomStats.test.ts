import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { bySide, computeMatchStats, countingPlays, progressionOf, scoreOf, SIDES, type Match, type PlayStats } from '..';
import { RandomDriver, randomScript } from '../../test/randomMatch';

/** PRO matches after any order of entry, edit, delete, undo and restore. */
const randomProMatch = fc.tuple(randomScript, fc.constantFrom('wholeMatch', 'mostlyPlays')).map(([script, mix]) => {
    const driver = new RandomDriver(script, { mode: 'pro' });
    for (const roll of script.rolls) driver.take(driver.choose(roll, mix));
    return driver.match;
});

const assertForAllMatches = (check: (match: Match) => void) =>
    fc.assert(fc.property(randomProMatch, check), { seed: 2027, numRuns: 150 });

test("a team's penalty goals are its conversions plus its Penalty 1 awards", () => {
    assertForAllMatches((match) => {
        const stats = computeMatchStats(match);
        const awards = countingPlays(match).filter(({ penalty, outcome }) => penalty === 'p1' && outcome === 'scored');
        for (const side of SIDES) {
            const awardCount = awards.filter((award) => award.side === side).length;
            expect(stats[side].penaltyGoals).toBe(stats[side].penalties.converted + awardCount);
        }
    });
});

test('a player has exactly one penalty goal for each conversion', () => {
    assertForAllMatches((match) => {
        const { A, B } = computeMatchStats(match);
        const players = [...A.players, ...B.players];
        expect(players.map(({ penaltyGoals }) => penaltyGoals)).toEqual(players.map(({ penalties }) => penalties.converted));
    });
});

test('unattributed goals are the goals that name no scorer', () => {
    assertForAllMatches((match) => {
        const goals = countingPlays(match).filter(({ type, playerId }) => type === 'goal' && playerId === null);
        const expected = bySide((side) => ({ unattributedGoals: goals.filter((goal) => goal.side === side).length }));
        expect(computeMatchStats(match)).toMatchObject(expected);
    });
});

test("players' goals, unattributed goals and the handicap start add up to the score", () => {
    assertForAllMatches((match) => {
        const stats = computeMatchStats(match);
        const totals = bySide(
            (side) => sum(stats[side].players.map(({ goals }) => goals)) + stats[side].unattributedGoals + match.handicapStart[side]
        );
        expect(totals).toEqual(scoreOf(match));
    });
});

test("the chukkers' goal differences add up to the difference in goals scored", () => {
    assertForAllMatches((match) => {
        const { A, B } = computeMatchStats(match);
        expect(sum(progressionOf(match).map(({ goals }) => goals.A - goals.B))).toBe(A.goals - B.goals);
    });
});

test("each team's and player's statistics by chukker add up to those of the match", () => {
    const getCounts = (stats: PlayStats) => [
        stats.goals,
        stats.fieldGoals,
        stats.penaltyGoals,
        stats.penalties.taken,
        stats.penalties.converted,
        stats.foulsCommitted,
        stats.throwInsWon,
        stats.corners,
    ];
    const getAllCounts = (match: Match, chukkerNumber?: number) => {
        const { A, B } = computeMatchStats(match, chukkerNumber);
        return [A, B, ...A.players, ...B.players].flatMap(getCounts);
    };
    assertForAllMatches((match) => {
        const matchCounts = getAllCounts(match);
        const chukkerCounts = progressionOf(match).map(({ chukkerNumber }) => getAllCounts(match, chukkerNumber));
        expect(matchCounts.map((_, index) => sum(chukkerCounts.map((counts) => counts[index]!)))).toEqual(matchCounts);
    });
});
