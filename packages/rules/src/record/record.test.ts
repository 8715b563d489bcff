import fc from 'fast-check';
import { shortMatch } from '../../test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '../../test/publishedMatches';
import { formatScore } from '../score/score';
import { computeMatchStats } from '../stats';
import { chukkerRecords, recordFileName } from '.';

function fileNameOf(a: string, b: string) {
    const { match } = shortMatch();
    return recordFileName({ ...match, teams: { A: { ...match.teams.A, name: a }, B: { ...match.teams.B, name: b } } });
}

test('a file is named for the date and the teams, in any script', () => {
    expect(fileNameOf("Ñandú & <b>O'Brien</b> / 2", 'La Dolfina')).toBe('2027-01-07_Nandu-b-OBrien-b-2_La-Dolfina');
    expect(fileNameOf('../..', '天津')).toBe('2027-01-07_A_天津');
});

test('any names give a name that every file system takes', () => {
    const name = fc.oneof(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), fc.string(), fc.constant('𠮷'.repeat(30)));
    fc.assert(
        fc.property(name, name, (a, b) => {
            expect(fileNameOf(a, b)).not.toMatch(/[\p{C}\s/\\:*?"<>|%#.]/u);
            expect(Buffer.byteLength(`${fileNameOf(a, b)}.pdf`)).toBeLessThanOrEqual(255);
        }),
        { seed: 7 }
    );
});

test.each(PUBLISHED_MATCHES)("each chukker's last goal shows the published score of the $tournament", (published) => {
    const chukkers = chukkerRecords(playPublished(published).match);
    const atLastGoals = chukkers.map(({ plays }) => plays.findLast(({ score }) => score)!.score!);
    expect(atLastGoals.map((score) => formatScore(score, '-')).join(', ')).toBe(published.progression.replace(/\(.*\) /, ''));
    expect(chukkers.map(({ score }) => score)).toEqual(atLastGoals);
});

test('extra time that an edit has voided is listed with no score, and gives no player a goal', () => {
    const driver = shortMatch({ chukkerCount: 1, mode: 'pro' }).withLineups().playChukker().startChukker().wait(5).goal('B', 'B1');
    driver.addManually({ type: 'goal', side: 'A', chukkerNumber: 1, clockMs: 1000 });
    expect(chukkerRecords(driver.match)[1]).toMatchObject({ score: null, plays: [{ score: null }, { score: null }] });
    expect(computeMatchStats(driver.match).B.players[0]?.goals).toBe(0);
});
