import { playProMatch } from '../packages/mobile/test/support/proMatch';
import { MatchDriver, SETUP } from '../packages/rules/test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '../packages/rules/test/publishedMatches';
import { coloursIn, getStagedPictureText, sharedPdf, sharedPicture } from './support/record';
import { expect, test } from './support/test';

const NAVY = '#0A1628';
const AMBER = '#F5A623';
const SCORE_PATTERN = /[\d½]+–[\d½]+/g;

test('the PDF holds the score, line-ups with handicaps, officials, progression, play-by-play and observations', async ({ app }) => {
    const officials = ['Helena Voss', "Ñandú & <b>O'Brien</b> / 2", 'Peter Ashdown'];
    const match = { ...playPublished(PUBLISHED_MATCHES[0]!).match, officials };
    await app.open(`/match/${match.id}/summary`, [match]);
    await app.expectScore(13, 12);
    await app.page.getByRole('textbox', { name: 'Observations' }).pressSequentially('Soft ground.\nNo <i>injuries</i>.');
    await app.tap(/^Player of the Match/, /^Player A3/);
    await expect(app.button(/^Player of the Match, Player A3/)).toBeVisible();
    await app.killFor(1);

    await app.tap('Share PDF');
    const { pages, text } = await sharedPdf(app);
    for (const onScoreSheet of [
        '7 January 2027 Copa República final',
        'Los Aromos 13 12 Tres Lagunas Won by Los Aromos',
        'Score 5–0 7–2 8–3 8–5 9–7 11–10 13–12',
        '3 Player A3 7',
        '3 Player B3 9',
        'Handicap start 5 Team 16 13',
        'Team 21 12',
        'Player of the Match Player A3',
        "Helena Voss Umpire Ñandú & <b>O'Brien</b> / 2 Umpire Peter Ashdown Referee",
    ]) {
        expect(pages[0]).toContain(onScoreSheet);
    }
    expect(text).toContain('Soft ground. No <i>injuries</i>.');
    expect(text).toContain("C1 1' Los Aromos 6–0");
    expect(text).toContain("C6 1' Tres Lagunas 13–12 C6 7' Final bell, 7:00");
});

for (const published of PUBLISHED_MATCHES) {
    test(`${published.tournament} has its published result in Summary, the picture and the PDF`, async ({ app }) => {
        const runningScores = published.progression.replaceAll('-', '–').match(SCORE_PATTERN)!;
        const [goalsA, goalsB] = runningScores.at(-1)!.split('–');
        const { match } = playPublished(published);
        await app.open(`/match/${match.id}/summary`, [match]);
        await app.expectScore(goalsA!, goalsB!);
        await expect(app.page.getByTestId(/^progression-\d+$/)).toHaveText(runningScores);

        const pictureText = await getStagedPictureText(app);
        await sharedPicture(app);
        await app.tap('Close', 'Share PDF');
        const [scoreSheetText] = (await sharedPdf(app)).pages;
        expect(pictureText).toContain(`Los Aromos ${goalsA} Tres Lagunas ${goalsB} Won by Los Aromos`);
        expect(scoreSheetText).toContain(`Los Aromos ${goalsA} ${goalsB} Tres Lagunas Won by Los Aromos`);
        for (const text of [pictureText, scoreSheetText]) {
            const progressionText = text?.match(/CHUKKER BY CHUKKER.*MOMENTUM/)?.[0];
            expect(progressionText?.match(SCORE_PATTERN)).toEqual(runningScores);
        }
    });
}

test("the PDF's grid has each player's goals under their chukkers", async ({ app }) => {
    const driver = new MatchDriver({ chukkerCount: 2 }).withLineups();
    driver.startChukker().goal('A', 'A3').wait(2).goal('A', 'A3').wait(450);
    driver.startChukker().goal('A', 'A3').wait(2).goal('A').wait(450);
    const { match } = driver.do({ type: 'finishMatch' });
    await app.open(`/match/${match.id}/summary`, [match]);
    await app.tap('Share PDF');
    const { text } = await sharedPdf(app);
    expect(text).toContain('Los Aromos Hcp 1 2 Goals');
    expect(text).toContain('3 Player A3 6 2 1 3');
    expect(text).toContain('Other goals 1 1 Team 16 2 2 4');
});

