import { SIDES, type Side } from '@campana/rules';
import { MatchDriver } from '../packages/rules/test/matchDriver';
import type { App } from './support/App';
import { chooseTeam, enterPenalty, enterSendingOff, enterSubstitution, fillTime, submitSheet } from './support/playEntry';
import { sharedPdf } from './support/record';
import {
    EXPECTED_CHUKKER_4_STATS,
    EXPECTED_PLAYER_STATS,
    EXPECTED_PROGRESSION,
    EXPECTED_TEAM_STATS,
    PLAYS_BY_CHUKKER,
    STAT_KEYS,
    type RecordedPlay,
} from './support/recordedMatch';
import { expect, test } from './support/test';

const { match } = new MatchDriver({ mode: 'pro' }).withLineups().do({ type: 'beginMatch' });

async function enterPlay(app: App, play: RecordedPlay) {
    switch (play.type) {
        case 'goal':
            return submitSheet(app, new RegExp(`^Goal ${play.side}`), new RegExp(`^\\d Player ${play.player}`));
        case 'ownGoal':
            return submitSheet(app, new RegExp(`^Goal ${play.side}`), 'Own goal');
        case 'throwIn': {
            const winner = play.player ? new RegExp(`^\\d Player ${play.player}`) : match.teams[play.side].name;
            return submitSheet(app, 'Event', 'Throw-in', winner);
        }
        case 'penalty':
            return enterPenalty(app, play);
        case 'openPenaltyScored':
            await app.tap('Scored');
            return expect(app.id('open-penalty')).toHaveCount(0);
        case 'substitution':
            return enterSubstitution(app, play.side, play.position, play.player);
        case 'sentOff':
            return enterSendingOff(app, play.side, play.player);
        case 'accident':
            await app.tap('Event', 'Accident');
            await chooseTeam(app, play.side);
            return submitSheet(app, new RegExp(`^\\d Player ${play.player}`), 'Save');
        case 'note':
            await app.tap('Event', 'Note');
            await app.page.getByRole('textbox', { name: 'Note' }).fill(play.text);
            return submitSheet(app, 'Save');
    }
}

async function enterChukker(app: App, plays: RecordedPlay[]) {
    let elapsedSeconds = 0;
    for (const play of plays) {
        const [minutes, seconds] = play.time.split(':').map(Number);
        const playSeconds = minutes! * 60 + seconds!;
        await app.skip(playSeconds - elapsedSeconds);
        elapsedSeconds = playSeconds;
        await enterPlay(app, play);
    }
    await app.skip(match.chukkerSeconds + match.graceSeconds - elapsedSeconds);
    await app.expectPhase('Ended');
    await app.skip(match.intervalSeconds);
}

/** Changes a scorer, adds a goal that the recorder missed, and deletes a disallowed goal. */
async function correctPlays(app: App) {
    await app.tap('Play-by-play', 'Goals');
    await submitSheet(app, /^C1 7', Goal, .*Player A2/, '1 Player A1', 'Save');

    await app.tap('Add play manually');
    await fillTime(app, 2, '3:10');
    await submitSheet(app, 'Goal', 'Los Aromos', '4 Player A4', 'Save');

    const disallowedGoal = /^C5 5', Goal, .*Player B4/;
    // The list is virtualised, so the row exists only after scrolling near it.
    await app.page.mouse.move(195, 400);
    await expect(async () => {
        await app.page.mouse.wheel(0, 400);
        await expect(app.button(disallowedGoal)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 10_000 });
    await submitSheet(app, disallowedGoal, 'Delete');
    await app.tap('Back');
}

async function expectTeamStats(app: App, expected: Record<Side, string[]>) {
    for (const side of SIDES) {
        const testId = new RegExp(`^team-stat-(${STAT_KEYS.join('|')})-${side.toLowerCase()}$`);
        await expect(app.page.getByTestId(testId).filter({ visible: true })).toHaveText(expected[side]);
    }
}

async function expectPlayerStats(app: App) {
    await expect(app.id('player-stats-row')).toHaveCount(Object.keys(EXPECTED_PLAYER_STATS).length);
    for (const [player, expected] of Object.entries(EXPECTED_PLAYER_STATS)) {
        const row = app.id('player-stats-row').filter({ hasText: `Player ${player}` });
        await expect(row.getByTestId(/^player-stat-/)).toHaveText(expected);
    }
}

function expectPdfFigures(pdfText: string) {
    expect(pdfText).toContain(`Score ${EXPECTED_PROGRESSION.join(' ')}`);
    const labels = [
        'Goals',
        'Field goals',
        'Penalty goals',
        'Penalties converted',
        'Fouls committed',
        'Throw-ins won',
        'Corners',
        'Longest streak',
    ];
    for (const [index, label] of labels.entries()) {
        expect(pdfText).toContain(` ${EXPECTED_TEAM_STATS.A[index]} ${label} ${EXPECTED_TEAM_STATS.B[index]} `);
    }
    for (const [player, expected] of Object.entries(EXPECTED_PLAYER_STATS)) {
        expect(pdfText).toMatch(new RegExp(`Player ${player} (Sub )?${expected.join(' ')} `));
    }
}

test('a six-chukker match entered through the screens has the expected figures in Stats and the PDF', async ({ app }) => {
    test.slow();
    await app.open(`/match/${match.id}/live`, [match]);
    for (const [index, plays] of PLAYS_BY_CHUKKER.entries()) {
        await app.tap(index === 0 ? 'Start' : `Start chukker ${index + 1}`);
        await test.step(`chukker ${index + 1}`, () => enterChukker(app, plays));
    }
    await app.tap('Finish match');
    await expect(app.page).toHaveURL(/summary$/);
    await correctPlays(app);

    await app.tap('Stats');
    await expectTeamStats(app, EXPECTED_TEAM_STATS);
    await app.tap('Players');
    await expectPlayerStats(app);
    await app.tap('Teams', 'Chukker 4');
    await expectTeamStats(app, EXPECTED_CHUKKER_4_STATS);

    await app.tap('Back', 'Share PDF');
    expectPdfFigures((await sharedPdf(app)).text);
});
