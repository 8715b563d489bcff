import { nameKey, setupOf, type Player } from '..';
import { MatchDriver } from '../../test/matchDriver';

const lineup = (...players: Partial<Player>[]) =>
    ({
        type: 'setLineups',
        lineups: {
            A: players.map((player, index) => ({ id: `p${index}`, name: 'Ana', handicap: null, position: null, ...player })),
            B: [],
        },
    }) as const;

test('starters come first, in position order, and empty rows are dropped', () => {
    const { match } = new MatchDriver().do(
        lineup({ name: 'Sol' }, { name: ' Eva ', position: 3 }, { name: ' ', position: 2 }, { position: 1 })
    );
    expect(match.teams.A.players.map((player) => player.name)).toEqual(['Ana', 'Eva', 'Sol']);
});

test.each<[string, Partial<Player>[], string]>([
    ['a handicap of 11', [{ handicap: 11 }], 'invalidHandicap'],
    ['a handicap of -3', [{ handicap: -3 }], 'invalidHandicap'],
    ['a handicap of 1.5', [{ handicap: 1.5 }], 'invalidHandicap'],
    ['too long a name', [{ name: 'x'.repeat(61) }], 'nameTooLong'],
    ['two players in one position', [{ position: 1 }, { position: 1 }], 'invalidSetup'],
    ['nine substitutes', Array(9).fill({}), 'tooManySubstitutes'],
])('a line-up with %s is refused', (_, players, code) => {
    expect(new MatchDriver().refusalOf(lineup(...players))?.code).toBe(code);
});

test('a match needs a name at each position to start as PRO or to become it', () => {
    expect(new MatchDriver({ mode: 'pro' }).refusalOf({ type: 'beginMatch' })?.code).toBe('lineupIncomplete');
    const driver = new MatchDriver().startChukker();
    const becomePro = { type: 'editSetup', setup: { ...setupOf(driver.match), mode: 'pro' } } as const;
    expect(driver.refusalOf(becomePro)?.code).toBe('lineupIncomplete');
    expect(driver.withLineups().do(becomePro).match.mode).toBe('pro');
});

test('a player named in a play cannot be removed', () => {
    const driver = new MatchDriver().withLineups().startChukker().goal('A', 'A1');
    expect(driver.refusalOf(lineup())).toEqual({ code: 'playerNotInTeam', play: driver.lastPlay });
});

test('the Player of the Match is always someone in the line-ups', () => {
    const driver = new MatchDriver().withLineups();
    const choose = { type: 'setPlayerOfMatch', playerId: driver.playerId('A1') } as const;
    expect(driver.do(choose).do(lineup()).match.playerOfMatchId).toBeNull();
    expect(driver.refusalOf(choose)?.code).toBe('noSuchPlayer');
});

test('names match whatever their case, accents, spacing and apostrophes', () => {
    expect(nameKey(' INÉS  O’Neill')).toBe(nameKey("ines o'neill"));
});
