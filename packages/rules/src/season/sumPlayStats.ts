import { PENALTIES } from '../plays/types';
import type { Conversion, PlayStats } from '../stats/playStats';
import { sumValues } from './collections';

/** A streak does not continue from one match into the next, so it has no sum. */
export type SummedStats = Omit<PlayStats, 'longestStreak'>;

const sumConversions = (conversions: readonly Conversion[]): Conversion => ({
    taken: sumValues(conversions, ({ taken }) => taken),
    converted: sumValues(conversions, ({ converted }) => converted),
});

export function sumPlayStats(entries: readonly PlayStats[]): SummedStats {
    const conversions = entries.flatMap(({ penaltiesByType }) => penaltiesByType);
    const penaltiesByType = PENALTIES.map((penalty) => ({
        penalty,
        ...sumConversions(conversions.filter((conversion) => conversion.penalty === penalty)),
    }));
    return {
        goals: sumValues(entries, ({ goals }) => goals),
        fieldGoals: sumValues(entries, ({ fieldGoals }) => fieldGoals),
        penaltyGoals: sumValues(entries, ({ penaltyGoals }) => penaltyGoals),
        penalties: sumConversions(entries.map(({ penalties }) => penalties)),
        penaltiesByType: penaltiesByType.filter(({ taken }) => taken > 0),
        foulsCommitted: sumValues(entries, ({ foulsCommitted }) => foulsCommitted),
        throwInsWon: sumValues(entries, ({ throwInsWon }) => throwInsWon),
        corners: sumValues(entries, ({ corners }) => corners),
    };
}
