import { MatchDriver, proMatchUnderWay, SETUP } from '../packages/rules/test/matchDriver';
import type { App } from './support/App';
import {
    chooseTeam,
    enterPenalty,
    enterSendingOff,
    enterSubstitution,
    expectPlayerChoices,
    fillPenalty,
    fillTime,
    getPlayerChoice,
    getSheet,
    submitSheet,
} from './support/playEntry';
import { expect, test } from './support/test';

/** Team A leads 2–1 ten seconds into chukker 4, after one goal in each earlier chukker. */
const createMatchInChukker4 = () =>
    new MatchDriver({ mode: 'pro' }).withLineups().playChukker('A').playChukker('B').playChukker('A').startChukker().wait(10);

function createMatchWithOpenPenalty() {
    const driver = proMatchUnderWay();
    return driver.log({ type: 'foul', side: 'A', penalty: 'p3', executorId: driver.playerId('A3') }).wait(5);
}

async function expectPlayRows(app: App, expected: RegExp[]) {
    await app.tap('Play-by-play');
    await expect(app.id('play-row')).toHaveText(expected);
}

/** From Play-by-play, fills in a goal by B2 without saving it. */
async function fillManualGoal(app: App, chukkerNumber: number, time: string) {
    await app.tap('Add play manually');
    await fillTime(app, chukkerNumber, time);
    await app.tap('Goal', 'Tres Lagunas', '2 Player B2');
}

test.describe('tap budgets from Live', () => {
    test('a goal counts at the first tap, and has its scorer at the second', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await app.tap(/^Goal A/);
        await app.expectScore(1, 0);
        await submitSheet(app, '3 Player A3');
        await expectPlayRows(app, [/Goal.*Player A3.*1–0$/]);
    });

    test('a throw-in with its winner takes 3 taps', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await submitSheet(app, 'Event', 'Throw-in', '2 Player B2');
        await expectPlayRows(app, [/Throw-in.*Tres Lagunas · Won by Player B2/]);
    });

    test('a foul with every detail takes 8 taps', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await submitSheet(app, 'Event', 'Foul', 'Los Aromos', 'Penalty 3', '2 Player B2', '4 Player A4', 'Missed', 'Save');
        await expectPlayRows(app, [/Foul · Penalty 3.*By Player B2, taken by Player A4, missed/]);
    });

    test('an open penalty is settled in 1 tap', async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty());
        await app.tap('Scored');
        await expect(app.id('open-penalty')).toHaveCount(0);
        await expectPlayRows(app, [/0:10.*Foul.*scored$/, /0:15.*Goal · Penalty 3.*Player A3.*1–0$/]);
    });
});

test.describe('live forms', () => {
    test('none needs scrolling at 390 × 844', async ({ app }) => {
        const getOverflowHeight = () =>
            getSheet(app).evaluate((sheet) => {
                const scrollers = [...sheet.querySelectorAll('div')].filter((view) => getComputedStyle(view).overflowY === 'auto');
                return Math.max(...scrollers.map((view) => view.scrollHeight - view.clientHeight));
            });
        await app.openLive(proMatchUnderWay());
        await app.tap('Event');
        expect(await getOverflowHeight()).toBe(0);
        for (const kind of ['Foul', 'Corner', 'Throw-in', 'Accident', 'Substitution', 'Sent off', 'Note']) {
            await app.tap(kind);
            if (kind !== 'Throw-in' && kind !== 'Note') await chooseTeam(app, 'A');
            await expect(app.page.getByRole('dialog', { name: kind })).toBeInViewport({ ratio: 1 });
            expect(await getOverflowHeight(), kind).toBe(0);
            await app.tap('Back');
        }
    });

    test('a half-entered foul survives both bells, and keeps the time of its first tap', async ({ app }) => {
        await app.openLive(proMatchUnderWay().wait(45));
        await fillPenalty(app, { side: 'A', penalty: '2', offender: 'B1' });
        await app.skip(10);
        await expect(app.id('clock-strip')).toContainText('Close now');
        await app.tap('4 Player A4');
        await app.skip(30);
        await expect(app.id('clock-strip')).toContainText('Ended');
        await submitSheet(app, 'Save');
        await expectPlayRows(app, [/0:55.*Penalty 2.*By Player B1, taken by Player A4/, /First bell/, /Final bell/]);
    });

    test("the team's last taker is preselected and saved", async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty());
        await fillPenalty(app, { side: 'A', penalty: '4' });
        await expect(getPlayerChoice(app, 'Taken by', 'A3')).toHaveAttribute('aria-pressed', 'true');
        await submitSheet(app, 'Save');
        await expectPlayRows(app, [/Penalty 3/, /Penalty 4.*taken by Player A3/]);
    });
});

