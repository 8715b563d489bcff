import type { Position, Side } from '@campana/rules';
import { expect } from '@playwright/test';
import type { App } from './App';

/** Players are named by `MatchDriver`'s labels, such as "A3". */
export interface PenaltyEntry {
    /** The team that takes the penalty. */
    side: Side;
    /** "1" to "5b" for a foul; "6" is entered as a corner. */
    penalty: string;
    offender?: string;
    taker?: string;
    outcome?: 'Scored' | 'Missed' | 'No shot';
}

export const getSheet = (app: App) => app.page.getByRole('dialog');

const getChoices = (app: App, field: string) => app.page.getByRole('group', { name: field, exact: true }).getByRole('button');

export const getPlayerChoice = (app: App, field: string, player: string) =>
    getChoices(app, field).and(app.page.getByLabel(`Player ${player}`));

export const chooseTeam = (app: App, side: Side) => app.id(`event-team-${side.toLowerCase()}`).click();

export function expectPlayerChoices(app: App, field: string, expected: string[]) {
    const getPlayers = () => getChoices(app, field).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel?.split(' ').at(-1)));
    return expect.poll(getPlayers).toEqual(expected);
}

/** Taps the buttons, the last of which saves the open sheet. */
export async function submitSheet(app: App, ...names: (string | RegExp)[]) {
    await app.tap(...names);
    await expect(getSheet(app)).toHaveCount(0);
}

export async function fillTime(app: App, chukkerNumber: number, time: string) {
    const [minutes, seconds] = time.split(':');
    await app.id('play-chukker').fill(String(chukkerNumber));
    await app.id('play-minutes').fill(minutes!);
    await app.id('play-seconds').fill(seconds!);
}

/** From Live, fills in the foul or corner form without saving it. */
export async function fillPenalty(app: App, { side, penalty, offender, taker, outcome }: PenaltyEntry) {
    const isCorner = penalty === '6';
    await app.tap('Event', isCorner ? 'Corner' : 'Foul');
    await chooseTeam(app, side);
    if (!isCorner) await app.id(`penalty-p${penalty}`).click();
    if (offender) await getPlayerChoice(app, 'Committed by', offender).click();
    if (taker) await getPlayerChoice(app, 'Taken by', taker).click();
    if (outcome) await app.tap(outcome);
}

export async function enterPenalty(app: App, entry: PenaltyEntry) {
    await fillPenalty(app, entry);
    await submitSheet(app, 'Save');
}

export async function enterSubstitution(app: App, side: Side, position: Position, playerIn: string) {
    await app.tap('Event', 'Substitution');
    await chooseTeam(app, side);
    await getChoices(app, 'Position and who comes off')
        .nth(position - 1)
        .click();
    await getPlayerChoice(app, 'Comes on', playerIn).click();
    await submitSheet(app, 'Save');
}

export async function enterSendingOff(app: App, side: Side, player: string) {
    await app.tap('Event', 'Sent off');
    await chooseTeam(app, side);
    await getPlayerChoice(app, 'Player', player).click();
    await submitSheet(app, 'Save');
}
