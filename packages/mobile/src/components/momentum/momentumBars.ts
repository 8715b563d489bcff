import { formatScore, leaderOf, progressionOf, type BySide, type Match, type Team } from '@campana/rules';
import { chukkerName } from '../../i18n/matchWords';
import type { Words } from '../../i18n/words';

export interface MomentumBar {
    readonly chukkerNumber: number;
    readonly heading: string;
    /** A's goals less B's. */
    readonly difference: number;
    /** Replaces the default label, which is the leading side's margin, such as "+2". */
    readonly valueLabel?: string;
    readonly score: string;
    readonly isFinished: boolean;
    readonly spoken: string;
}

export interface Momentum {
    readonly teams: BySide<Pick<Team, 'name' | 'colorHex'>>;
    readonly bars: readonly MomentumBar[];
}

/** One bar a chukker, from its goals alone: the handicap start is no part of it. */
export function momentumOf(match: Match, words: Words): Momentum {
    const { t } = words;
    const bars = progressionOf(match).map(({ chukkerNumber, isExtra, goals, isFinished }) => {
        const better = leaderOf(goals);
        const difference = goals.A - goals.B;
        const values = {
            chukker: chukkerName(match, chukkerNumber, words),
            goals: formatScore(goals),
            margin: Math.abs(difference),
        };
        const sentence = better
            ? t('polo.momentum.won', { ...values, team: match.teams[better].name })
            : t('polo.momentum.level', values);
        return {
            chukkerNumber,
            heading: isExtra ? t('polo.progression.extra', { number: chukkerNumber - match.chukkerCount }) : `C${chukkerNumber}`,
            difference,
            score: values.goals,
            isFinished,
            spoken: isFinished ? sentence : `${sentence}, ${t('polo.momentum.inPlay')}`,
        };
    });
    return { teams: match.teams, bars };
}
