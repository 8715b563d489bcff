import {
    applyCommands,
    bySide,
    catchUp,
    clockOffers,
    createMatch,
    DEFAULT_CLOCK,
    formatScore,
    isBell,
    lastEntered,
    POSITIONS,
    restorationOf,
    scoreOf,
    stampAt,
    type Command,
    type Match,
    type MatchSetup,
    type Play,
    type PlayDraft,
    type Side,
    type Verdict,
} from '../src';

export const THROW_IN_AT = Date.UTC(2027, 0, 7, 15);

export const SETUP: MatchSetup = {
    ...DEFAULT_CLOCK,
    date: '2027-01-07',
    venue: '',
    tournament: '',
    mode: 'referee',
    format: 'open',
    officials: [],
    teams: { A: { name: 'Los Aromos', colorHex: '#C8102E' }, B: { name: 'Tres Lagunas', colorHex: '#4DB1F0' } },
};

function accepted(verdict: Verdict) {
    if (!verdict.ok) throw new Error(`Refused: ${verdict.refusal.code}`);
    return verdict.match;
}

/** Plays a match through the real commands, on a clock that the test moves. Ids start with `name`. */
export class MatchDriver {
    now = THROW_IN_AT;
    match: Match;
    private ids = 0;
    private readonly name: string;

    constructor(setup: Partial<MatchSetup> = {}, name = 'm') {
        this.name = name;
        this.match = accepted(createMatch({ ...SETUP, ...setup }, this.context));
    }

    get context() {
        return { now: this.now, newId: () => `${this.name}-${++this.ids}` };
    }

    get chukker() {
        return this.match.chukkers.at(-1)!;
    }

    get lastPlay() {
        return lastEntered(this.match)!;
    }

    get offers() {
        return clockOffers(this.match, this.chukker);
    }

    /** Such as "3-2½". */
    get score() {
        return formatScore(scoreOf(this.match), '-');
    }

    /** The current chukker's plays with their seconds, such as "goal 12" and "bell1 60". */
    get timeline() {
        return this.match.plays
            .filter((play) => play.chukkerNumber === this.chukker.number)
            .map((play) => `${play.type} ${play.clockMs / 1000}`);
    }

    get enteredPlays() {
        return this.match.plays.filter((play) => !isBell(play));
    }

    /** Starters are "A1" to "B4"; substitutes "A5", "A6", "B5" and "B6". */
    playerId(label: string) {
        return `${this.name}-${label}`;
    }

    withLineups(handicaps: Record<Side, (number | null)[]> = { A: [2, 3, 6, 5], B: [1, 4, 5, 6] }) {
        const lineups = bySide((side) =>
            [...POSITIONS, null, null].map((position, index) => ({
                id: this.playerId(`${side}${index + 1}`),
                name: `Player ${side}${index + 1}`,
                handicap: handicaps[side][index] ?? null,
                position,
            }))
        );
        return this.do({ type: 'setLineups', lineups });
    }

    attempt(...commands: Command[]) {
        const verdict = applyCommands(this.match, commands, this.context);
        if (verdict.ok) this.match = verdict.match;
        return verdict;
    }

    do(...commands: Command[]) {
        accepted(this.attempt(...commands));
        return this;
    }

    /** Why the commands are refused, if they are. */
    refusalOf(...commands: Command[]) {
        const verdict = this.attempt(...commands);
        return verdict.ok ? undefined : verdict.refusal;
    }

    /** Carries out an Undo or a delete, and returns the command that reverses it. */
    remove(command: Command): Command {
        const before = this.match;
        return { type: 'restorePlays', ...restorationOf(before, this.do(command).match) };
    }

    addManually(draft: PlayDraft) {
        return this.do({ type: 'addPlay', draft, manual: true });
    }

    edit(play: Play, change: Partial<PlayDraft>) {
        return this.do({ type: 'editPlay', playId: play.id, draft: { ...(play as PlayDraft), ...change } });
    }

    /** Starts the clock of the first chukker, of the next one, or of an extra one. */
    startChukker() {
        if (this.match.status === 'setup') return this.do({ type: 'beginMatch' }, { type: 'start' });
        if (this.match.chukkers.length < this.match.chukkerCount) return this.do({ type: 'startNextChukker' });
        return this.do({ type: 'addExtraChukker' }, { type: 'start' });
    }

    wait(seconds: number) {
        this.now += Math.round(seconds * 1000);
        this.match = catchUp(this.match, this.now);
        return this;
    }

    log(draft: Omit<PlayDraft, 'chukkerNumber' | 'clockMs'>) {
        return this.do({ type: 'addPlay', draft: { ...stampAt(this.match, this.now), ...draft } });
    }

    goal(side: Side, scorer?: string) {
        return this.log({ type: 'goal', side, playerId: scorer ? this.playerId(scorer) : null });
    }

    /** Plays a whole chukker with these goals, such as "AAB", two seconds apart. */
    playChukker(goals = '') {
        this.startChukker();
        for (const side of goals) this.wait(2).goal(side as Side);
        return this.wait(this.match.chukkerSeconds + this.match.graceSeconds);
    }
}

/** A match of two one-minute chukkers, not yet begun. */
export const shortMatch = (setup: Partial<MatchSetup> = {}) => new MatchDriver({ chukkerCount: 2, chukkerSeconds: 60, ...setup });

/** A short PRO match, ten seconds into its first chukker. */
export const proMatchUnderWay = (setup: Partial<MatchSetup> = {}) =>
    shortMatch({ mode: 'pro', ...setup })
        .withLineups()
        .startChukker()
        .wait(10);
