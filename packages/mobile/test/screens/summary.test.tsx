import type { Match } from '@campana/rules';
import { SETUP, shortMatch } from '@campana/rules/test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '@campana/rules/test/publishedMatches';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { PixelRatio, StyleSheet } from 'react-native';
import { playProMatch } from '../support/proMatch';
import { button, renderApp, tap, wait } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };
const oneChukker = () => shortMatch({ chukkerCount: 1 });
const won = oneChukker().withLineups().playChukker('ABA').do({ type: 'finishMatch' }).match;
const goldenGoal = oneChukker().playChukker('AB').playChukker('B').match;
const drawn = oneChukker().playChukker().do({ type: 'finishMatch' }).match;
const abandoned = oneChukker().startChukker().wait(5).goal('A').do({ type: 'endMatchEarly', isAbandoned: true }).match;

const proMatch = playProMatch();

const getCandidates = () => within(screen.getByTestId('pick-player')).getAllByRole('button');
const openSummary = (match: Match) => renderApp(`/match/${match.id}/summary`, { matches: [match] });

async function layOut(testId: string, height: number) {
    fireEvent(screen.getByTestId(testId, HIDDEN), 'layout', { nativeEvent: { layout: { height } } });
    await wait();
}

async function observe(text: string) {
    fireEvent.changeText(screen.getByLabelText('Observations'), text);
    await wait();
}

test.each([
    ['Won by Los Aromos', won],
    ['Won by Tres Lagunas with a golden goal', goldenGoal],
    ['Draw', drawn],
    ['Abandoned in chukker 1', abandoned],
])('Summary and the PDF both say "%s"', async (verdict, match) => {
    const { sharing } = await openSummary(match);
    expect(screen.getByText(verdict)).toBeOnTheScreen();
    await tap('Share PDF');
    expect(sharing.printed[0]).toContain(`${verdict}</div>`);
    expect(sharing.shared).toMatchObject([{ kind: 'pdf', name: '2027-01-07_Los-Aromos_Tres-Lagunas' }]);
});

test('a half-goal start counts in the score and the progression', async () => {
    await openSummary(playPublished(PUBLISHED_MATCHES[1]!).match);
    expect(screen.getByTestId('score-a')).toHaveTextContent('12');
    expect(screen.getByTestId('score-b')).toHaveTextContent('9½');
    expect(screen.getByTestId('progression-1')).toHaveTextContent('2–1½');
});

test('the Player of the Match can be named, and unnamed', async () => {
    const { store } = await openSummary(won);
    await tap(/^Player of the Match/, /^Player B2/);
    expect(button('Player of the Match, Player B2, Tres Lagunas')).toBeOnTheScreen();
    await tap(/^Player of the Match/, 'Name no one');
    expect((await store.load(won.id))?.playerOfMatchId).toBeNull();
});

test('PRO offers everyone who played as Player of the Match, best figures first', async () => {
    await openSummary(proMatch);
    await tap('Player of the Match, Choose a player, Best figures first');
    const names = getCandidates().map((candidate) => within(candidate).getByText(/^Player/).props.children);
    expect(names).toEqual(['A3', 'B1', 'B5', 'A1', 'A4', 'B3', 'B4', 'A2', 'B2'].map((label) => `Player ${label}`));
});

test('a candidate is listed with their figures', async () => {
    await openSummary(proMatch);
    await tap(/^Player of the Match/);
    expect(getCandidates()[0]).toHaveTextContent(/3 goals, 2 from penalties · penalties 2\/3 · 1 throw-in won$/);
});

test("the award card counts the player's goals from penalties", async () => {
    await openSummary(proMatch);
    await tap(/^Player of the Match/, /^Player A3/);
    expect(button('Player of the Match, Player A3, Los Aromos · 3 goals, 2 from penalties')).toBeOnTheScreen();
});

test('Referee Mode also offers the listed substitutes', async () => {
    await openSummary(won);
    await tap(/^Player of the Match/, /^Player B6/);
    expect(button('Player of the Match, Player B6, Tres Lagunas')).toBeOnTheScreen();
});

test('a Referee PDF has no statistics sections', async () => {
    const { sharing } = await openSummary(won);
    await tap('Share PDF');
    expect(sharing.printed[0]).not.toMatch(/Team statistics|Player statistics|Substitutions/);
});

test('observations save as they are typed, and stay in the field when they cannot', async () => {
    const { store } = await openSummary(won);
    const saved = async () => (await store.load(won.id))?.observations;
    await observe('Soft');
    expect(await saved()).toBe('Soft');

    await observe('x'.repeat(5001));
    expect(screen.getByText(/at most 5,?000 characters/)).toBeOnTheScreen();
    expect(await saved()).toBe('Soft');

    store.failWrites = true;
    await observe('Soft ground');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    store.failWrites = false;
    await tap('Retry');
    expect(await saved()).toBe('Soft ground');
});

test('a double tap on Undo takes back the golden goal alone, and returns to Live', async () => {
    const { store } = await openSummary(goldenGoal);
    fireEvent.press(screen.getByTestId('undo'));
    await tap('Undo golden goal');
    await wait();
    expect(screen.getByTestId('phase')).toHaveTextContent(/Paused/);
    expect((await store.load(goldenGoal.id))?.plays.filter(({ type }) => type === 'goal')).toHaveLength(2);
});

