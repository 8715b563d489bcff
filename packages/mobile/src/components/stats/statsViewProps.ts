import type { BySide, Match, TeamStats } from '@campana/rules';

export interface StatsViewProps {
    match: Match;
    stats: BySide<TeamStats>;
    /** The chukker that `stats` cover; undefined for the whole match. */
    chukkerNumber: number | undefined;
}
