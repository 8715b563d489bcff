import { SIDES, type Team } from '@campana/rules';
import type { Words } from '../../i18n/words';
import type { LineupContent, LineupRow } from '../lineupContent';
import type { RecordContent } from '../recordContent';
import { renderSection, renderSwatch } from './marks';
import { markup, type Markup } from './markup';

const renderCells = ({ position, name, note, handicap, goalsByChukker, goals }: LineupRow): Markup =>
    markup`<td class="position muted">${position}</td><td class="name">${name} <span class="muted">${note}</span></td>
        <td class="count">${handicap}</td>
        ${goalsByChukker.map((goalCount) => markup`<td class="chukker">${goalCount}</td>`)}
        <td class="count strong">${goals}</td>`;

/** The totals are a second table, so that both teams' totals align whatever their row counts. */
const renderLineup = (
    team: Team,
    { chukkerHeadings, rows, total }: LineupContent,
    { t }: Words
): Markup => markup`<div class="lineup">
    <table>
        <tr>
            <td class="position">${renderSwatch(team.colorHex)}</td><td class="name strong">${team.name}</td>
            <th class="count">${t('record.handicap')}</th>
            ${chukkerHeadings.map((heading) => markup`<th class="chukker">${heading}</th>`)}
            <th class="count">${t('record.goals')}</th>
        </tr>
        ${rows.map((row) => markup`<tr>${renderCells(row)}</tr>`)}
    </table>
    <table><tr class="last total strong">${renderCells(total)}</tr></table>
</div>`;

/** Both line-ups, each with its player-by-chukker grid of goals where its scorers are known. */
export function renderLineups({ match: { teams }, lineups }: RecordContent, words: Words): Markup | null {
    if (!lineups) return null;
    const hasGrid = SIDES.some((side) => lineups[side].chukkerHeadings.length > 0);
    return renderSection(words.t(hasGrid ? 'record.lineupsAndGoals' : 'common.screens.lineups'), [
        markup`<div class="columns">${SIDES.map((side) => renderLineup(teams[side], lineups[side], words))}</div>`,
    ]);
}