test('an abandoned match can be reopened', async () => {
    await openSummary(abandoned);
    await tap('More options', 'Reopen match', 'Reopen');
    await wait();
    expect(screen.getByTestId('clock')).toHaveTextContent('0:55');
});

test('the picture is staged unseen, 1,080 px wide, and shortened only when too tall', async () => {
    const { sharing } = await openSummary({ ...won, observations: 'x'.repeat(5000) });
    await tap('Share image');
    expect(button('Share image')).toBeBusy();
    expect(screen.queryByText('Official match record')).toBeNull();
    expect(screen.getByText(/^Final bell/, HIDDEN)).toBeTruthy();

    await layOut('picture-page', 4600);
    expect(screen.queryByText(/^Final bell/, HIDDEN)).toBeNull();
    expect(screen.getAllByTestId('record-goal', HIDDEN)).toHaveLength(3);
    expect(screen.getByText(/^x{800}…$/, HIDDEN)).toBeTruthy();
    expect(screen.getByText(/The PDF has the rest/, HIDDEN)).toBeTruthy();

    await layOut('picture-page', 1500);
    const { width, height } = StyleSheet.flatten(screen.getByTestId('picture-frame', HIDDEN).props.style);
    expect([width, height].map((side) => side * PixelRatio.get())).toEqual([1080, 2700]);
    await layOut('picture-frame', height);
    expect(sharing.shared).toMatchObject([{ kind: 'png' }]);
    expect(screen.queryByTestId('picture-frame', HIDDEN)).toBeNull();
});

test('a double tap opens one sheet, and a sheet that never settles blocks nothing', async () => {
    const { sharing } = await openSummary(won);
    sharing.share = jest.fn(() => new Promise<void>(() => {}));
    fireEvent.press(button('Share PDF'));
    await tap('Share image', 'Share PDF');
    expect(sharing.share).toHaveBeenCalledTimes(1);
    await wait(1);
    await tap('Share PDF');
    expect(sharing.share).toHaveBeenCalledTimes(2);
});

test('a record that cannot be made says so, and can be tried again', async () => {
    const { sharing } = await openSummary(won);
    jest.spyOn(sharing, 'makePdf').mockRejectedValueOnce(new Error('Disk full'));
    await tap('Share PDF');
    expect(screen.getByText('Could not create the record, try again')).toBeOnTheScreen();
    await tap('Share PDF');
    expect(screen.queryByText(/Could not create/)).toBeNull();
    expect(sharing.shared).toHaveLength(1);
});

test('the PDF keeps a name as text, and leaves out empty sections', async () => {
    const teams = { ...SETUP.teams, A: { name: '<b>A</b> & $& %{b}', colorHex: '#FFFFFF' } };
    const { sharing } = await openSummary(
        shortMatch({ chukkerCount: 1, teams }).playChukker('A').do({ type: 'finishMatch' }).match
    );
    await tap('Share PDF');
    const html = sharing.printed[0]!;
    expect(html).toContain('Won by &lt;b&gt;A&lt;/b&gt; &amp; $&amp; %{b}');
    expect(html).not.toContain('<b>A</b>');
    expect(html).not.toMatch(/Line-ups|Observations|Officials|Player of the Match/);
});

test('the result is shared as text in the layout of a press report', async () => {
    const match = playPublished(PUBLISHED_MATCHES[1]!).match;
    const { sharing } = await openSummary({ ...match, officials: ['Helena Voss', '', ''] });
    await tap('Share as text');
    const message = [
        'XI FIP World Championship · 7 January 2027',
        'Los Aromos 12, Tres Lagunas 9½',
        'Won by Los Aromos',
        'Progression: (0-½) 2-1½, 4-3½, 7-4½, 10-4½, 12-9½',
        '',
        'Los Aromos: Player A1 2, Player A2 5, Player A3 5, Player A4 3. Team handicap: 15.',
        'Tres Lagunas: Player B1 2, Player B2 5, Player B3 5, Player B4 2. Team handicap: 14.',
        '',
        'Umpire: Helena Voss',
    ].join('\n');
    expect(sharing.shared).toEqual([{ kind: 'text', message }]);
});

test('the preview shows the record with the latest observations', async () => {
    await openSummary(won);
    await observe('Soft ground');
    await tap('Preview the record');
    expect(screen.getByTestId('record-preview')).toHaveTextContent(/Won by Los Aromos.*Soft ground/);
});

test('an undone golden goal can be redone', async () => {
    await openSummary(goldenGoal);
    await tap('Undo golden goal');
    await wait();
    await tap('Redo');
    await wait();
    expect(screen.getByText('Won by Tres Lagunas with a golden goal')).toBeOnTheScreen();
});

test('Rematch keeps a typed handicap start', async () => {
    const driver = shortMatch({ chukkerCount: 1, format: 'handicap' }).do({ type: 'setHandicapStart', start: { A: 2, B: 0 } });
    await openSummary(driver.playChukker().do({ type: 'finishMatch' }).match);
    await tap('More options', 'Rematch', 'Line-ups');
    expect(screen.getByText('Los Aromos starts with 2 goals')).toBeOnTheScreen();
});
