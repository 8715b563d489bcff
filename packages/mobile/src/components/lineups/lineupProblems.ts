import { LIMITS, nameKey, SIDES, tidyName, type Mode } from '@campana/rules';
import { set, type Resolver } from 'react-hook-form';
import { readHandicap, type LineupValues, type PlayerValues } from './lineupValues';

export const PROBLEM_TEXTS = {
    nameMissing: 'lineups.problem.nameMissing',
    nameRepeated: 'lineups.problem.nameRepeated',
    handicapWithoutName: 'lineups.problem.handicapWithoutName',
    nameTooLong: 'refusals.nameTooLong',
    invalidHandicap: 'refusals.invalidHandicap',
} as const;

export type Problem = keyof typeof PROBLEM_TEXTS;

const handicapProblem = ({ handicap }: PlayerValues): Problem | undefined =>
    handicap.trim() !== '' && readHandicap(handicap) === null ? 'invalidHandicap' : undefined;

function unstorableName(row: PlayerValues): Problem | undefined {
    const name = tidyName(row.name);
    if (name.length > LIMITS.nameLength) return 'nameTooLong';
    return name === '' && readHandicap(row.handicap) !== null ? 'handicapWithoutName' : undefined;
}

export function nameProblem(row: PlayerValues, team: readonly PlayerValues[], mode: Mode): Problem | undefined {
    const key = nameKey(row.name);
    const problem = unstorableName(row);
    if (problem) return problem;
    if (key === '') return mode === 'pro' && row.position !== null ? 'nameMissing' : undefined;
    return team.find(({ name }) => nameKey(name) === key) === row ? undefined : 'nameRepeated';
}

/** Whether something typed would be left out of a save. */
export const hasUnstorableText = (values: LineupValues): boolean =>
    SIDES.some((side) => values[side].some((row) => unstorableName(row) ?? handicapProblem(row)));

/** Each error's `type` is a `Problem`. */
export const lineupResolver =
    (mode: Mode): Resolver<LineupValues> =>
    (values) => {
        const errors = {};
        for (const side of SIDES) {
            values[side].forEach((row, index, team) => {
                const problems = { name: nameProblem(row, team, mode), handicap: handicapProblem(row) };
                for (const [field, type] of Object.entries(problems)) {
                    if (type) set(errors, `${side}.${index}.${field}`, { type });
                }
            });
        }
        return Object.keys(errors).length === 0 ? { values, errors: {} } : { values: {}, errors };
    };
