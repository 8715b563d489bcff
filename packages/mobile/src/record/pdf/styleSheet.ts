import type { Paper } from '../../services/sharing';
import { board, lightTheme } from '../../styles/theme';
import fonts from './fonts.json';
import type { Markup } from './markup';

const { text, muted, outline, hairline, tint, background, gold, goldTint } = lightTheme.colors;
const FALLBACK = '"Helvetica Neue", Roboto, Arial, sans-serif';

export const COLUMN_GAP = 20;
export const LINEUP_CELL_WIDTHS = { position: 16, count: 33, chukker: 16 };

const fontFace = ({ family, weight, woff2 }: (typeof fonts)[number]): string =>
    `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url(data:font/woff2;base64,${woff2}) format("woff2"); }`;

export const styleSheet = ({ width, height, margin }: Paper): Markup => ({
    source: `${fonts.map(fontFace).join('\n')}
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 10px Barlow, ${FALLBACK}; color: ${muted}; } }
@media screen { body { padding: 16px; background: ${board.white}; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 13px/1.3 Barlow, ${FALLBACK}; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }

/* Positioned boxes are painted last. Positioning their siblings too keeps the PDF's text in reading order. */
.whole, .filled, .verdict { position: relative; z-index: 0; }
.fill { position: absolute; top: 0; left: 0; z-index: -1; width: 100%; height: 100%; overflow: visible; }
.whole { break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; gap: ${COLUMN_GAP}px; }
.columns > * { flex: 1; min-width: 0; }
.spread { display: flex; justify-content: space-between; align-items: baseline; }
b, .strong { font-weight: 600; }
.muted { color: ${muted}; }
h1, .team, .figure, .chip { font-family: "Barlow Condensed", ${FALLBACK}; font-weight: 700; }
.figure, .chip, th { white-space: nowrap; }
h2, .overline { font-size: 12px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
h2 { padding: 14px 0 4px; margin-bottom: 4px; border-bottom: 2px solid ${text}; }
.icon { width: 1.1em; height: 1.1em; vertical-align: -0.18em; fill: currentColor; }
.swatch { flex: none; overflow: visible; vertical-align: -1px; }
.label { display: flex; align-items: center; gap: 6px; }

header { padding: 16px 20px 11px; color: ${board.chalk}; }
h1 { margin-top: 2px; font-size: 30px; line-height: 1.15; }
.overline, .verdict { color: ${board.amber}; }
.tiles { gap: 10px; margin: 10px 0 9px; }
.tile { display: flex; align-items: center; padding: 6px; }
.tile + .tile { flex-direction: row-reverse; text-align: right; }
.tile > .fill { stroke-width: 2px; }
.tile .figure { min-width: 72px; padding: 0 8px 4px; font-size: 56px; line-height: 1; text-align: center; }
.winner .figure { color: ${board.amber}; }
.shirt { flex: none; width: 48px; height: 48px; margin: 0 8px; }
.team { flex: 1; font-size: 26px; line-height: 1.05; }
.team.long { font-size: 17px; }
.verdict { font-size: 17px; font-weight: 600; text-align: center; }

table { width: 100%; border-collapse: collapse; }
td, th { padding: 4px 2px; border-bottom: 1px solid ${hairline}; text-align: center; }
th { font-size: 12px; font-weight: 600; color: ${muted}; }
th .icon, .award .icon { color: ${gold}; }
.last > * { border: 0; }
.name { text-align: left; }
.progression { font-size: 14px; }
.progression .name { width: 24%; }
.progression .figure { padding: 0; font-size: 20px; }
.chip { display: block; margin: auto; overflow: visible; }
.momentum { display: flex; }
.momentum text { fill: currentColor; font-size: 12px; text-anchor: middle; }
.momentum .figure { font-size: 17px; }
.legend { display: grid; flex: 1; align-items: start; }
.legend .label { padding: 6px 8px 6px 2px; }
.legend .label:first-child { align-self: end; border-bottom: 1px solid ${outline}; }
.lineup { display: flex; flex-direction: column; justify-content: space-between; }
.lineup table { table-layout: fixed; }
.lineup td, .lineup th { padding: 3px 0; line-height: 16px; }
.lineup th { font-size: 11px; }
.position { width: ${LINEUP_CELL_WIDTHS.position}px; text-align: left; }
.count { width: ${LINEUP_CELL_WIDTHS.count}px; }
.chukker { width: ${LINEUP_CELL_WIDTHS.chukker}px; white-space: nowrap; }
tr:not(.total) > td.chukker { border: 1px solid ${hairline}; }
.total { background: ${background}; }
.award { margin-top: 12px; padding: 9px 12px; border-radius: 8px; background: ${goldTint}; font-size: 14px; }
.award b { margin: 0 6px; }
.signature { max-width: 33%; margin-top: 38px; padding-top: 4px; border-top: 1px solid ${muted}; }

.comparison-teams { display: flex; justify-content: space-between; gap: 12px; padding-top: 4px; }
.comparison-teams .label { min-width: 30%; }
.comparison-teams .label:last-child { justify-content: flex-end; }
.comparison { display: grid; grid-template-columns: 1fr auto 1fr; gap: 6px; padding-top: 6px; }
.comparison > :last-child { text-align: right; }
.breakdown { padding-top: 3px; font-size: 12px; color: ${muted}; }
.breakdown b { font-weight: 400; color: ${text}; }
.comparison-bar { display: flex; gap: 4px; height: 4px; margin: 3px 1px 2px; }
.player-stats { table-layout: fixed; margin-bottom: 6px; }
.player-stats th { width: 58px; line-height: 14px; white-space: normal; }
.player-stats th.conversion { width: 84px; }
.player-stats td { padding: 3px 2px; }
.penalty-detail td { padding-top: 0; font-size: 12px; }

h3 { margin: 8px 0 3px; padding: 3px 8px; border-radius: 5px; background: ${tint}; font-size: 13px; font-weight: 600; }
.plays { display: grid; grid-template-columns: 1fr 1fr; gap: ${COLUMN_GAP}px; }
.play { display: flex; padding: 2px 8px; font-size: 12px; line-height: 15px; }
.minute { flex: none; width: 38px; }
.mark { flex: none; width: 17px; }
.words { flex: 1; }
.goal .words { font-weight: 600; }
.bell, .detail { color: ${muted}; font-weight: 400; }
.plays .figure { padding-left: 6px; font-size: 14px; }
p { min-height: 0.7em; white-space: pre-wrap; }`,
});
