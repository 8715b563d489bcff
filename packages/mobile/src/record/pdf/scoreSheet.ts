import { OFFICIAL_ROLES, SIDES } from '@campana/rules';
import type { Words } from '../../i18n/words';
import { board } from '../../styles/theme';
import type { LineupRow } from '../lineupContent';
import type { RecordContent } from '../recordContent';
import { icon, section, shirt, swatch } from './marks';
import { markup, type Markup } from './markup';

export function masthead({ match, headline, date, conditions, result }: RecordContent, { t }: Words): Markup {
    const tiles = SIDES.map(
        (side) => markup`<div class="tile ${result.winner === side && 'winner'}">
            <div class="team" style="${shirt(match.teams[side].colorHex, board.panel)}">${match.teams[side].name}</div>
            <div class="figure">${result.goals[side]}</div>
        </div>`
    );
    return markup`<header class="whole">
        <div class="spread"><span class="overline">${t('record.title')}</span><span>${date}</span></div>
        <h1>${headline}</h1>
        <div>${conditions}</div>
        <div class="columns tiles">${tiles}</div>
        <div class="verdict">${icon(result.icon)} ${result.verdict}</div>
    </header>`;
}

export function progressionTable({ match: { teams }, progression, result }: RecordContent, { t }: Words): Markup {
    const headings = progression.map(({ heading, hasGoldenGoal }) => markup`<th>${heading}${hasGoldenGoal && icon('star')}</th>`);
    const rows = SIDES.map(
        (side) => markup`<tr>
            <td class="name"><b>${swatch(teams[side].colorHex)} ${teams[side].name}</b></td>
            ${progression.map(({ goals, better }) => markup`<td class="${better === side ? 'strong' : 'muted'}">${goals[side]}</td>`)}
            <td class="figure">${result.goals[side]}</td>
        </tr>`
    );
    const chips = progression.map(
        ({ running, leader }) =>
            markup`<td><span class="chip" style="${leader && shirt(teams[leader].colorHex)}">${running}</span></td>`
    );
    return section(t('record.progression'), [
        markup`<table class="progression">
            <tr><th class="name">${t('polo.progression.chukker')}</th>${headings}<th>${t('polo.progression.total')}</th></tr>
            ${rows}
            <tr class="last"><th class="name">${t('polo.progression.score')}</th>${chips}<td></td></tr>
        </table>`,
    ]);
}

const lineupCells = ({ position, name, note, handicap, goals }: LineupRow): Markup =>
    markup`<td class="position muted">${position}</td><td class="name">${name} <span class="muted">${note}</span></td>
        <td class="count">${handicap}</td><td class="count strong">${goals}</td>`;

export function lineupTables({ match: { teams }, lineups }: RecordContent, { t }: Words): Markup | null {
    if (!lineups) return null;
    const tables = SIDES.map(
        (side) => markup`<div class="lineup">
            <table>
                <tr>
                    <td class="position">${swatch(teams[side].colorHex)}</td><td class="name strong">${teams[side].name}</td>
                    <th class="count">${t('record.handicap')}</th><th class="count">${t('record.goals')}</th>
                </tr>
                ${lineups[side].rows.map((row) => markup`<tr>${lineupCells(row)}</tr>`)}
            </table>
            <table><tr class="last total strong">${lineupCells(lineups[side].total)}</tr></table>
        </div>`
    );
    return section(t('common.screens.lineups'), [markup`<div class="columns">${tables}</div>`]);
}

export const awardBanner = ({ award }: RecordContent, { t }: Words): Markup | null =>
    award &&
    markup`<div class="award whole">
        ${icon('star')} ${t('record.playerOfMatch')} <b>${award.name}</b> <span class="muted">${award.detail}</span>
    </div>`;

/** Where no official was named, each role gets a line to fill in by hand. */
export function signatures({ officials }: RecordContent, { t }: Words): Markup {
    const areNamed = officials.length > 0;
    const signers = areNamed ? officials : OFFICIAL_ROLES.map((role) => ({ role: t(`polo.official.${role}`), name: '' }));
    const lines = signers.map(
        ({ role, name }) => markup`<div class="signature"><b>${name}</b><div class="muted">${role}</div></div>`
    );
    return section(t(areNamed ? 'record.officials' : 'record.signatures'), [markup`<div class="columns">${lines}</div>`]);
}
