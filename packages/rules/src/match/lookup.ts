import type { Play } from '../plays/types';
import { SIDES, type Side } from './sides';
import type { Chukker, Match, Player } from './types';

export const currentChukker = (match: Match): Chukker | undefined => match.chukkers.at(-1);

export const chukkerNumbered = (match: Match, number: number): Chukker | undefined => match.chukkers[number - 1];

export const findPlay = (match: Match, id: string | null): Play | undefined =>
    id === null ? undefined : match.plays.findLast((play) => play.id === id);

export function findPlayer(match: Match, id: string | null): (Player & { readonly side: Side }) | undefined {
    for (const side of SIDES) {
        const player = match.teams[side].players.find((candidate) => candidate.id === id);
        if (player) return { ...player, side };
    }
    return undefined;
}

export const isInProgress = (match: Match): boolean => match.status === 'live' || match.status === 'between';

export const isClockRunning = (match: Match): boolean => (currentChukker(match)?.runStartedAt ?? null) !== null;

export const hasPlayBegun = (match: Match): boolean =>
    match.plays.length > 0 || match.chukkers.some((chukker) => chukker.phase !== 'notStarted');

/** True for a starter, and for a substitute whom any play names. */
export const hasPlayed = (match: Match, { id, position }: Player): boolean =>
    position !== null || match.plays.some((play) => play.playerId === id || play.executorId === id);
