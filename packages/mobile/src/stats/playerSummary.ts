import {
    computeMatchStats,
    hasPlayed,
    rankPlayers,
    SIDES,
    type Match,
    type Player,
    type PlayStats,
    type Side,
} from '@campana/rules';
import type { Words } from '../i18n/words';

export interface AwardCandidate {
    readonly player: Player;
    readonly side: Side;
    /** "5 goals, 2 from penalties · 3 throw-ins won · 1 foul". Empty if every count is 0. */
    readonly figures: string;
}

/** "5 goals, 2 from penalties". Empty if `goals` is 0. */
export function formatGoalSummary(stats: PlayStats, { t }: Words): string {
    return (['goals', 'penaltyGoals'] as const)
        .filter((key) => stats[key] > 0)
        .map((key) => t(`stats.counts.${key}`, { count: stats[key] }))
        .join(', ');
}

function formatFigures(stats: PlayStats, words: Words): string {
    const { t } = words;
    const { penalties, throwInsWon, foulsCommitted } = stats;
    const parts = [
        formatGoalSummary(stats, words),
        penalties.taken > 0 && t('stats.counts.penalties', { ...penalties }),
        throwInsWon > 0 && t('stats.counts.throwInsWon', { count: throwInsWon }),
        foulsCommitted > 0 && t('stats.counts.foulsCommitted', { count: foulsCommitted }),
    ];
    return parts.filter(Boolean).join(' · ');
}

/** Everyone who played, best figures first. Referee Mode logs no substitutions, so it also lists every substitute. */
export function listAwardCandidates(match: Match, words: Words): AwardCandidate[] {
    const participants = rankPlayers(computeMatchStats(match)).map((stats) => ({
        player: stats.player,
        side: stats.side,
        figures: formatFigures(stats, words),
    }));
    if (match.mode === 'pro') return participants;
    const substitutes = SIDES.flatMap((side) =>
        match.teams[side].players.filter((player) => !hasPlayed(match, player)).map((player) => ({ player, side, figures: '' }))
    );
    return [...participants, ...substitutes];
}
