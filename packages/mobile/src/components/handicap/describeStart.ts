import { formatGoals, leaderOf, type Match, type Score } from '@campana/rules';
import type { Words } from '../../i18n/words';

/** For example, "Los Aromos starts with 1½ goals". */
export function describeStart(start: Score, teams: Match['teams'], { t }: Words): string {
    const side = leaderOf(start);
    if (side === null) return t('handicap.level');
    // Rounding up makes "½ goal" singular and "1½ goals" plural.
    return t('handicap.startsWith', { team: teams[side].name, goals: formatGoals(start[side]), count: Math.ceil(start[side]) });
}
