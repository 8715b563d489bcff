import {
    eligiblePlayers,
    ENTERED_TYPES,
    GOAL_CREDITS,
    goalToReuse,
    graceEndMs,
    leaderOf,
    lengthMs,
    opponentOf,
    OUTCOMES,
    PENALTIES,
    POSITIONS,
    scoreOf,
    SIDES,
    squadAt,
    stampAt,
    stampOf,
    type ClockOffers,
    type Command,
    type PlayDraft,
    type Player,
    type Stamp,
} from '../src';
import type { Dice } from './dice';
import type { MatchDriver } from './matchDriver';

type Maker = (driver: MatchDriver, dice: Dice) => Command | undefined;

const TEXTS = ['Cambio de caballo', 'Rain; "heavy" <b>going</b> & wind', "=1+1, O'Neill\nsecond line"];

/** Moving on is likelier than going back, so that matches get to their end. */
const CLOCK_WEIGHTS: Record<keyof ClockOffers, number> = {
    start: 40,
    pause: 12,
    closeNow: 12,
    closeAtPlay: 20,
    correctClock: 12,
    addPenaltyTime: 12,
    playGrace: 60,
    startNextChukker: 60,
    addExtraChukker: 60,
    finishMatch: 15,
    reopenChukker: 4,
    takeBackStart: 2,
    endChukkerEarly: 2,
    endMatchEarly: 1,
};

const anyStamp = ({ match }: MatchDriver, dice: Dice): Stamp => ({
    chukkerNumber: dice.between(1, match.chukkers.length),
    clockMs: dice.between(0, graceEndMs(match) / 1000) * 1000,
});

function draftAt({ match }: MatchDriver, dice: Dice, stamp: Stamp): PlayDraft {
    const type = match.mode === 'pro' ? dice.pick([...ENTERED_TYPES, 'goal', 'goal', 'foul', 'foul']) : 'goal';
    // The trailing team is favoured, so that ties are common.
    const leader = leaderOf(scoreOf(match));
    const side = leader && dice.oneIn(2) ? opponentOf(leader) : dice.pick(SIDES);
    const team = type === 'foul' || type === 'corner' ? opponentOf(side) : side;
    const likely = type === 'substitution' ? squadAt(match, team, stamp).bench : eligiblePlayers(match, team, stamp);
    const idAmong = (players: readonly Player[]) => dice.pick([...players, null])?.id ?? null;
    return {
        ...stampOf(stamp),
        type,
        side,
        playerId: idAmong(dice.oneIn(4) ? match.teams[team].players : likely),
        executorId: idAmong(dice.oneIn(4) ? match.teams[side].players : eligiblePlayers(match, side, stamp)),
        position: dice.pick(POSITIONS),
        penalty: dice.pick(PENALTIES),
        outcome: dice.pick([...OUTCOMES, 'open', null]),
        credit: dice.oneIn(10) ? dice.pick(GOAL_CREDITS) : null,
        text: dice.pick(TEXTS),
    };
}

export const clockCommand: Maker = ({ offers, match }, dice) => {
    if (match.status === 'finished' && !dice.oneIn(6)) return undefined;
    const offered = (Object.keys(offers) as (keyof ClockOffers)[]).filter((type) => offers[type]);
    const type = dice.pick(offered.flatMap((offer) => Array<keyof ClockOffers>(CLOCK_WEIGHTS[offer]).fill(offer)));
    if (type === 'correctClock') return { type, byMs: dice.pick([-10_000, -1000, 1000, 10_000]) };
    if (type === 'endMatchEarly') return { type, isAbandoned: dice.oneIn(2) };
    return type && { type };
};

export const livePlay: Maker = (driver, dice) => {
    const { match, now } = driver;
    const stamp = stampAt(match, now);
    const open = match.plays.findLast((play) => play.outcome === 'open');
    if (open && dice.oneIn(2)) {
        const outcome = dice.pick(['scored', 'scored', 'missed', 'noShot']);
        const goalId = outcome === 'scored' ? goalToReuse(match, open.side!, stamp, open.id)?.id : undefined;
        return { type: 'settlePenalty', playId: open.id, outcome, goalId };
    }
    const draft = draftAt(driver, dice, stamp);
    return { type: 'addPlay', draft, goalId: goalToReuse(match, draft.side!, stamp)?.id };
};

/** A manual play, an edit, a delete or an Undo. */
export const amendment: Maker = (driver, dice) => {
    const kind = dice.pick(['add', 'add', 'move', 'rewrite', 'delete', 'undo']);
    if (kind === 'add') {
        const draft = draftAt(driver, dice, anyStamp(driver, dice));
        return driver.match.mode === 'pro' ? { type: 'addPlay', draft, manual: true } : undefined;
    }
    const play = dice.pick(driver.enteredPlays);
    if (kind === 'undo' || !play) return { type: 'undo' };
    if (kind === 'delete') return { type: 'deletePlay', playId: play.id, keepGoal: dice.oneIn(2) };
    const draft = kind === 'move' ? { ...(play as PlayDraft), ...anyStamp(driver, dice) } : draftAt(driver, dice, play);
    return { type: 'editPlay', playId: play.id, draft };
};

export const paperwork: Maker = (driver, dice) => {
    const { match } = driver;
    return dice.pick<Command>([
        { type: 'setObservations', text: dice.pick(TEXTS) },
        { type: 'setPlayerOfMatch', playerId: dice.pick(match.teams[dice.pick(SIDES)].players)?.id ?? null },
        { type: 'setHandicapStart', start: dice.pick([null, { A: 1, B: 0 }, { A: 0, B: 1.5 }]) },
        { type: 'moveFinalBell', to: { ...anyStamp(driver, dice), clockMs: dice.between(lengthMs(match), graceEndMs(match)) } },
    ]);
};
