import {
    bySide,
    formatGoals,
    formatScore,
    hasHandicapStart,
    leaderOf,
    progressionOf,
    type BySide,
    type Match,
    type Side,
} from '@campana/rules';
import { chukkerName } from '../../i18n/matchWords';
import type { Words } from '../../i18n/words';

export interface ProgressionColumn {
    /** 0 for the handicap start. */
    readonly chukkerNumber: number;
    readonly heading: string;
    readonly goals: BySide<string>;
    /** Who scored more in this column alone. */
    readonly better: Side | null;
    /** Empty for a chukker still to come. */
    readonly running: string;
    readonly leader: Side | null;
    readonly hasGoldenGoal: boolean;
    readonly spoken: string;
}

const BLANK = { better: null, running: '', leader: null, hasGoldenGoal: false, goals: { A: '·', B: '·' } } as const;

/** The progression as a table's columns: the handicap start, each chukker reached, and those still to be played. */
export function progressionColumns(match: Match, words: Words): ProgressionColumn[] {
    const { t } = words;
    const { handicapStart, chukkerCount } = match;
    const start: ProgressionColumn = {
        ...BLANK,
        chukkerNumber: 0,
        heading: t('polo.progression.start'),
        goals: bySide((side) => formatGoals(handicapStart[side])),
        running: formatScore(handicapStart),
        leader: leaderOf(handicapStart),
        spoken: t('polo.progression.startSpoken', { running: formatScore(handicapStart) }),
    };
    const reached = progressionOf(match).map(({ chukkerNumber, isExtra, goals, running, leader, hasGoldenGoal }) => ({
        chukkerNumber,
        heading: isExtra ? t('polo.progression.extra', { number: chukkerNumber - chukkerCount }) : String(chukkerNumber),
        goals: bySide((side) => formatGoals(goals[side])),
        better: leaderOf(goals),
        running: formatScore(running),
        leader,
        hasGoldenGoal,
        spoken: t('polo.progression.stepSpoken', {
            chukker: chukkerName(match, chukkerNumber, words),
            goals: formatScore(goals),
            running: formatScore(running),
        }),
    }));
    const toCome = Array.from({ length: match.status === 'finished' ? 0 : chukkerCount - reached.length }, (_, index) => {
        const chukkerNumber = reached.length + index + 1;
        return { ...BLANK, chukkerNumber, heading: String(chukkerNumber), spoken: chukkerName(match, chukkerNumber, words) };
    });
    return [...(hasHandicapStart(match) ? [start] : []), ...reached, ...toCome];
}
