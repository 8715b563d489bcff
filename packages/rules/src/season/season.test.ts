import { buildDigests, computeStandings, computeTeamSeason, computeTopScorers, getTournamentFileName, splitIntoEditions } from '..';
import { playResult, SEASON_MATCHES } from '../../test/seasonMatches';

const digests = buildDigests(SEASON_MATCHES);
const aromos = computeTeamSeason(digests, 'losaromos');

function getRanks(results: [string, string, string][]) {
    const matches = results.map(([A, B, goals]) => playResult({ id: A + B, names: { A, B }, chukkers: [goals, ''] }));
    return computeStandings(buildDigests(matches)).map(({ rank, name }) => `${rank} ${name}`);
}

test('abandoned and unfinished matches have no digest', () => {
    expect(digests.map(({ date }) => date)).toEqual(['2027-01-03', '2026-12-29', '2026-12-27', '2025-12-10']);
});

test("a team's totals cover every spelling of its name", () => {
    expect(aromos).toMatchObject({ played: 3, won: 2, drawn: 0, lost: 1, goalsFor: 7, goalsAgainst: 5.5, goalDifference: 1.5 });
});

test('form is the last five outcomes, oldest first', () => {
    expect(computeTeamSeason([...digests, ...digests], 'treslagunas').form).toEqual(['drawn', 'won', 'lost', 'drawn', 'won']);
});

test('chukker totals exclude handicap starts and list extra chukkers last', () => {
    expect(aromos.chukkers).toEqual([
        { chukkerNumber: 1, matchCount: 3, goalsFor: 4, goalsAgainst: 2 },
        { chukkerNumber: 2, matchCount: 3, goalsFor: 3, goalsAgainst: 2 },
        { chukkerNumber: null, matchCount: 1, goalsFor: 0, goalsAgainst: 1 },
    ]);
});

test('penalty conversion covers the PRO matches only', () => {
    expect(aromos).toMatchObject({
        proMatchCount: 1,
        proStats: { goals: 2, penalties: { taken: 2, converted: 1 } },
        opponentProStats: { goals: 3, penalties: { taken: 1, converted: 1 } },
    });
});

test('wins rank above goal difference', () => {
    expect(
        getRanks([
            ['P', 'Q', 'A'],
            ['P', 'R', 'A'],
            ['Q', 'R', 'AAAAAA'],
        ])
    ).toEqual(['1 P', '2 Q', '3 R']);
});

test('goal difference ranks above goals for', () => {
    expect(
        getRanks([
            ['P', 'Q', 'AAABB'],
            ['R', 'S', 'AA'],
        ])
    ).toEqual(['1 R', '2 P', '3 Q', '4 S']);
});

test('goals for separate teams with equal wins and goal difference', () => {
    expect(
        getRanks([
            ['P', 'Q', 'A'],
            ['R', 'S', 'AAB'],
        ])
    ).toEqual(['1 R', '2 P', '3 S', '4 Q']);
});

test('teams tied on all three criteria share a rank', () => {
    expect(
        getRanks([
            ['R', 'S', 'A'],
            ['P', 'Q', 'A'],
        ])
    ).toEqual(['1 P', '1 R', '3 Q', '3 S']);
});

test("an excluded team's matches still count for its opponents", () => {
    const standings = computeStandings(digests, (name) => name === 'Oakmere');
    expect(standings.map(({ name, played }) => `${name} ${played}`)).toEqual(['Los Aromos 3', 'Tres Lagunas 3']);
});

test('top scorers exclude handicap starts and share ranks', () => {
    expect(computeTopScorers(digests).map(({ rank, name, goals }) => [rank, name, goals])).toEqual([
        [1, 'Los Aromos 1', 6],
        [2, 'Tres Lagunas 1', 5],
        [3, 'Oakmere 1', 3],
        [4, 'Los Aromos 2', 1],
        [4, 'Tres Lagunas 2', 1],
    ]);
});

test('players who differ only by "(h)" or "(n)" are different people', () => {
    const match = playResult({ id: 'family', names: { A: 'Urquiza (h)', B: 'Urquiza (n)' }, chukkers: ['AA', 'B'] });
    expect(computeTopScorers(buildDigests([match])).map(({ goals }) => goals)).toEqual([2, 1]);
});

test.each([
    ['one a year', ['2027-03-08', '2027-03-01', '2026-03-02'], ['2027: 2', '2026: 1']],
    ['December into January', ['2027-01-04', '2026-12-27', '2026-01-05', '2025-12-28'], ['2026–27: 2', '2025–26: 2']],
    ['a final postponed within the year', ['2026-11-01', '2026-04-01'], ['2026: 2']],
    [
        'no break for over a year',
        ['2027-03-01', '2027-01-01', '2026-11-01', '2026-09-01', '2026-07-01', '2026-05-01', '2026-03-01', '2026-01-01'],
        ['2027: 2', '2026: 6'],
    ],
])('editions: %s', (_, dates, expected) => {
    const editions = splitIntoEditions(dates.map((date) => ({ date })));
    expect(editions.map(({ label, matches }) => `${label}: ${matches.length}`)).toEqual(expected);
});

test.each([
    ["Ñandú & <b>O'Brien</b> / 2", 'Nandu-b-OBrien-b-2_2026-27'],
    ['100%', '100_2026-27'],
    ['..', 'Campana_2026-27'],
])('the tournament %s has the file name %s', (name, expected) => {
    expect(getTournamentFileName(name, '2026–27')).toBe(expected);
});
