import { SIDES, type BySide, type Team } from '@campana/rules';
import type { Words } from '../../i18n/words';
import type { PlayerColumn, PlayerTableRow } from '../../stats/playerTables';
import type { ComparisonRow } from '../../stats/teamComparison';
import { edgeOn } from '../../styles/teamColors';
import { board, lightTheme } from '../../styles/theme';
import type { RecordContent } from '../recordContent';
import { renderFill, renderSection, renderSwatch } from './marks';
import { markup, type Markup } from './markup';

const renderTeamLabel = ({ name, colorHex }: Team): Markup =>
    markup`<div class="label strong">${renderSwatch(colorHex)} ${name}</div>`;

const renderSegment = (share: number, color: string, edgeColor: string): Markup =>
    markup`<div class="filled" style="flex:${share}">${renderFill(color, edgeColor, 2)}</div>`;

function renderBar({ shares }: ComparisonRow, teams: BySide<Team>): Markup {
    const segments = SIDES.filter((side) => shares[side] > 0).map((side) =>
        renderSegment(shares[side], teams[side].colorHex, edgeOn(teams[side].colorHex, board.white))
    );
    return markup`<div class="comparison-bar">${segments.length > 0 ? segments : renderSegment(1, lightTheme.colors.tint, 'none')}</div>`;
}

const renderComparisonRow = (row: ComparisonRow, teams: BySide<Team>): Markup => markup`
    <div class="comparison ${row.isDetail && 'breakdown'}"><b>${row.values.A}</b> <span>${row.label}</span> <b>${row.values.B}</b></div>
    ${!row.isDetail && renderBar(row, teams)}`;

export function renderTeamStats({ match: { teams }, stats }: RecordContent, { t }: Words): Markup | null {
    if (!stats) return null;
    const columns = [stats.comparison.scoring, stats.comparison.play].map(
        (rows) => markup`<div>
            <div class="comparison-teams">${SIDES.map((side) => renderTeamLabel(teams[side]))}</div>
            ${rows.map((row) => renderComparisonRow(row, teams))}
        </div>`
    );
    return renderSection(t('record.teamStats'), [markup`<div class="columns">${columns}</div>`]);
}

const renderPlayerRow = ({ kind, position, name, note, values, penaltyDetail }: PlayerTableRow): Markup => markup`
    <tr class="${kind === 'total' && 'last total strong'} ${penaltyDetail && 'last'}">
        <td class="position muted">${position}</td><td class="name">${name} <span class="muted">${note}</span></td>
        ${values.map((value, columnIndex) => markup`<td class="${columnIndex === 0 && 'strong'}">${value}</td>`)}
    </tr>
    ${penaltyDetail && markup`<tr class="penalty-detail"><td></td><td class="name muted" colspan="${values.length + 1}">${penaltyDetail}</td></tr>`}`;

const renderPlayerTable = (team: Team, columns: readonly PlayerColumn[], rows: readonly PlayerTableRow[]): Markup => markup`
    <table class="player-stats">
        <tr>
            <td class="position">${renderSwatch(team.colorHex)}</td><td class="name strong">${team.name}</td>
            ${columns.map(({ key, heading }) => markup`<th class="${key === 'penalties' && 'conversion'}">${heading}</th>`)}
        </tr>
        ${rows.map(renderPlayerRow)}
    </table>`;

export function renderPlayerStats({ match: { teams }, stats }: RecordContent, { t }: Words): Markup | null {
    if (!stats) return null;
    const { columns, rows } = stats.players;
    return renderSection(
        t('record.playerStats'),
        SIDES.map((side) => renderPlayerTable(teams[side], columns, rows[side]))
    );
}