test.describe('a penalty goal counts once', () => {
    test('when Goal is followed by "From the penalty"', async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty());
        await submitSheet(app, /^Goal A/, /^From the penalty/);
        await expect(app.id('open-penalty')).toHaveCount(0);
        await expectPlayRows(app, [/Foul.*scored$/, /Goal · Penalty 3.*Player A3.*1–0$/]);
    });

    test('when "Scored" follows a goal entered seconds before', async ({ app }) => {
        await app.openLive(proMatchUnderWay().goal('A', 'A3').wait(5));
        await fillPenalty(app, { side: 'A', penalty: '2', outcome: 'Scored' });
        await submitSheet(app, 'Save', 'Yes, use that goal');
        await expectPlayRows(app, [/Goal · Penalty 2.*Player A3.*1–0$/, /Foul.*taken by Player A3, scored$/]);
    });

    test('when "Scored" is tapped twice', async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty());
        await app.button('Scored').dblclick();
        await expectPlayRows(app, [/Foul.*scored$/, /Goal.*1–0$/]);
    });
});

test.describe('player lists', () => {
    test('a sent-off player is not offered as the taker', async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty());
        await enterSendingOff(app, 'A', 'A3');
        await fillPenalty(app, { side: 'A', penalty: '3' });
        await expectPlayerChoices(app, 'Taken by', ['A1', 'A2', 'A4']);
    });

    test('after a substitution, the scorers include the substitute instead of the replaced player', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await enterSubstitution(app, 'B', 2, 'B6');
        await app.tap(/^Goal B/);
        await expect(app.id('pick-player').getByRole('button', { name: /Player/ })).toHaveText(['1B1', '2B6', '3B3', '4B4']);
    });

    test('the bench includes a replaced player, and excludes a sent-off one', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await enterSubstitution(app, 'A', 1, 'A5');
        await enterSendingOff(app, 'A', 'A5');
        await app.tap('Event', 'Substitution', 'Los Aromos');
        await expectPlayerChoices(app, 'Position and who comes off', ['Vacant', 'A2', 'A3', 'A4']);
        await expectPlayerChoices(app, 'Comes on', ['A1', 'A6']);
    });

    test('an unlisted substitute can be added on the spot', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        await app.tap('Event', 'Substitution', 'Los Aromos', '1 Player A1');
        await app.page.getByRole('textbox', { name: 'Someone not listed' }).fill(' Juan  Paz ');
        await submitSheet(app, 'Save');
        await expectPlayRows(app, [/· Juan Paz on, Player A1 off/]);
    });

    test('choosing a bench player clears a typed name', async ({ app }) => {
        const nameField = app.page.getByRole('textbox', { name: 'Someone not listed' });
        await app.openLive(proMatchUnderWay());
        await app.tap('Event', 'Substitution', 'Los Aromos');
        await nameField.fill('Juan');
        await app.tap('Sub Player A5');
        await expect(nameField).toHaveValue('');
    });

    test('a manual play offers whoever was on the field at its time', async ({ app }) => {
        await app.openLive(createMatchInChukker4());
        await enterSubstitution(app, 'A', 1, 'A5');
        await app.tap('Play-by-play', 'Add play manually', 'Corner', 'Los Aromos');
        await fillTime(app, 4, '0:09');
        await expectPlayerChoices(app, 'Taken by', ['A1', 'A2', 'A3', 'A4']);
        await fillTime(app, 4, '0:10');
        await expectPlayerChoices(app, 'Taken by', ['A5', 'A2', 'A3', 'A4']);
    });
});

