import { computeMatchStats, formatClock, lengthMs, OFFICIAL_ROLES, recordFileName, type BySide, type Match } from '@campana/rules';
import { momentumOf } from '../components/momentum/momentumBars';
import { momentumGeometry, type MomentumGeometry } from '../components/momentum/momentumGeometry';
import { progressionColumns, type ProgressionColumn } from '../components/score/progressionColumns';
import { formatDay } from '../i18n/dates';
import { matchTitle } from '../i18n/matchWords';
import type { Words } from '../i18n/words';
import { lightTheme } from '../styles/theme';
import { buildAward, buildLineups, type AwardContent, type LineupContent } from './lineupContent';
import { PICTURE_CONTENT_WIDTH } from './pictureSize';
import { playsContent, type ChukkerContent } from './playsContent';
import { resultContent, type ResultContent } from './resultContent';
import { buildStatsContent, type StatsContent } from './statsContent';

const MAX_CHART_HEIGHT = 140;

export interface Official {
    readonly role: string;
    readonly name: string;
}

/** All that the record says. The picture and the PDF only draw it, and leave out what is null or empty. */
export interface RecordContent {
    readonly match: Match;
    readonly fileName: string;
    readonly headline: string;
    readonly date: string;
    /** "Field 1 · 6 chukkers of 7 min · Open" */
    readonly conditions: string;
    readonly result: ResultContent;
    readonly progression: readonly ProgressionColumn[];
    readonly momentum: MomentumGeometry;
    readonly lineups: BySide<LineupContent> | null;
    readonly stats: StatsContent | null;
    readonly award: AwardContent | null;
    readonly officials: readonly Official[];
    readonly chukkers: readonly ChukkerContent[];
    /** A line each, as typed, with no more than one blank line in a row. */
    readonly observations: readonly string[];
}

export function recordContent(match: Match, words: Words): RecordContent {
    const { t, language } = words;
    const length = t('record.length', { count: match.chukkerCount, length: formatClock(lengthMs(match)).replace(':00', '') });
    const typedLines = match.observations
        .trim()
        .split(/\r\n?|\n/)
        .map((line) => line.trimEnd());
    const progression = progressionColumns(match, words);
    const stats = computeMatchStats(match);
    return {
        match,
        fileName: recordFileName(match),
        headline: match.tournament || matchTitle(match, words),
        date: formatDay(match.date, language, 'long'),
        conditions: [match.venue, length, t(`polo.format.${match.format}`)].filter(Boolean).join(' · '),
        result: resultContent(match, words),
        progression,
        momentum: momentumGeometry(momentumOf(match, words), PICTURE_CONTENT_WIDTH, MAX_CHART_HEIGHT, lightTheme.colors),
        lineups: buildLineups(match, stats, progression, words),
        stats: buildStatsContent(match, stats, words),
        award: buildAward(match, stats, words),
        officials: OFFICIAL_ROLES.flatMap((role, index) => {
            const name = match.officials[index];
            return name ? [{ role: t(`polo.official.${role}`), name }] : [];
        }),
        chukkers: playsContent(match, words),
        observations: typedLines.filter((line, index) => line || typedLines[index - 1]),
    };
}
