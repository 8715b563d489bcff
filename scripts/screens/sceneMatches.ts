import { applyCommands, bySide, catchUp, currentChukker, LIMITS, shiftDeviceTime, type Command, type Match } from '@campana/rules';
import { randomUUID } from 'node:crypto';
import { OFFICIALS, TEAMS, type SampleTeam } from '../../dev/samples/clubs';
import { sampleMatches } from '../../dev/samples/sampleMatches';
import { simulateMatch, type MatchPlan } from '../../dev/samples/simulateMatch';

/** Older than every sample match, so that the samples stay first in the lists. */
const DATE = '2025-11-08';
const PLAN: MatchPlan = {
    seed: 1,
    date: DATE,
    chukkerCount: 4,
    otherPlays: 1,
    teams: { A: TEAMS.aromos, B: TEAMS.lagunas },
    goals: [],
};
const TIED_GOALS = ['ABA', 'BBA', 'AB'];

/** A command, or a number of seconds to let pass. */
type Step = Command | number;

/** Simulates `plan`, applies `steps`, and shifts the match so that its last step happened now. */
function buildMatch(id: string, plan: Partial<MatchPlan>, steps: readonly Step[] = []): Match {
    let match = simulateMatch({ ...PLAN, ...plan, id });
    let now = currentChukker(match)?.stoppedAt ?? match.createdAt;
    for (const step of steps) {
        if (typeof step === 'number') {
            now += step * 1000;
            match = catchUp(match, now);
        } else {
            const verdict = applyCommands(match, [step], { now, newId: randomUUID });
            if (!verdict.ok) throw new Error(`Command ${step.type} was refused for match ${id}: ${verdict.refusal.code}`);
            match = verdict.match;
        }
    }
    return shiftDeviceTime(match, Date.now() - now);
}

/** One match for each phase of Live, with the id `<mode>-<phase>`. No clock is running. */
export function buildLiveMatches(mode: Match['mode']): Match[] {
    const lastChukker: Step[] = [{ type: 'endChukkerEarly' }, { type: 'startNextChukker' }, 450];
    const foul: Command = {
        type: 'addPlay',
        draft: { type: 'foul', side: 'A', penalty: 'p3', chukkerNumber: 3, clockMs: 150_000 },
    };
    const tiedPlan = { mode, goals: TIED_GOALS };
    return [
        buildMatch(`${mode}-ready`, { mode }, [{ type: 'beginMatch' }]),
        buildMatch(`${mode}-paused`, tiedPlan),
        buildMatch(`${mode}-grace`, tiedPlan, [{ type: 'endChukkerEarly' }, { type: 'startNextChukker' }, 424, { type: 'pause' }]),
        buildMatch(`${mode}-interval`, { mode, goals: ['ABA', 'BAA'] }, lastChukker),
        buildMatch(`${mode}-full-time`, { mode, goals: ['ABA', 'BAA', 'AB'] }, lastChukker),
        buildMatch(`${mode}-tie`, tiedPlan, lastChukker),
        buildMatch(`${mode}-extra-chukker`, tiedPlan, [...lastChukker, { type: 'addExtraChukker' }]),
        ...(mode === 'pro' ? [buildMatch('pro-open-penalty', tiedPlan, [{ type: 'start' }, 90, { type: 'pause' }, foul])] : []),
    ];
}

const lengthenName = (name: string): string =>
    `${name} de la Santísima Trinidad y Puerto de Santa María del Buen Ayre`.slice(0, LIMITS.nameLength);

const lengthenTeam = (team: SampleTeam): SampleTeam => ({
    ...team,
    name: lengthenName(team.name),
    players: team.players.map(([name, handicap]) => [lengthenName(name), handicap]),
});

/** Every name has the maximum length. */
export function buildLongNameMatches(): Match[] {
    const plan = {
        teams: bySide((side) => lengthenTeam(PLAN.teams[side])),
        tournament: lengthenName('Copa'),
        venue: lengthenName('Cancha'),
        officials: OFFICIALS.map(lengthenName),
    };
    return [
        buildMatch('long-live', { ...plan, goals: TIED_GOALS }),
        buildMatch('long-finished', { ...plan, goals: [...TIED_GOALS, 'A'] }),
    ];
}

export const buildSampleMatches = (): Match[] => sampleMatches(Date.now());

/** The store saves this match but cannot read it back, because its colours are invalid. */
export function buildUnreadableMatch(): Match {
    const match = buildMatch('unreadable', { date: '2025-11-09' });
    return { ...match, teams: bySide((side) => ({ ...match.teams[side], colorHex: 'invalid' })) };
}
