import type { Paper } from '../../services/sharing';
import { board, lightTheme } from '../../styles/theme';
import fonts from './fonts.json';
import type { Markup } from './markup';

const { text, muted, hairline, tint, background, gold, goldTint } = lightTheme.colors;
const FALLBACK = '"Helvetica Neue", Roboto, Arial, sans-serif';

const fontFace = ({ family, weight, woff2 }: (typeof fonts)[number]): string =>
    `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url(data:font/woff2;base64,${woff2}) format("woff2"); }`;

export const styleSheet = ({ width, height, margin }: Paper): Markup => ({
    source: `${fonts.map(fontFace).join('\n')}
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 10px Barlow, ${FALLBACK}; color: ${muted}; } }
@media screen { body { padding: 16px; background: ${board.white}; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 13px/1.3 Barlow, ${FALLBACK}; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }

.whole { break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; gap: 24px; }
.columns > * { flex: 1; min-width: 0; }
.spread { display: flex; justify-content: space-between; align-items: baseline; }
b, .strong { font-weight: 600; }
.muted { color: ${muted}; }
h1, .figure, .chip { font-family: "Barlow Condensed", ${FALLBACK}; font-weight: 700; }
.figure, .chip, th { white-space: nowrap; }
h2, .overline { font-size: 12px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
h2 { padding: 18px 0 4px; margin-bottom: 4px; border-bottom: 2px solid ${text}; }
.icon { width: 1.1em; height: 1.1em; vertical-align: -0.18em; fill: currentColor; }
.swatch { display: inline-block; width: 10px; height: 10px; border: 1px solid; border-radius: 3px; }

header { padding: 18px 22px 14px; border-radius: 14px; background: ${board.navy}; color: ${board.chalk}; }
h1 { margin-top: 4px; font-size: 32px; line-height: 1.15; }
.overline, .verdict { color: ${board.amber}; }
.tiles { gap: 10px; margin: 12px 0 10px; }
.tile { display: flex; flex-direction: column; padding: 5px 5px 2px; text-align: center; }
.tile { border: 2px solid ${board.line}; border-radius: 14px; background: ${board.panel}; }
.tile .figure { font-size: 64px; line-height: 1.15; }
.winner { border-color: ${board.amber}; color: ${board.amber}; }
.team { display: grid; flex: auto; align-items: center; padding: 4px 8px; border: 1px solid; border-radius: 8px; }
.team, .verdict { font-size: 16px; font-weight: 600; text-align: center; }

table { width: 100%; border-collapse: collapse; }
td, th { padding: 4px 2px; border-bottom: 1px solid ${hairline}; text-align: center; }
th { font-size: 12px; font-weight: 600; color: ${muted}; }
th .icon, .award .icon { color: ${gold}; }
.last > * { border: 0; }
.name { text-align: left; }
.progression { font-size: 14px; }
.progression .name { width: 24%; }
.progression .figure { padding: 0; font-size: 20px; }
.chip { display: inline-block; min-width: 34px; padding: 0 3px 1px; border: 1px solid ${tint}; border-radius: 5px; background: ${tint}; }
.lineup { display: flex; flex-direction: column; justify-content: space-between; }
.position { width: 20px; }
.count { width: 42px; }
.total { background: ${background}; }
.award { margin-top: 12px; padding: 9px 12px; border-radius: 8px; background: ${goldTint}; font-size: 14px; }
.award b { margin: 0 6px; }
.signature { max-width: 33%; margin-top: 44px; padding-top: 4px; border-top: 1px solid ${muted}; }

h3 { margin: 8px 0 3px; padding: 3px 8px; border-radius: 5px; background: ${tint}; font-size: 13px; font-weight: 600; }
.plays { padding: 0 8px; }
.play { display: flex; padding: 2px 0; font-size: 12px; line-height: 15px; }
.minute { flex: none; width: 38px; }
.mark { flex: none; width: 17px; }
.words { flex: 1; }
.goal .words { font-weight: 600; }
.bell, .other .detail { color: ${muted}; }
.play .figure { padding-left: 6px; font-size: 14px; }
p { min-height: 0.7em; white-space: pre-wrap; }`,
});
