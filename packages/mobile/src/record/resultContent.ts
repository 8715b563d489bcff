import { bySide, formatGoals, resultOf, type BySide, type Match, type MatchResult, type Side } from '@campana/rules';
import type { IconName } from '../components/common';
import type { Words } from '../i18n/words';

const ICONS: Record<MatchResult['kind'], IconName> = {
    win: 'trophy',
    goldenGoal: 'star',
    draw: 'equal',
    abandoned: 'flag',
    unfinished: 'timer-sand',
};

export interface ResultContent {
    readonly goals: BySide<string>;
    readonly winner: Side | null;
    readonly verdict: string;
    readonly icon: IconName;
}

export function resultContent(match: Match, { t }: Words): ResultContent {
    const { kind, winner, score } = resultOf(match);
    return {
        goals: bySide((side) => formatGoals(score[side])),
        winner,
        verdict: t(`record.result.${kind}`, { team: winner ? match.teams[winner].name : '', number: match.chukkers.length }),
        icon: ICONS[kind],
    };
}
