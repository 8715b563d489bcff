import { comparePlays, isBell, LIMITS, type Match } from '@campana/rules';
import * as v from 'valibot';
import { BackupError, type MatchReference } from './BackupError';
import { findIntegrityError } from './findIntegrityError';
import { matchSchema } from './matchSchema';

const namedTeamSchema = v.object({ name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.nameLength)) });
const namedMatchSchema = v.object({ teams: v.object({ A: namedTeamSchema, B: namedTeamSchema }) });

export const getMatchReference = (entry: unknown, index: number): MatchReference => ({
    index,
    teamNames: v.is(namedMatchSchema, entry) ? { a: entry.teams.A.name, b: entry.teams.B.name } : null,
});

/** Validates the entry at `index` of a backup's `matches`. Throws a `BackupError` if it is invalid. */
export function parseMatch(entry: unknown, index: number): Match {
    const reference = getMatchReference(entry, index);
    const result = v.safeParse(matchSchema, entry, { abortEarly: true });
    if (!result.success) {
        const [issue] = result.issues;
        const field = v.getDotPath(issue) ?? `matches.${index}`;
        throw issue.type === 'max_length'
            ? new BackupError('overLimit', { match: reference, field, limit: Number(issue.requirement) })
            : new BackupError('invalidField', { match: reference, field });
    }

    const match = { ...result.output, plays: [...result.output.plays].sort(comparePlays) };
    if (match.plays.filter((play) => !isBell(play)).length > LIMITS.plays) {
        throw new BackupError('overLimit', { match: reference, field: 'plays', limit: LIMITS.plays });
    }
    const errorCode = findIntegrityError(match);
    if (errorCode) throw new BackupError(errorCode, { match: reference });
    return match;
}
