import { isInRange, LIMITS, RANGES } from './limits';
import { findPlayer } from './lookup';
import { tidyName } from './names';
import { accept, refuse, type RefusalCode, type Verdict } from './refusal';
import { withCurrentStart } from './setup';
import { bySide, SIDES, type BySide } from './sides';
import { POSITIONS, type Match, type Player } from './types';

export const hasFullLineups = (match: Match): boolean =>
    SIDES.every((side) => POSITIONS.every((position) => match.teams[side].players.some((player) => player.position === position)));

/** Starters in position order, then substitutes. A row with no name is no player. */
const tidyLineup = (players: readonly Player[]): Player[] =>
    players
        .map(({ id, name, handicap, position }) => ({ id, name: tidyName(name), handicap, position }))
        .filter((player) => player.name !== '')
        .sort((a, b) => (a.position ?? POSITIONS.length + 1) - (b.position ?? POSITIONS.length + 1));

function lineupProblem(players: readonly Player[]): RefusalCode | null {
    if (players.some(({ name }) => name.length > LIMITS.nameLength)) return 'nameTooLong';
    if (players.some(({ handicap }) => handicap !== null && !isInRange(handicap, RANGES.handicap))) return 'invalidHandicap';
    const positions = players.flatMap(({ position }) => position ?? []);
    if (new Set(positions).size < positions.length) return 'invalidSetup';
    return players.length - positions.length > LIMITS.substitutes ? 'tooManySubstitutes' : null;
}

export function setLineups(match: Match, typed: BySide<readonly Player[]>): Verdict {
    const teams = bySide((side) => ({ ...match.teams[side], players: tidyLineup(typed[side]) }));
    const problem = lineupProblem(teams.A.players) ?? lineupProblem(teams.B.players);
    if (problem) return refuse(problem);
    const playerOfMatchId = findPlayer({ ...match, teams }, match.playerOfMatchId)?.id ?? null;
    return accept(withCurrentStart({ ...match, teams, playerOfMatchId }));
}