test.describe('Play-by-play', () => {
    test('a manual goal for chukker 2 at 3:10 appears in order, and later running scores follow', async ({ app }) => {
        await app.openLive(createMatchInChukker4());
        await app.tap('Play-by-play');
        await fillManualGoal(app, 2, '3:10');
        await submitSheet(app, 'Save');
        await expect(app.id('play-row').filter({ hasText: 'Goal' })).toHaveText([
            /^C1.*1–0$/,
            /^C2.*1–1$/,
            /^C2 4'3:10.*Player B2.*added manually.*1–2$/,
            /^C3.*2–2$/,
        ]);
    });

    for (const { problem, chukkerNumber, seconds, message } of [
        { problem: 'a chukker that has not been played', chukkerNumber: 5, seconds: '00', message: /has reached chukker 4/ },
        { problem: 'a time past length plus grace', chukkerNumber: 2, seconds: '31', message: /from 0:00 to 7:30/ },
    ]) {
        test(`${problem} gets an inline error and keeps the input`, async ({ app }) => {
            await app.openLive(createMatchInChukker4());
            await app.tap('Play-by-play');
            await fillManualGoal(app, chukkerNumber, `7:${seconds}`);
            await app.tap('Save');
            await expect(getSheet(app).getByRole('alert')).toHaveText(message);
            await expect(app.id('play-chukker')).toHaveValue(String(chukkerNumber));
            await expect(app.id('play-minutes')).toHaveValue('7');
            await expect(app.id('play-seconds')).toHaveValue(seconds);
            await expect(getSheet(app)).toHaveAccessibleName('Goal');
            await expect(getSheet(app).getByRole('button', { pressed: true })).toHaveText([/Tres Lagunas/, /B2/]);
        });
    }

    test("changing a manual play's kind keeps its time and team", async ({ app }) => {
        await app.openLive(createMatchInChukker4());
        await app.tap('Play-by-play');
        await fillManualGoal(app, 2, '3:10');
        await getSheet(app).getByRole('button', { name: 'Back' }).click();
        await app.tap('Accident');
        await expect(app.id('play-minutes')).toHaveValue('3');
        await expect(getSheet(app).getByRole('button', { pressed: true })).toHaveText([/Tres Lagunas/]);
    });

    test('correcting a refused time clears its error', async ({ app }) => {
        await app.openLive(createMatchInChukker4());
        await app.tap('Play-by-play');
        await fillManualGoal(app, 2, '7:31');
        await app.tap('Save');
        await expect(getSheet(app).getByRole('alert')).toBeVisible();
        await fillTime(app, 2, '7:30');
        await expect(getSheet(app).getByRole('alert')).toHaveCount(0);
    });

    test("moving a sending-off before that player's goal is refused, naming the goal", async ({ app }) => {
        const driver = createMatchInChukker4().goal('B', 'B2').wait(20);
        await app.openLive(driver.log({ type: 'sentOff', side: 'B', playerId: driver.playerId('B2') }));
        await app.tap('Play-by-play', /Sent off/);
        await fillTime(app, 3, '1:00');
        await app.tap('Save');
        await expect(getSheet(app).getByRole('alert')).toContainText("after their sending-off: C4 1' Goal, Player B2.");
        await app.tap('Close');
        await expect(app.button(/Sent off/)).toHaveText(/^C4 1'0:30/);
    });

    test('during a match, a list just longer than the screen opens at its latest play', async ({ app }) => {
        await app.openLive(createMatchInChukker4().goal('B').goal('B', 'B4'));
        await app.tap('Play-by-play');
        // The list scrolls on animation frames, which the paused clock holds back.
        await app.run(0.5);
        await expect(app.button(/Goal, .*Player B4, 2–3$/)).toBeInViewport({ ratio: 1 });
    });

    test('each filter shows only its kinds of play', async ({ app }) => {
        await app.openLive(createMatchWithOpenPenalty().goal('B').log({ type: 'throwIn', side: 'A' }));
        await app.tap('Play-by-play');
        const expectedRows = { Goals: [/Goal/], Fouls: [/Foul/], Other: [/Throw-in/], All: [/Foul/, /Goal/, /Throw-in/] };
        for (const [filter, expected] of Object.entries(expectedRows)) {
            await app.tap(filter);
            await expect(app.id('play-row')).toHaveText(expected);
        }
    });

    for (const [filter, expectedFilter] of Object.entries({ Goals: 'Goals', Fouls: 'All' })) {
        test(`a goal added under the ${filter} filter is shown under ${expectedFilter}`, async ({ app }) => {
            await app.openLive(createMatchWithOpenPenalty());
            await app.tap('Play-by-play', filter);
            await fillManualGoal(app, 1, '0:03');
            await submitSheet(app, 'Save');
            await expect(app.text('added manually')).toBeVisible();
            await expect(app.button(expectedFilter)).toHaveAttribute('aria-pressed', 'true');
        });
    }
});

test.describe('Stats', () => {
    test('2 of 3 penalties converted reads 67%', async ({ app }) => {
        await app.openLive(proMatchUnderWay());
        for (const outcome of ['Scored', 'Missed', 'Scored'] as const) {
            await enterPenalty(app, { side: 'A', penalty: '3', outcome });
        }
        await app.tap('Stats');
        await expect(app.id('team-stat-penalties-a')).toHaveText('2/3 · 67%');
        await expect(app.id('team-stat-penalties-b')).toHaveText('—');
    });

    test("momentum draws one bar per chukker, in its winner's colour", async ({ app }) => {
        await app.openLive(createMatchInChukker4().goal('B').wait(450));
        await app.tap('Stats');
        await expect(app.page.getByTestId(/^momentum-bar-/)).toHaveCount(4);
        for (const [index, side] of (['A', 'B', 'A', 'B'] as const).entries()) {
            await expect(app.id(`momentum-bar-${index + 1}`).locator('path')).toHaveAttribute('fill', SETUP.teams[side].colorHex);
        }
    });
});