test('a PRO picture and PDF hold team and player tables, substitutions and sendings-off', async ({ app }) => {
    const match = playProMatch();
    await app.open(`/match/${match.id}/summary`, [match]);

    const pictureText = await getStagedPictureText(app);
    await sharedPicture(app);
    await app.tap('Close', 'Share PDF');
    const pdfText = (await sharedPdf(app)).text;
    for (const text of [pictureText, pdfText]) {
        for (const expected of [
            '4 Goals 2 2 Field goals 2 2 Penalty goals 0',
            '2/3 · 67% Penalties converted — 1/1 · 100% Penalty 2 — 1/2 · 50% Penalty 4 —',
            '1 Fouls committed 3 1 Throw-ins won 0 0 Corners 1 3 Longest streak 2',
            '3 1 2 2/3 · 67% 0 1 0 3 Penalty 2: 1/1 (100%) · Penalty 4: 1/2 (50%)',
            'Other goals 1',
            "C2 1' Tres Lagunas · Substitution · No. 4 · Player B5 on, Player B4 off",
            "C2 1' Tres Lagunas · Sent off · Player B2",
        ]) {
            expect(text).toContain(expected);
        }
    }
    expect(pdfText).toMatch(/SIGNATURES.*TEAM STATISTICS.*PLAYER STATISTICS.*SENDINGS-OFF.*PLAY-BY-PLAY/);
});

test('a name with markup stays text in both records and gives a valid file name', async ({ app }) => {
    const name = "Ñandú & <b>O'Brien</b> / 2";
    const driver = new MatchDriver({ chukkerCount: 1, teams: { ...SETUP.teams, A: { ...SETUP.teams.A, name } } });
    const { match } = driver.playChukker('A').do({ type: 'finishMatch' });
    await app.open(`/match/${match.id}/summary`, [match]);

    const pictureText = await getStagedPictureText(app);
    await sharedPicture(app);
    await app.tap('Close', 'Share PDF');
    for (const text of [pictureText, (await sharedPdf(app)).text]) {
        for (const expected of [`Won by ${name}`, `MOMENTUM ${name}`, `C1 1' ${name} 1–0`]) expect(text).toContain(expected);
    }
    await expect(app.text('2027-01-07_Nandu-b-OBrien-b-2_Tres-Lagunas.pdf')).toBeVisible();
});

test('offline, a full match is completed and its image shared', async ({ app, context }) => {
    await app.open();
    await app.page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await app.setUpMatch({ chukkers: 2, minutes: 1 });
    await app.tap('Start');
    await app.goals('AB');
    await app.skip(90);
    await app.expectPhase('Ended');
    await app.run(1);
    await app.tap('Start chukker 2');
    await app.run(1);
    await app.goals('A');
    await app.skip(60);
    await app.expectPhase('Ended');
    await app.run(1);
    await app.tap('Finish match');
    await expect(app.page).toHaveURL(/summary$/);
    await app.expectScore(2, 1);
    await expect(app.id('progression-1')).toHaveText('1–1');

    await app.tap('Share image');
    const picture = await sharedPicture(app);
    expect(picture.width).toBe(1080);
    expect(coloursIn(picture, picture.height - 60, picture.height)).toEqual(expect.arrayContaining([NAVY, AMBER]));
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download')]);
    expect(download.suggestedFilename()).toMatch(/^2027-01-07_.+_.+\.png$/);
    await app.tap('Close');
    await expect(app.button('Share image')).toBeEnabled();
});

test.describe('on a small, dense, dark screen', () => {
    test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2.625, colorScheme: 'dark' });

    test('a very long match gives a light picture that a phone can capture, and a PDF with every play', async ({ app }) => {
        const driver = new MatchDriver({ mode: 'pro', chukkerCount: 1 }).withLineups().startChukker();
        for (let note = 1; note <= 150; note++)
            driver.wait(1).log({ type: 'note', text: `[${note} ${'word '.repeat(40)}${note}]` });
        const { match } = driver.goal('A', 'A1').wait(450).do({ type: 'finishMatch' });
        await app.open(`/match/${match.id}/summary`, [match]);

        await app.tap('Share image');
        const picture = await sharedPicture(app);
        expect(picture.width).toBeGreaterThanOrEqual(1080);
        expect(picture.width).toBeLessThan(1090);
        expect(picture.height).toBeLessThan(8192);
        expect(coloursIn(picture, 0, 400)).toContain(SETUP.teams.A.colorHex);
        expect(coloursIn(picture, picture.height - 110, picture.height - 100)).toEqual(['#FFFFFF']);
        expect(coloursIn(picture, picture.height - 60, picture.height)).toContain(AMBER);

        await app.tap('Close', 'Share PDF');
        const pages = (await sharedPdf(app)).pages.filter((page) => page.includes('word'));
        expect(pages.flatMap((page) => page.match(/\[(\d+) (word ){40}\1\]/g) ?? [])).toHaveLength(150);
        for (const page of pages) expect(page).toMatch(/^(\d+ \/ \d+ )?(.*PLAY-BY-PLAY )?Chukker 1\b.*(\]|7:00)$/);
    });
});
