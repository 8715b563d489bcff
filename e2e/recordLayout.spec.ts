import { LIMITS, POSITIONS } from '@campana/rules';
import { TEAMS, type SampleTeam } from '../dev/samples/clubs';
import { simulateMatch, type MatchPlan } from '../dev/samples/simulateMatch';
import { coloursIn, sharedPdf, sharedPicture } from './support/record';
import { expect, test } from './support/test';

const padName = (prefix: string) =>
    `${prefix} de la Santísima Trinidad Fernández-Ocampo y Álvarez de Toledo`.slice(0, LIMITS.nameLength).trim();

const buildLargestTeam = (team: SampleTeam): SampleTeam => ({
    ...team,
    name: padName(team.name),
    players: Array.from({ length: POSITIONS.length + LIMITS.substitutes }, (_, index) => [padName(`Juan ${index}`), 3]),
});

const SIX_CHUKKERS: MatchPlan = {
    seed: 2,
    date: '2027-01-07',
    tournament: 'Spring Cup',
    teams: { A: TEAMS.aromos, B: TEAMS.lagunas },
    goals: ['ABA', 'BBAB', 'B', 'AAA', 'BA', 'ABA'],
};
const ELEVEN_CHUKKERS: MatchPlan = { ...SIX_CHUKKERS, chukkerCount: 8, goals: [...SIX_CHUKKERS.goals, 'BB', 'AB', '', '', 'A'] };
const LONGEST_NAMES: MatchPlan = {
    ...ELEVEN_CHUKKERS,
    tournament: padName('Copa'),
    venue: padName('Cancha'),
    officials: ['Helena', 'Ramiro', 'Pedro'].map(padName),
    teams: { A: buildLargestTeam(TEAMS.aromos), B: buildLargestTeam(TEAMS.lagunas) },
    observations: 'Soft ground at the north end.\n\n'.repeat(200).slice(0, LIMITS.observationsLength),
};

const PAPERS = [
    { paper: 'A4', locale: 'en-GB', mediaBox: /MediaBox \[0 0 59[45][.\d]* 84[12]/ },
    { paper: 'Letter', locale: 'en-US', mediaBox: /MediaBox \[0 0 612 792/ },
];
const SHEET_PLANS = {
    '6 chukkers': SIX_CHUKKERS,
    '11 chukkers': ELEVEN_CHUKKERS,
    '24 players with the longest names': LONGEST_NAMES,
};

for (const { paper, locale, mediaBox } of PAPERS) {
    test.describe(`on ${paper}`, () => {
        test.use({ locale });

        for (const [description, plan] of Object.entries(SHEET_PLANS)) {
            test(`${description}: page one is the whole score sheet, and no page is blank or ends in a heading`, async ({
                app,
            }) => {
                const match = simulateMatch(plan);
                await app.open(`/match/${match.id}/summary`, [match]);
                await app.tap('Share PDF');
                const { file, pages } = await sharedPdf(app);

                expect(file.toString('latin1')).toMatch(mediaBox);
                expect(pages[0]).toMatch(
                    /Won by.*CHUKKER BY CHUKKER.*MOMENTUM.*GOALS BY CHUKKER.*Player of the Match.*OFFICIALS.*Referee/
                );
                for (const page of pages) {
                    const body = page.replace(/\d+ \/ \d+/, '').trim();
                    expect(body).not.toBe('');
                    expect(body).not.toMatch(/(PLAY-BY-PLAY|OBSERVATIONS|[Cc]hukker( \d+)?(, continued)?( \d+–\d+)?)$/);
                }
            });
        }
    });
}

const PICTURES = [
    { description: 'a Referee match', plan: { ...SIX_CHUKKERS, mode: 'referee' }, maxAspectRatio: 3.2 },
    { description: 'a PRO match of 90 plays', plan: { ...SIX_CHUKKERS, otherPlays: 12 }, maxAspectRatio: 6 },
] as const;

for (const { description, plan, maxAspectRatio } of PICTURES) {
    test(`the picture of ${description} is drawn to its last line within 1:${maxAspectRatio}`, async ({ app }) => {
        const match = simulateMatch(plan);
        await app.open(`/match/${match.id}/summary`, [match]);
        await app.tap('Share image');
        const picture = await sharedPicture(app);

        expect(picture.height / picture.width).toBeLessThan(maxAspectRatio);
        const lastLineColors = coloursIn(picture, picture.height - 160, picture.height - 125);
        const footerColors = coloursIn(picture, picture.height - 60, picture.height);
        expect(lastLineColors).toEqual(expect.arrayContaining(['#FFFFFF', '#0A1628']));
        expect(footerColors).toEqual(expect.arrayContaining(['#0A1628', '#F5A623']));
    });
}
