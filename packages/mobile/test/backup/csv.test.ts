import type { Match } from '@campana/rules';
import { MatchDriver, shortMatch } from '@campana/rules/test/matchDriver';
import { buildCsvRows, type CsvKind } from '../../src/export/buildCsvRows';
import { formatCsv } from '../../src/export/formatCsv';
import { wordsIn } from '../../src/i18n/words';
import { MemoryStore } from '../support/memoryStore';
import { playProMatch } from '../support/proMatch';

jest.mock('expo-localization', () => ({}));

/** Returns each row as an object keyed by heading. */
async function buildRecords(kind: CsvKind, matches: Match[], words = wordsIn('en')) {
    const store = new MemoryStore();
    await store.saveAll(matches);
    const [headings, ...rows] = await buildCsvRows(store, { kind, matchIds: matches.map(({ id }) => id), words });
    return rows.map((row) => Object.fromEntries(row.map((cell, index) => [headings![index], cell])));
}

describe('formatCsv', () => {
    it('writes a byte-order mark, CRLF and quotes', () => {
        expect(formatCsv([['Peña, "Tito"', null, 2.5], ['b']], '.')).toBe('\uFEFF"Peña, ""Tito""",,2.5\r\nb\r\n');
    });

    it('uses semicolons and decimal commas where the device does', () => {
        expect(formatCsv([['a;b', 2.5, -1]], ',')).toBe('\uFEFF"a;b";2,5;-1\r\n');
    });

    it.each(['=1+1', '+54', '-1', '@club', '=A1\nsecond line'])('escapes the text %j', (text) => {
        expect(formatCsv([[text]], '.')).toBe(`\uFEFF"'${text}"\r\n`);
    });

    it('leaves a negative number unescaped', () => {
        expect(formatCsv([[-1]], '.')).toBe('\uFEFF-1\r\n');
    });
});

describe('the plays table', () => {
    it('lists a foul under the offender', async () => {
        const records = await buildRecords('plays', [playProMatch()]);
        expect(records.find((record) => record.Outcome === 'Missed')).toEqual({
            Date: '2027-01-07',
            Tournament: '',
            Venue: '',
            'Team A': 'Los Aromos',
            'Team B': 'Tres Lagunas',
            Status: 'Finished',
            Chukker: 1,
            'Minutes played': 0,
            Seconds: 6,
            Play: 'Foul',
            Team: 'Tres Lagunas',
            Player: 'Player B2',
            Penalty: 'Penalty 4',
            'Taken by': 'Player A3',
            Outcome: 'Missed',
            'Score A': 2,
            'Score B': 0,
            Detail: 'By Player B2, taken by Player A3, missed',
        });
    });

    it('starts the running score from the handicap start', async () => {
        const { match } = shortMatch({ format: 'handicap' })
            .do({ type: 'setHandicapStart', start: { A: 0, B: 1.5 } })
            .playChukker('A');
        expect((await buildRecords('plays', [match]))[0]).toMatchObject({ 'Score A': 1, 'Score B': 1.5 });
    });

    it('follows the language of the app', async () => {
        const [record] = await buildRecords('plays', [shortMatch().playChukker('A').match], wordsIn('es'));
        expect(record).toMatchObject({ Jugada: 'Gol', Equipo: 'Los Aromos' });
    });

    it('lists several matches in the order given', async () => {
        const matches = ['North', 'South'].map((venue) => new MatchDriver({ venue }, venue).startChukker().goal('A').match);
        expect((await buildRecords('plays', matches)).map((record) => record.Venue)).toEqual(['North', 'South']);
    });
});

describe('the players table', () => {
    it('gives every figure of a PRO match', async () => {
        const records = await buildRecords('players', [playProMatch()]);
        expect(records.find((record) => record.Player === 'Player A3')).toMatchObject({
            Team: 'Los Aromos',
            Position: 3,
            Handicap: 6,
            Goals: 3,
            'Longest streak': 3,
            'Field goals': 1,
            'Penalty goals': 2,
            'Penalties taken': 3,
            'Penalties converted': 2,
            'Fouls committed': 0,
            'Throw-ins won': 1,
            Corners: 0,
        });
    });

    it('leaves empty the figures that Referee Mode did not record', async () => {
        const [record] = await buildRecords('players', [shortMatch().withLineups().playChukker('A').match]);
        expect(record).toMatchObject({ Player: 'Player A1', Goals: null, 'Fouls committed': null });
    });
});
