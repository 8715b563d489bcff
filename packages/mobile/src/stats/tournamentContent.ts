import { computeStandings, computeTopScorers, getTournamentFileName, SIDES, type MatchDigest } from '@campana/rules';
import type { Words } from '../i18n/words';
import { isDefaultTeamName } from '../state/useKnownNames';
import type { FigureTableContent } from './figureTable';
import { formatDateRange, formatTotal } from './seasonText';

const STANDINGS_KEYS = ['played', 'won', 'drawn', 'lost', 'goalsFor', 'goalsAgainst', 'goalDifference'] as const;

/** One period of a tournament, for the screen and the picture. */
export interface TournamentContent {
    readonly name: string;
    readonly periodLabel: string;
    readonly dateRange: string;
    readonly fileName: string;
    readonly matches: readonly MatchDigest[];
    /** Without handicap starts. */
    readonly goalCount: number;
    readonly standings: FigureTableContent;
    readonly standingsNote: string;
    readonly scorers: FigureTableContent;
}

const buildStandingsTable = (matches: readonly MatchDigest[], { t }: Words): FigureTableContent => ({
    nameHeading: t('common.screens.team'),
    columns: STANDINGS_KEYS.map((key) => ({
        label: t(`season.totals.${key}`),
        abbreviation: t(`season.abbreviations.${key}`),
        isEmphasized: key === 'won',
    })),
    rows: computeStandings(matches, isDefaultTeamName).map((standing) => {
        const { key, name, rank, colorHex } = standing;
        return { key, name, rank, colorHex, values: STANDINGS_KEYS.map((totalKey) => formatTotal(standing, totalKey)) };
    }),
});

const buildScorersTable = (matches: readonly MatchDigest[], { t }: Words): FigureTableContent => ({
    nameHeading: t('season.player'),
    columns: [
        { label: t('season.totals.played'), abbreviation: t('season.abbreviations.played') },
        { label: t('stats.labels.goals'), abbreviation: t('stats.labels.goals'), isEmphasized: true },
    ],
    rows: computeTopScorers(matches).map(({ key, name, rank, teams, played, goals }) => ({
        key,
        name,
        rank,
        detail: teams.map((team) => team.name).join(' · '),
        colorHex: teams[0]?.colorHex,
        values: [String(played), String(goals)],
    })),
});

/** `matches` must be newest first. */
export function buildTournamentContent(
    name: string,
    periodLabel: string,
    matches: readonly MatchDigest[],
    words: Words
): TournamentContent {
    const { t } = words;
    const standings = buildStandingsTable(matches, words);
    const teamKeys = new Set(matches.flatMap(({ teams }) => SIDES.map((side) => teams[side].key)));
    const notes = [t('season.tournament.rankingRule'), t('season.countingRule')];
    if (standings.rows.length < teamKeys.size) notes.push(t('season.tournament.unnamedTeams'));
    return {
        name,
        periodLabel,
        dateRange: formatDateRange(matches, words),
        fileName: getTournamentFileName(name, periodLabel),
        matches,
        goalCount: matches.reduce((total, { teams }) => total + teams.A.stats.goals + teams.B.stats.goals, 0),
        standings,
        standingsNote: notes.join(' '),
        scorers: buildScorersTable(matches, words),
    };
}
