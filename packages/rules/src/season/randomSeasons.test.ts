import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { buildDigests, computeStandings, computeTeamSeason, nameKey, scoreOf, SIDES, splitIntoEditions, type Match } from '..';
import { randomMatch } from '../../test/randomMatch';

const randomSeason = fc.array(randomMatch, { minLength: 10, maxLength: 20 });
const seasons = fc.sample(randomSeason, { seed: 2027, numRuns: 30 });

const teamSeasons = seasons.flatMap((matches) => {
    const digests = buildDigests(matches);
    return computeStandings(digests).map((standing) => ({ matches, standing, season: computeTeamSeason(digests, standing.key) }));
});

/** Counts straight from the final scores, without the season code. */
function countExpectedTotals(matches: Match[], teamKey: string) {
    const totals = { won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
    for (const match of matches.filter(({ status, isAbandoned }) => status === 'finished' && !isAbandoned)) {
        const side = SIDES.find((candidate) => nameKey(match.teams[candidate].name) === teamKey);
        if (!side) continue;
        const { A, B } = scoreOf(match);
        const [scored, conceded] = side === 'A' ? [A, B] : [B, A];
        totals.goalsFor += scored;
        totals.goalsAgainst += conceded;
        totals.won += Number(scored > conceded);
        totals.drawn += Number(scored === conceded);
        totals.lost += Number(scored < conceded);
    }
    return totals;
}

test('the random seasons contain teams with several results and goals', () => {
    expect(teamSeasons.filter(({ season }) => season.played > 1 && season.goalsFor > 0).length).toBeGreaterThan(10);
});

test('standings and team totals equal a direct count of the final scores', () => {
    for (const { matches, standing, season } of teamSeasons) {
        const expected = countExpectedTotals(matches, standing.key);
        expect([standing, season]).toMatchObject([expected, expected]);
    }
});

test("players' goals, unattributed goals and handicap starts sum to goals for", () => {
    for (const { season } of teamSeasons) {
        const playerGoals = sum(season.players.map(({ goals }) => goals));
        expect(playerGoals + season.unattributedGoals + season.handicapGoals).toBe(season.goalsFor);
    }
});

test('chukker totals sum to goals for minus handicap starts', () => {
    for (const { season } of teamSeasons) {
        expect(sum(season.chukkers.map(({ goalsFor }) => goalsFor))).toBe(season.goalsFor - season.handicapGoals);
    }
});

test('every match is in exactly one edition', () => {
    const randomDate = fc.date({ min: new Date('2024-01-01'), max: new Date('2028-12-31'), noInvalidDate: true });
    const property = fc.property(fc.array(randomDate, { maxLength: 60, size: 'max' }), (instants) => {
        const dates = instants.map((instant) => instant.toISOString().slice(0, 10)).sort();
        const editions = splitIntoEditions(dates.map((date) => ({ date })).reverse());
        expect(editions.flatMap(({ matches }) => matches.map(({ date }) => date)).sort()).toEqual(dates);
    });
    fc.assert(property, { seed: 2027 });
});
