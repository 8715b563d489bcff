import {
    computeMatchStats,
    progressionText,
    SIDES,
    teamHandicap,
    type PlayerStats,
    type Team,
    type TeamStats,
} from '@campana/rules';
import type { Words } from '../i18n/words';
import type { RecordContent } from './recordContent';

/** Name, handicap and goals: "Mateo Quiroga 6 (5 goals)". */
function formatPlayer({ player: { name, handicap }, goals }: PlayerStats, { t }: Words): string {
    const ratedName = handicap === null ? name : `${name} ${handicap}`;
    return goals === 0 ? ratedName : `${ratedName} (${t('stats.counts.goals', { count: goals })})`;
}

function formatLineup(team: Team, { players }: TeamStats, words: Words): string {
    const handicap = teamHandicap(team.players);
    const line = `${team.name}: ${players.map((player) => formatPlayer(player, words)).join(', ')}.`;
    return handicap.isComplete ? `${line} ${words.t('lineups.total')}: ${handicap.total}.` : line;
}

/** The result in the layout of a polo press report. Empty paragraphs are omitted. */
export function buildRecordText({ match, date, result, award, officials }: RecordContent, words: Words): string {
    const { t } = words;
    const resultLines = [
        [match.tournament, match.venue, date].filter(Boolean).join(' · '),
        SIDES.map((side) => `${match.teams[side].name} ${result.goals[side]}`).join(', '),
        result.verdict,
        `${t('summary.progression')}: ${progressionText(match)}`,
    ];
    const stats = computeMatchStats(match);
    const sidesWithPlayers = SIDES.filter((side) => stats[side].players.length > 0);
    const lineupLines = sidesWithPlayers.map((side) => formatLineup(match.teams[side], stats[side], words));
    const awardLines = award ? [`${t('record.playerOfMatch')}: ${award.name}`] : [];
    const officialLines = officials.map(({ role, name }) => `${role}: ${name}`);
    return [resultLines, lineupLines, [...awardLines, ...officialLines]]
        .map((lines) => lines.join('\n'))
        .filter(Boolean)
        .join('\n\n');
}
