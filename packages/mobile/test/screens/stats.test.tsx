import type { Match } from '@campana/rules';
import { shortMatch } from '@campana/rules/test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '@campana/rules/test/publishedMatches';
import { screen, within } from 'expo-router/testing-library';
import { playProMatch } from '../support/proMatch';
import { button, renderApp, tap } from '../support/renderApp';

const proMatch = playProMatch();
const handicapMatch = playPublished(PUBLISHED_MATCHES[1]!).match;
const refereeMatch = shortMatch().playChukker('AAB').startChukker().goal('B').match;

const openStats = (match: Match) => renderApp(`/match/${match.id}/stats`, { matches: [match] });
const getTeamValues = (key: string) => ['a', 'b'].map((side) => screen.getByTestId(`team-stat-${key}-${side}`).props.children);
const getPlayerValues = (name: string) =>
    within(screen.getByLabelText(new RegExp(`^${name}`)))
        .getAllByTestId(/^player-stat-/)
        .map((cell) => cell.props.children);

test('Teams compares every figure of a PRO match', async () => {
    await openStats(proMatch);
    expect(getTeamValues('goals')).toEqual(['4', '2']);
    expect(getTeamValues('fieldGoals')).toEqual(['2', '2']);
    expect(getTeamValues('penaltyGoals')).toEqual(['2', '0']);
    expect(getTeamValues('penalties')).toEqual(['2/3 · 67%', '—']);
    expect(getTeamValues('p4')).toEqual(['1/2 · 50%', '—']);
    expect(getTeamValues('foulsCommitted')).toEqual(['1', '3']);
    expect(getTeamValues('throwInsWon')).toEqual(['1', '0']);
    expect(getTeamValues('corners')).toEqual(['0', '1']);
    expect(getTeamValues('longestStreak')).toEqual(['3', '2']);
});

test("a comparison row's accessibility label names both teams", async () => {
    await openStats(proMatch);
    expect(screen.getByLabelText('Penalties converted: Los Aromos 2 of 3, 67%; Tres Lagunas no attempts')).toBeOnTheScreen();
});

test('the selected chukker filters both views', async () => {
    await openStats(proMatch);
    await tap('Chukker 2');
    expect(getTeamValues('goals')).toEqual(['1', '1']);
    await tap('Players');
    expect(getPlayerValues('Player A3')).toEqual(['0', '0', '0', '—', '0', '0', '0', '0']);
});

test('tapping a momentum bar selects its chukker', async () => {
    await openStats(proMatch);
    await tap(/^Chukker 1: Los Aromos by 2/);
    expect(getTeamValues('goals')).toEqual(['3', '1']);
});

test("a player's row has every figure, with penalties by type", async () => {
    await openStats(proMatch);
    await tap('Players');
    expect(getPlayerValues('Player A3')).toEqual(['3', '1', '2', '2/3 · 67%', '0', '1', '0', '3']);
    expect(screen.getByText('Penalty 2: 1/1 (100%) · Penalty 4: 1/2 (50%)')).toBeOnTheScreen();
});

test('Players lists a substitute only after they come on', async () => {
    await openStats(proMatch);
    await tap('Players');
    expect(screen.getByLabelText(/^Player B5/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Player B6/)).toBeNull();
});

test('goals and the handicap start add up to the score', async () => {
    await openStats(handicapMatch);
    expect(getTeamValues('goals')).toEqual(['12', '9']);
    expect(getTeamValues('handicapStart')).toEqual(['0', '½']);
    expect(getTeamValues('score')).toEqual(['12', '9½']);
});

test("one chukker's figures exclude the handicap start", async () => {
    await openStats(handicapMatch);
    await tap('Chukker 1');
    expect(screen.queryByTestId('team-stat-handicapStart-b')).toBeNull();
});

test('a Referee match shows only the figures that derive from goals', async () => {
    await openStats(refereeMatch);
    const testIds = screen.getAllByTestId(/^team-stat-.*-a$/).map((value) => value.props.testID);
    expect(testIds).toEqual(['team-stat-goals-a', 'team-stat-longestStreak-a', 'team-stat-chukkersWon-a']);
});

test('a chukker in play is not yet won', async () => {
    await openStats(refereeMatch);
    expect(getTeamValues('chukkersWon')).toEqual(['1', '0']);
});

test('players show dashes when a Referee match names no scorer', async () => {
    await openStats(handicapMatch);
    await tap('Players');
    expect(getPlayerValues('Player A1')).toEqual(['—', '—']);
});

test('Players offers the line-ups when they are empty', async () => {
    await openStats(refereeMatch);
    await tap('Players');
    expect(button('Line-ups')).toBeOnTheScreen();
});

test('before play, Stats shows its empty state', async () => {
    await openStats(shortMatch().do({ type: 'beginMatch' }).match);
    expect(screen.getByText('No stats yet')).toBeOnTheScreen();
});
