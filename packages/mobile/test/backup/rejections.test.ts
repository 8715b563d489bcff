import { LIMITS, type Match, type Play } from '@campana/rules';
import { describeBackupError } from '../../src/backup/describeBackupError';
import { planRestore } from '../../src/backup/planRestore';
import { wordsIn } from '../../src/i18n/words';
import type { PickedFile } from '../../src/services/sharing';
import { buildBackupText } from '../support/backupText';
import { MemoryStore } from '../support/memoryStore';
import { playProMatch } from '../support/proMatch';
import { createPickedFile } from '../support/standIns';

jest.mock('expo-localization', () => ({}));

const MATCH = playProMatch();
const VALID_TEXT = buildBackupText([MATCH]);
const MATCH_LABEL = 'Match 1 (Los Aromos v Tres Lagunas)';

const getErrorMessage = (file: PickedFile) =>
    planRestore(new MemoryStore(), file).then(
        () => 'accepted',
        (error) => describeBackupError(error, 'backup.errors.readFailed', wordsIn('en'))
    );
const editEnvelope = (change: object) => JSON.stringify({ ...JSON.parse(VALID_TEXT), ...change });
const editPlays = (type: Play['type'], change: object) => ({
    plays: MATCH.plays.map((play) => (play.type === type ? { ...play, ...change } : play)),
});
const editTeamA = (change: object) => ({ teams: { ...MATCH.teams, A: { ...MATCH.teams.A, ...change } } });
const buildNotes = (count: number, text: string): Play[] =>
    Array.from({ length: count }, (_, index) => ({ ...MATCH.plays[0]!, id: `note-${index}`, type: 'note', text }));

it.each([
    ['empty', '', 'That file is empty.'],
    ['only white space', '\uFEFF \r\n', 'That file is empty.'],
    ['cut off in its header', VALID_TEXT.slice(0, 5), 'That file is cut off or damaged.'],
    ['cut off at its end', VALID_TEXT.slice(0, -2), 'That file is cut off or damaged.'],
    ['preceded by other text', `// saved on Sunday\n${VALID_TEXT}`, 'That file is cut off or damaged.'],
    ['a PDF', '%PDF-1.7 \uFFFD', 'That file is not a Campana backup.'],
    ['other JSON', '{"version":1,"matches":[]}', 'That file is not a Campana backup.'],
    ['JSON null', 'null', 'That file is not a Campana backup.'],
    ['of a newer version', editEnvelope({ version: 2, matches: {} }), 'made by a newer version of Campana'],
    ['without matches', editEnvelope({ matches: undefined }), '“matches” is missing or not valid'],
    ['in UTF-16', Buffer.from(VALID_TEXT, 'utf16le').toString(), 'encoding other than UTF-8'],
    ['in Latin-1', Buffer.from(VALID_TEXT.replace('Aromos', 'Ñandúes'), 'latin1').toString(), 'encoding other than UTF-8'],
    ['repeating a match', editEnvelope({ matches: [MATCH, MATCH] }), 'Match 2 (Los Aromos v Tres Lagunas) is in the file twice.'],
    ['holding a match with no teams', editEnvelope({ matches: [MATCH, {}] }), 'Match 2: “id” is missing or not valid.'],
])('rejects a file that is %s', async (_, text, expectedMessage) => {
    expect(await getErrorMessage(createPickedFile(text))).toContain(expectedMessage);
});

it.each([
    ['a missing player', editPlays('throwIn', { playerId: 'missing' }), 'a play or the award names a player who is not'],
    ['a player of the other team', editPlays('throwIn', { playerId: 'm-B1' }), 'a play or the award names a player who is not'],
    ['an award for a missing player', { playerOfMatchId: 'missing' }, 'a play or the award names a player who is not'],
    ['a play in a missing chukker', editPlays('throwIn', { chukkerNumber: 3 }), 'a chukker is missing'],
    ['no first chukker', { chukkers: MATCH.chukkers.slice(1), plays: [] }, 'a chukker is missing'],
    ['a goal from a missing foul', { plays: MATCH.plays.filter(({ type }) => type !== 'foul') }, 'a penalty and its goal'],
    ['a scored penalty with no goal', editPlays('goal', { foulId: null }), 'a penalty and its goal'],
    ['a goal for no team', editPlays('goal', { side: null }), 'a play lacks its team'],
    ['a duplicate play id', editPlays('goal', { id: 'same' }), 'two teams, players, chukkers or plays share an id'],
    ['a duplicate team id', editTeamA({ id: MATCH.teams.B.id }), 'two teams, players, chukkers or plays share an id'],
    ['a PRO team with no players', { ...editTeamA({ players: [] }), plays: [] }, 'a line-up lacks or repeats a position'],
    ['a live status after the final bell', { status: 'live' }, 'its clock and its status do not agree'],
    ['a date that does not exist', { date: '2027-02-31' }, '“date” is missing or not valid'],
    ['an id that is not a route segment', { id: 'a/b' }, '“id” is missing or not valid'],
    ['nine chukkers', { chukkerCount: 9 }, '“chukkerCount” is missing or not valid'],
    ['a named colour', editTeamA({ colorHex: 'red' }), '“teams.A.colorHex” is missing or not valid'],
    ['a negative time', editPlays('throwIn', { clockMs: -1 }), '“plays.0.clockMs” is missing or not valid'],
    [
        'a name that is too long',
        editTeamA({ players: [{ id: 'p', name: 'x'.repeat(61) }] }),
        '“teams.A.players.0.name” passes the limit of 60',
    ],
    ['too many plays', { plays: buildNotes(LIMITS.plays + 1, 'x') }, '“plays” passes the limit of 2000'],
])('names the match that has %s', async (_, change, expectedCause) => {
    const text = editEnvelope({ matches: [{ ...MATCH, ...change }] });
    expect(await getErrorMessage(createPickedFile(text))).toContain(`${MATCH_LABEL}: ${expectedCause}`);
});

it('rejects an oversized file without reading it', async () => {
    const readText = jest.fn();
    expect(await getErrorMessage({ byteCount: 100_000_001, readText })).toContain('larger than 100 MB');
    expect(readText).not.toHaveBeenCalled();
});

it('does not write a backup whose UTF-8 size passes the limit', () => {
    // Each "€" takes three bytes, so these are 104 MB in 42 million characters.
    const plays = buildNotes(LIMITS.plays, '€'.repeat(LIMITS.noteLength));
    const matches = Array.from({ length: 32 }, (_, index): Match => ({ ...MATCH, id: `match-${index}`, plays }));
    expect(() => buildBackupText(matches)).toThrow('backupTooLarge');
});
