import { setupOf, type MatchSetup } from '..';
import { MatchDriver, SETUP } from '../../test/matchDriver';

const edit = (driver: MatchDriver, change: Partial<MatchSetup>) =>
    driver.do({ type: 'editSetup', setup: { ...setupOf(driver.match), ...change } });
const teamA = (name: string, colorHex: string) => ({ teams: { ...SETUP.teams, A: { name, colorHex } } });

test('names and colours are stored tidily, and a chukker can last a half minute more', () => {
    const { match } = new MatchDriver({ ...teamA('  El   N\u0303andú ', '#c8102e'), officials: [' Ana '], chukkerSeconds: 390 });
    expect(match).toMatchObject({ ...teamA('El Ñandú', '#C8102E'), officials: ['Ana', '', ''], chukkerSeconds: 390 });
});

test.each<Partial<MatchSetup>>([
    { chukkerCount: 0 },
    { chukkerCount: 9 },
    { chukkerSeconds: 400 },
    { graceSeconds: 61 },
    { intervalSeconds: NaN },
    { date: '7/1/2027' },
    { date: '2027-02-31' },
    { date: '2027-13-01' },
    teamA(' ', '#C8102E'),
    teamA('Los Aromos', 'red'),
])('%j is refused', (change) => {
    expect(() => new MatchDriver(change)).toThrow('invalidSetup');
});

test('a name can have 60 characters and no more', () => {
    expect(new MatchDriver({ venue: 'x'.repeat(60) }).match.venue).toHaveLength(60);
    expect(() => new MatchDriver({ venue: 'x'.repeat(61) })).toThrow('nameTooLong');
});

test('once play begins the clock is fixed, and names stay editable', () => {
    const driver = edit(new MatchDriver().withLineups().do({ type: 'beginMatch' }), { chukkerCount: 4 }).do({ type: 'start' });
    expect(() => edit(driver, { chukkerCount: 5 })).toThrow('clockLocked');
    const before = driver.match.teams.A;
    expect(edit(driver, teamA('La Loma', '#000000')).match.teams.A).toEqual({ ...before, name: 'La Loma', colorHex: '#000000' });
});

test('observations have a limit, and commands given together apply all or none', () => {
    const driver = new MatchDriver();
    expect(driver.refusalOf({ type: 'beginMatch' }, { type: 'setObservations', text: 'x'.repeat(5001) })?.code).toBe(
        'observationsTooLong'
    );
    expect(driver.do({ type: 'setObservations', text: 'x'.repeat(5000) }).match.status).toBe('setup');
});
