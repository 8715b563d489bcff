import { getLineupStart } from '../score/handicap';
import { NO_GOALS } from '../score/score';
import { isInRange, LIMITS, RANGES } from './limits';
import { hasPlayBegun } from './lookup';
import { tidyName } from './names';
import { accept, refuse, type RefusalCode, type Verdict } from './refusal';
import { bySide, SIDES } from './sides';
import { OFFICIAL_ROLES, type CommandContext, type Match, type MatchSetup, type Score } from './types';

const FIXED_ONCE_PLAYING = ['chukkerCount', 'chukkerSeconds', 'graceSeconds'] as const;

/** Just the set-up of a match or of a form, with its names tidied. */
export const setupOf = (source: MatchSetup): MatchSetup => ({
    date: source.date,
    venue: tidyName(source.venue),
    tournament: tidyName(source.tournament),
    mode: source.mode,
    format: source.format,
    officials: OFFICIAL_ROLES.map((_, index) => tidyName(source.officials[index] ?? '')),
    chukkerCount: source.chukkerCount,
    chukkerSeconds: source.chukkerSeconds,
    graceSeconds: source.graceSeconds,
    intervalSeconds: source.intervalSeconds,
    lastChukkerGrace: source.lastChukkerGrace,
    teams: bySide((side) => ({ name: tidyName(source.teams[side].name), colorHex: source.teams[side].colorHex.toUpperCase() })),
});

/** A day that does not exist, such as 31 February, either fails to parse or rolls over into another. */
const isCalendarDay = (date: string): boolean =>
    /^\d{4}-\d\d-\d\d$/.test(date) && new Date(date).getUTCDate() === Number(date.slice(-2));

function setupProblem(setup: MatchSetup): RefusalCode | null {
    const teams = SIDES.map((side) => setup.teams[side]);
    const names = [setup.venue, setup.tournament, ...setup.officials, ...teams.map((team) => team.name)];
    if (names.some((name) => name.length > LIMITS.nameLength)) return 'nameTooLong';
    const isValid =
        isCalendarDay(setup.date) &&
        teams.every((team) => team.name !== '' && /^#[0-9A-F]{6}$/.test(team.colorHex)) &&
        [...FIXED_ONCE_PLAYING, 'intervalSeconds' as const].every((key) => isInRange(setup[key], RANGES[key]));
    return isValid ? null : 'invalidSetup';
}

/** The start follows the line-ups until it is typed over or play begins. */
export function withCurrentStart(match: Match, isFrozen = hasPlayBegun(match)): Match {
    if (match.format === 'open') return { ...match, handicapStart: NO_GOALS, isStartTyped: false };
    if (match.isStartTyped || isFrozen) return match;
    return { ...match, handicapStart: getLineupStart(match) ?? NO_GOALS };
}

export function createMatch(typed: MatchSetup, { now, newId }: CommandContext): Verdict {
    const setup = setupOf(typed);
    const problem = setupProblem(setup);
    if (problem) return refuse(problem);
    return accept({
        ...setup,
        id: newId(),
        createdAt: now,
        status: 'setup',
        isAbandoned: false,
        handicapStart: NO_GOALS,
        isStartTyped: false,
        observations: '',
        playerOfMatchId: null,
        teams: bySide((side) => ({ ...setup.teams[side], id: newId(), players: [] })),
        chukkers: [],
        plays: [],
    });
}

export function editSetup(match: Match, typed: MatchSetup): Verdict {
    const setup = setupOf(typed);
    const problem = setupProblem(setup);
    if (problem) return refuse(problem);
    if (hasPlayBegun(match) && FIXED_ONCE_PLAYING.some((key) => setup[key] !== match[key])) return refuse('clockLocked');
    return accept(
        withCurrentStart({ ...match, ...setup, teams: bySide((side) => ({ ...match.teams[side], ...setup.teams[side] })) })
    );
}

/** Types the start over, or with null goes back to the one that the line-ups give. */
export function setHandicapStart(match: Match, start: Score | null): Verdict {
    if (match.format !== 'handicap') return refuse('notNow');
    if (start === null) return accept(withCurrentStart({ ...match, isStartTyped: false }, false));
    const isValid = SIDES.every((side) => isInRange(start[side], RANGES.handicapStart)) && (start.A === 0 || start.B === 0);
    return isValid ? accept({ ...match, handicapStart: start, isStartTyped: true }) : refuse('invalidStart');
}
