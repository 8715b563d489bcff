import { hasPlayed, lineupRecord, progressionText, SIDES, type Match, type PlayerRecord, type Side } from '@campana/rules';
import type { Words } from '../i18n/words';
import type { RecordContent } from './recordContent';

/** Name, handicap and goals: "Mateo Quiroga 6 (5 goals)". */
function formatPlayer({ name, handicap, goals }: PlayerRecord, { t }: Words): string {
    const ratedName = handicap === null ? name : `${name} ${handicap}`;
    return goals.length === 0 ? ratedName : `${ratedName} (${t('record.goalCount', { count: goals.length })})`;
}

function formatLineup(match: Match, side: Side, words: Words): string {
    const { players, handicap } = lineupRecord(match, side);
    const participants = players.filter((player) => hasPlayed(match, player));
    const line = `${match.teams[side].name}: ${participants.map((player) => formatPlayer(player, words)).join(', ')}.`;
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
    const sidesWithPlayers = SIDES.filter((side) => match.teams[side].players.some((player) => hasPlayed(match, player)));
    const lineupLines = sidesWithPlayers.map((side) => formatLineup(match, side, words));
    const awardLines = award ? [`${t('record.playerOfMatch')}: ${award.name}`] : [];
    const officialLines = officials.map(({ role, name }) => `${role}: ${name}`);
    return [resultLines, lineupLines, [...awardLines, ...officialLines]]
        .map((lines) => lines.join('\n'))
        .filter(Boolean)
        .join('\n\n');
}
