import {
    applyCommands,
    bySide,
    catchUp,
    createMatch,
    DEFAULT_CLOCK,
    lastEntered,
    POSITIONS,
    stampAt,
    type Command,
    type Match,
    type MatchSetup,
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
