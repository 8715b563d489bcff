import { setupOf, squadAt, stampAt, type Position } from '..';
import { proMatchUnderWay, shortMatch, type MatchDriver } from '../../test/matchDriver';

const sentOff = (label: string) => ({ type: 'sentOff', side: 'A', playerId: `m-${label}` }) as const;
const comesOn = (label: string, position: Position) =>
    ({ type: 'substitution', side: 'A', playerId: `m-${label}`, position }) as const;

/** The field, then the bench. */
function squad({ match, now }: MatchDriver) {
    const { onField, bench } = squadAt(match, 'A', stampAt(match, now));
    return [onField, bench].map((players) => players.map(({ id }) => id.slice(-2)).join(' '));
}

test('a substitute takes over a position, and the replaced player can return', () => {
    const driver = proMatchUnderWay().log(comesOn('A5', 2));
    expect(driver.lastPlay.playerOutId).toBe(driver.playerId('A2'));
    expect(squad(driver)).toEqual(['A1 A5 A3 A4', 'A2 A6']);
    expect(squad(driver.log(comesOn('A2', 4)))).toEqual(['A1 A5 A3 A2', 'A4 A6']);
});

test('a play names only a player who could have made it', () => {
    const driver = proMatchUnderWay().log(sentOff('A2'));
    expect(() => driver.goal('A', 'A5')).toThrow('playerNotOnField');
    expect(() => driver.goal('A', 'B1')).toThrow('playerNotInTeam');
    expect(() => driver.log(comesOn('A1', 2))).toThrow('playerAlreadyOnField');
    expect(() => driver.log(comesOn('A2', 2))).toThrow('playerSentOff');
    expect(() => driver.log({ type: 'foul', side: 'A', executorId: driver.playerId('A2') })).toThrow('playerSentOff');
});

test('a play from before a sending-off can name the player, and undoing the sending-off restores them', () => {
    const driver = proMatchUnderWay().log(sentOff('A2'));
    driver.addManually({ type: 'goal', side: 'A', playerId: driver.playerId('A2'), chukkerNumber: 1, clockMs: 9000 });
    expect(squad(driver)).toEqual(['A1 A3 A4', 'A5 A6']);
    expect(squad(driver.do({ type: 'undo' }, { type: 'undo' }))).toEqual(['A1 A2 A3 A4', 'A5 A6']);
});

test("a sent-off player's position is filled with nobody coming off, unless the sending-off is deleted", () => {
    const driver = proMatchUnderWay().log(sentOff('A2'));
    const playId = driver.lastPlay.id;
    expect(driver.log(comesOn('A5', 2)).lastPlay.playerOutId).toBeNull();
    const restore = driver.remove({ type: 'deletePlay', playId });
    expect(driver.lastPlay.playerOutId).toBe(driver.playerId('A2'));
    expect(driver.do(restore).lastPlay.playerOutId).toBeNull();
});

test("a sending-off put before the player's goal is refused, naming the goal", () => {
    const driver = proMatchUnderWay().goal('A', 'A2');
    const draft = { ...sentOff('A2'), chukkerNumber: 1, clockMs: 5000 };
    expect(driver.refusalOf({ type: 'addPlay', draft, manual: true })).toEqual({ code: 'playerSentOff', play: driver.lastPlay });
});

test('in Referee Mode a substitute can score, and that blocks nothing once the match is PRO', () => {
    const driver = shortMatch().withLineups().startChukker().goal('A', 'A5');
    expect(driver.do({ type: 'editSetup', setup: { ...setupOf(driver.match), mode: 'pro' } }).goal('B', 'B1').score).toBe('1-1');
});
