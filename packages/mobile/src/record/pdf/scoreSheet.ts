import { OFFICIAL_ROLES, SIDES } from '@campana/rules';
import type { Words } from '../../i18n/words';
import { board, lightTheme } from '../../styles/theme';
import type { RecordContent } from '../recordContent';
import { renderChip, renderFill, renderIcon, renderSection, renderShirt, renderSwatch } from './marks';
import { markup, type Markup } from './markup';

const MAX_LARGE_NAME_LENGTH = 28;

export function renderMasthead({ match: { teams }, headline, date, conditions, result }: RecordContent, { t }: Words): Markup {
    const tiles = SIDES.map((side) => {
        const { name, colorHex } = teams[side];
        const isWinner = result.winner === side;
        return markup`<div class="tile filled ${isWinner && 'winner'}">
            ${renderFill(board.panel, isWinner ? board.amber : board.line, 11)}
            ${renderShirt(colorHex)}
            <div class="team ${name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${name}</div>
            <div class="figure">${result.goals[side]}</div>
        </div>`;
    });
    return markup`<header class="whole filled">
        ${renderFill(board.navy, 'none', 14)}
        <div class="spread"><span class="overline">${t('record.title')}</span><span>${date}</span></div>
        <h1>${headline}</h1>
        <div>${conditions}</div>
        <div class="columns tiles">${tiles}</div>
        <div class="verdict">${renderIcon(result.icon)} ${result.verdict}</div>
    </header>`;
}

export function renderProgression({ match: { teams }, progression, result }: RecordContent, { t }: Words): Markup {
    const headings = progression.map(
        ({ heading, hasGoldenGoal }) => markup`<th>${heading}${hasGoldenGoal && renderIcon('star')}</th>`
    );
    const rows = SIDES.map(
        (side) => markup`<tr>
            <td class="name"><div class="label strong">${renderSwatch(teams[side].colorHex)} ${teams[side].name}</div></td>
            ${progression.map(({ goals, better }) => markup`<td class="${better === side ? 'strong' : 'muted'}">${goals[side]}</td>`)}
            <td class="figure">${result.goals[side]}</td>
        </tr>`
    );
    const chips = progression.map(({ running, leader }) =>
        leader ? renderChip(running, teams[leader].colorHex) : renderChip(running, lightTheme.colors.tint, 'none')
    );
    return renderSection(t('record.progression'), [
        markup`<table class="progression">
            <tr><th class="name">${t('polo.progression.chukker')}</th>${headings}<th>${t('polo.progression.total')}</th></tr>
            ${rows}
            <tr class="last"><th class="name">${t('polo.progression.score')}</th>${chips.map((chip) => markup`<td>${chip}</td>`)}<td></td></tr>
        </table>`,
    ]);
}

export const renderAward = ({ award }: RecordContent, { t }: Words): Markup | null =>
    award &&
    markup`<div class="award whole">
        ${renderIcon('star')} ${t('record.playerOfMatch')} <b>${award.name}</b> <span class="muted">${award.detail}</span>
    </div>`;

/** Where no official was named, each role gets a line to fill in by hand. */
export function renderSignatures({ officials }: RecordContent, { t }: Words): Markup {
    const areNamed = officials.length > 0;
    const signers = areNamed ? officials : OFFICIAL_ROLES.map((role) => ({ role: t(`polo.official.${role}`), name: '' }));
    const lines = signers.map(
        ({ role, name }) => markup`<div class="signature"><b>${name}</b><div class="muted">${role}</div></div>`
    );
    return renderSection(t(areNamed ? 'record.officials' : 'record.signatures'), [markup`<div class="columns">${lines}</div>`]);
}
