import { countingPlays, type BySide, type Match, type Play, type TeamStats } from '@campana/rules';
import { describePlay } from '../i18n/describePlay';
import { minuteLabel } from '../i18n/matchWords';
import type { Words } from '../i18n/words';
import { buildPlayerTables, type PlayerTables } from '../stats/playerTables';
import { buildTeamComparison, type TeamComparison } from '../stats/teamComparison';
import type { PlayLine } from './playsContent';

export interface StatsContent {
    readonly comparison: TeamComparison;
    readonly players: PlayerTables;
    /** Substitutions and sendings-off, in playing order. */
    readonly lineupChanges: readonly PlayLine[];
}

const isLineupChange = ({ type }: Play): boolean => type === 'substitution' || type === 'sentOff';

function buildLineupChange(match: Match, play: Play, words: Words): PlayLine {
    const { title, detail, side } = describePlay(match, play, words);
    const team = side && match.teams[side];
    return {
        id: play.id,
        kind: 'other',
        minute: minuteLabel(play),
        color: team && team.colorHex,
        title: team ? `${team.name} · ${title}` : title,
        detail,
        score: '',
    };
}

/** Null in Referee Mode, whose line-ups already show every logged figure. */
export function buildStatsContent(match: Match, stats: BySide<TeamStats>, words: Words): StatsContent | null {
    if (match.mode === 'referee') return null;
    return {
        comparison: buildTeamComparison(match, stats, words),
        players: buildPlayerTables(match, stats, words),
        lineupChanges: countingPlays(match)
            .filter(isLineupChange)
            .map((play) => buildLineupChange(match, play, words)),
    };
}
