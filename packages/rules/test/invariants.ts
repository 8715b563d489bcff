import {
    bellTimes,
    clockOffers,
    comparePlays,
    isBell,
    isInProgress,
    progressionOf,
    scoreOf,
    SIDES,
    squadAt,
    type Match,
    type Play,
    type Side,
} from '../src';

const goalsOf = (match: Match) => match.plays.filter((play) => play.type === 'goal');

const extraGoalsOf = (match: Match) => goalsOf(match).filter((goal) => goal.chukkerNumber > match.chukkerCount);

const tally = (match: Match, side: Side, lastChukker: number) =>
    match.handicapStart[side] + goalsOf(match).filter((goal) => goal.side === side && goal.chukkerNumber <= lastChukker).length;

const endedLevel = (match: Match) => tally(match, 'A', match.chukkerCount) === tally(match, 'B', match.chukkerCount);

const areDistinct = (values: unknown[]) => new Set(values).size === values.length;

function isLoggedOnlyAt(match: Match, number: number, type: Play['type'], clockMs: number | null) {
    const bells = match.plays.filter((play) => play.type === type && play.chukkerNumber === number);
    return bells.length <= 1 && (bells[0]?.clockMs ?? null) === clockMs;
}

const INVARIANTS = Object.entries<(match: Match) => boolean>({
    'each bell is logged once, at its exact time': (match) =>
        match.chukkers.every(
            ({ number, graceStartedAt, endedAtMs }) =>
                isLoggedOnlyAt(match, number, 'bell1', graceStartedAt === null ? null : match.chukkerSeconds * 1000) &&
                isLoggedOnlyAt(match, number, 'bellFinal', endedAtMs)
        ),
    'a chukker that ran out lasted its full time': (match) =>
        match.chukkers.every(({ endReason, endedAtMs, extendedToMs, graceStartedAt }) => {
            const seconds = match.chukkerSeconds + (graceStartedAt === null ? 0 : match.graceSeconds);
            return endReason !== 'finalBell' || endedAtMs === (extendedToMs ?? seconds * 1000);
        }),
    'grace is the time past the length': (match) =>
        match.chukkers.every(({ number, elapsedMs, graceStartedAt }) => {
            const isPastLength = elapsedMs >= match.chukkerSeconds * 1000;
            const mayLackGrace = match.graceSeconds === 0 || (number === match.chukkerCount && match.lastChukkerGrace === 'ifTied');
            return graceStartedAt === null ? !isPastLength || mayLackGrace : isPastLength;
        }),
    'time played lies between zero and the final bell': (match) =>
        match.chukkers.every(
            (chukker) =>
                chukker.elapsedMs >= 0 && (chukker.phase === 'ended' || chukker.elapsedMs <= bellTimes(match, chukker).finalMs)
        ),
    'status and phases agree': ({ status, chukkers }) =>
        (status === 'setup') === (chukkers.length === 0) &&
        chukkers.every(
            ({ phase, number, runStartedAt, endReason }) =>
                (phase !== 'ended') === (status === 'live' && number === chukkers.length) &&
                (phase === 'ended') === (endReason !== null) &&
                (phase === 'running' || phase === 'grace') === (runStartedAt !== null)
        ),
    'a match in progress has a way forward': (match) => {
        if (!isInProgress(match)) return true;
        const offers = clockOffers(match, match.chukkers.at(-1)!);
        return [offers.start, offers.pause, offers.startNextChukker, offers.finishMatch].filter((offer) => offer).length === 1;
    },
    'the score equals its goals, and ends the progression': (match) => {
        const scores = [scoreOf(match), progressionOf(match).at(-1)?.running ?? match.handicapStart];
        const lastChukker = endedLevel(match) ? match.chukkers.length : match.chukkerCount;
        return SIDES.every((side) => scores.every((score) => score[side] === tally(match, side, lastChukker)));
    },
    'plays are distinct, in strict order, and in chukkers that exist': ({ plays, chukkers }) =>
        areDistinct(plays.map((play) => play.id)) &&
        areDistinct(plays.filter((play) => !isBell(play)).map((play) => play.sequence)) &&
        plays.every((play, index) => index === 0 || comparePlays(plays[index - 1]!, play) < 0) &&
        plays.every((play) => Math.max(play.chukkerNumber, play.settled?.chukkerNumber ?? 0) <= chukkers.length),
    'a scored penalty is exactly one goal, by its taker': ({ plays }) =>
        plays.every((foul) => {
            if (foul.outcome !== 'scored') return true;
            const goals = plays.filter((play) => play.foulId === foul.id);
            return (
                goals.length === 1 &&
                goals.every((goal) => goal.type === 'goal' && goal.side === foul.side && goal.playerId === foul.executorId)
            );
        }),
    'no goal points at a missing or unscored penalty': ({ plays }) =>
        plays.every(({ foulId }) => foulId === null || plays.some((foul) => foul.id === foulId && foul.outcome === 'scored')),
    'no play names a player after their sending-off': ({ plays }) =>
        plays.every(
            ({ type, playerId }, index) =>
                type !== 'sentOff' ||
                plays.slice(index + 1).every((play) => ![play.playerId, play.executorId, play.playerOutId].includes(playerId))
        ),
    'a substitution takes off whoever held the position': (match) =>
        match.plays.every((play) => {
            if (play.type !== 'substitution') return true;
            const holder = squadAt(match, play.side!, play).onField.find((player) => player.position === play.position);
            return play.playerOutId === (holder?.id ?? null);
        }),
    'extra time holds at most one goal': (match) => extraGoalsOf(match).length <= 1,
    'a golden goal, and nothing else, ends the match as one': (match) => {
        if (!endedLevel(match)) return true;
        const [goal] = extraGoalsOf(match);
        const ended = match.chukkers.find((chukker) => chukker.endReason === 'goldenGoal');
        return goal
            ? match.status === 'finished' && ended?.number === goal.chukkerNumber && ended.endedAtMs === goal.clockMs
            : !ended;
    },
});

/** What must hold of every match and does not hold of this one. */
export const brokenInvariants = (match: Match) => INVARIANTS.filter(([, holds]) => !holds(match)).map(([name]) => name);
