import {
    applyCommands,
    bySide,
    catchUp,
    createMatch,
    DEFAULT_CLOCK,
    isClockRunning,
    isTied,
    opponentOf,
    POSITIONS,
    squadAt,
    stampAt,
    type BySide,
    type Command,
    type CommandContext,
    type Match,
    type MatchDetails,
    type PlayDraft,
    type Side,
    type Verdict,
} from '@campana/rules';
import { OFFICIALS, type SampleTeam } from './clubs';

export interface MatchPlan extends Partial<MatchDetails> {
    /** The same plan always gives the same match. */
    readonly seed: number;
    /** Defaults to `sample-<seed>`. */
    readonly id?: string;
    readonly date: string;
    readonly teams: BySide<SampleTeam>;
    /** Each chukker's goals in order, such as "ABA". Fewer chukkers than the match has leave it paused in the last. */
    readonly goals: readonly string[];
    /** Fouls, corners and throw-ins that lead to no goal, in each chukker of a PRO match. */
    readonly otherPlays?: number;
    readonly observations?: string;
}

function accepted(verdict: Verdict): Match {
    if (!verdict.ok) throw new Error(`A sample match broke a rule: ${verdict.refusal.code}`);
    return verdict.match;
}

/** Plays a plausible match through the real rules. */
export function simulateMatch({
    seed,
    id = `sample-${seed}`,
    goals,
    otherPlays = 7,
    observations = '',
    ...plan
}: MatchPlan): Match {
    let state = seed * 7919 + 1;
    const roll = (sides: number): number => (state = (state * 48271) % 2147483647) % sides;
    const pick = <T>(items: readonly T[]): T | undefined => items[roll(items.length)];

    let now = Date.parse(`${plan.date}T10:00:00Z`) + seed;
    let ids = 0;
    const context = (): CommandContext => ({ now, newId: () => (ids++ === 0 ? id : `${id}-${ids}`) });
    const details = { ...DEFAULT_CLOCK, mode: 'pro', format: 'open', venue: '', tournament: '', officials: OFFICIALS } as const;
    let match = accepted(createMatch({ ...details, ...plan }, context()));
    const run = (...commands: Command[]): void => {
        match = accepted(applyCommands(match, commands, context()));
    };
    const log = (draft: Omit<PlayDraft, 'chukkerNumber' | 'clockMs'>): void =>
        run({ type: 'addPlay', draft: { ...draft, ...stampAt(match, now) } });
    const someone = (side: Side): string | undefined => pick(squadAt(match, side, stampAt(match, now)).onField)?.id;
    const taker = (side: Side): string | undefined => squadAt(match, side, stampAt(match, now)).onField[2]?.id;
    const foul = (side: Side, shot: Pick<PlayDraft, 'penalty' | 'outcome'>): void =>
        log({ type: 'foul', side, playerId: someone(opponentOf(side)), executorId: taker(side), ...shot });
    const isPro = match.mode === 'pro';

    const score = (side: Side): void =>
        isPro && roll(4) === 0
            ? foul(side, { penalty: pick(['p2', 'p3', 'p4']), outcome: 'scored' })
            : log({ type: 'goal', side, playerId: someone(side) });
    const playOn = (side: Side): void => {
        const kind = roll(12);
        if (kind < 7) log({ type: 'throwIn', side, playerId: someone(side) });
        else if (kind < 10) foul(side, { penalty: pick(['p5a', 'p5b']) });
        else foul(side, { penalty: pick(['p3', 'p4', 'p6']), outcome: 'missed' });
    };

    const lineups = bySide((side) =>
        plan.teams[side].players.map(([name, handicap], index) => ({
            id: context().newId(),
            name,
            handicap,
            position: POSITIONS[index] ?? null,
        }))
    );
    run({ type: 'setLineups', lineups }, { type: 'setObservations', text: observations });

    goals.forEach((scorers, index) => {
        if (index === 0 || index >= match.chukkerCount)
            run({ type: index === 0 ? 'beginMatch' : 'addExtraChukker' }, { type: 'start' });
        else run({ type: 'startNextChukker' });
        const substitute = lineups.B[4];
        if (isPro && index === 3 && substitute) log({ type: 'substitution', side: 'B', position: 1, playerId: substitute.id });

        const turns = [...scorers];
        for (let added = 0; isPro && added < otherPlays; added += 1) turns.splice(roll(Math.max(1, turns.length)), 0, '');
        const isLeftOpen = index === goals.length - 1 && goals.length < match.chukkerCount;
        const startedAt = now;
        const stepMs = Math.floor((match.chukkerSeconds * (isLeftOpen ? 470 : 1000)) / (turns.length + 1));
        turns.forEach((turn, place) => {
            now = startedAt + place * stepMs + roll(stepMs);
            if (turn === 'A' || turn === 'B') score(turn);
            else playOn(roll(2) === 0 ? 'A' : 'B');
        });
        now = isLeftOpen ? now + stepMs : startedAt + (match.chukkerSeconds + 2 + roll(40)) * 1000;
        match = catchUp(match, now);
        if (isClockRunning(match)) run({ type: isLeftOpen ? 'pause' : 'closeNow' });
        now += match.intervalSeconds * 1000;
    });

    if (match.status === 'between') run({ type: 'finishMatch' });
    const lastScorer = match.plays.findLast((play) => play.type === 'goal')?.playerId ?? null;
    if (isPro && match.status === 'finished' && !isTied(match)) run({ type: 'setPlayerOfMatch', playerId: lastScorer });
    return match;
}
