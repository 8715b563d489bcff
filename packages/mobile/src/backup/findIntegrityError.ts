import {
    chukkerNumbered,
    findPlayer,
    hasFullLineups,
    isBell,
    LIMITS,
    playerConflicts,
    SIDES,
    type Match,
    type Play,
    type Team,
} from '@campana/rules';

export type IntegrityErrorCode =
    'duplicateId' | 'missingChukker' | 'invalidClock' | 'incompletePlay' | 'missingPlayer' | 'invalidLineup' | 'unlinkedPenalty';

const areUnique = (values: readonly unknown[]): boolean => new Set(values).size === values.length;

function hasUniqueIds({ teams, chukkers, plays }: Match): boolean {
    const collections = [[teams.A, teams.B], [...teams.A.players, ...teams.B.players], chukkers, plays];
    return collections.every((items) => areUnique(items.map((item) => item.id)));
}

function hasEveryChukker(match: Match): boolean {
    const stamps = match.plays.flatMap((play) => (play.settled ? [play, play.settled] : [play]));
    return (
        (match.status === 'setup' || match.chukkers.length > 0) &&
        match.chukkers.every((chukker, index) => chukker.number === index + 1) &&
        stamps.every((stamp) => chukkerNumbered(match, stamp.chukkerNumber) !== undefined)
    );
}

function hasConsistentClock({ status, chukkers, chukkerCount }: Match): boolean {
    if (status === 'setup') return chukkers.length === 0;
    return chukkers.every(({ number, isExtra, phase, runStartedAt, endedAtMs, endReason }) => {
        const isAfterRegularTime = number > chukkerCount;
        const mustBeEnded = status !== 'live' || number < chukkers.length;
        const isEnded = phase === 'ended';
        const isRunning = phase === 'running' || phase === 'grace';
        return (
            isExtra === isAfterRegularTime &&
            isEnded === mustBeEnded &&
            isEnded === (endedAtMs !== null) &&
            isEnded === (endReason !== null) &&
            isRunning === (runStartedAt !== null)
        );
    });
}

function isCompletePlay(play: Play): boolean {
    if (isBell(play) || play.type === 'note' || play.type === 'accident') return true;
    if (play.side === null) return false;
    if (play.type === 'substitution') return play.playerId !== null && play.position !== null;
    return play.type !== 'sentOff' || play.playerId !== null;
}

function hasEveryPlayer(match: Match): boolean {
    const playerIds = new Set(match.plays.flatMap((play) => [play.playerId, play.executorId, play.playerOutId]));
    return (
        [...playerIds, match.playerOfMatchId].every((id) => id === null || findPlayer(match, id) !== undefined) &&
        // The other conflict codes are reachable: a match that became PRO can hold a substitute's goal.
        playerConflicts(match).every((conflict) => conflict.code !== 'playerNotInTeam')
    );
}

function isValidLineup({ players }: Team): boolean {
    const positions = players.flatMap((player) => player.position ?? []);
    return areUnique(positions) && players.length - positions.length <= LIMITS.substitutes;
}

function hasValidLineups(match: Match): boolean {
    const needsFullLineups = match.mode === 'pro' && match.status !== 'setup';
    return SIDES.every((side) => isValidLineup(match.teams[side])) && (!needsFullLineups || hasFullLineups(match));
}

/** Scored penalties and penalty goals must pair one to one. */
function hasLinkedPenalties({ plays }: Match): boolean {
    const scoredPenalties = plays.filter((play) => play.outcome === 'scored');
    const linkedPlays = plays.filter((play) => play.foulId !== null);
    const playsByFoulId = new Map(linkedPlays.map((play) => [play.foulId, play]));
    const hasGoal = (penalty: Play): boolean => {
        const play = playsByFoulId.get(penalty.id);
        return play?.type === 'goal' && play.side === penalty.side;
    };
    return linkedPlays.length === scoredPenalties.length && scoredPenalties.every(hasGoal);
}

/** Checks the constraints between fields that the store and the screens rely on. Returns null if all hold. */
export function findIntegrityError(match: Match): IntegrityErrorCode | null {
    if (!hasUniqueIds(match)) return 'duplicateId';
    if (!hasEveryChukker(match)) return 'missingChukker';
    if (!hasConsistentClock(match)) return 'invalidClock';
    if (!match.plays.every(isCompletePlay)) return 'incompletePlay';
    if (!hasEveryPlayer(match)) return 'missingPlayer';
    if (!hasValidLineups(match)) return 'invalidLineup';
    return hasLinkedPenalties(match) ? null : 'unlinkedPenalty';
}
