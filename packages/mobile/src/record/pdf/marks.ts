import icons from '../../styles/icons.json';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board } from '../../styles/theme';
import { figureWidthEm } from '../../styles/typography';
import { markup, type Markup } from './markup';

const CHIP = { fontSize: 14, minWidth: 34, padding: 4 };

export const renderIcon = (name: keyof typeof icons): Markup =>
    markup`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${icons[name]}"/></svg>`;

/** Fills its `.filled` parent. Unlike a CSS background, an SVG shape is printed even when backgrounds are disabled. */
export const renderFill = (color: string, edgeColor: string, cornerRadius: number): Markup =>
    markup`<svg class="fill" aria-hidden="true">
        <rect width="100%" height="100%" rx="${cornerRadius}" fill="${color}" stroke="${edgeColor}"/>
    </svg>`;

/** A running score on `color`. It is all SVG, because a printer that drops backgrounds also darkens white HTML text. */
export function renderChip(text: string, color: string, edgeColor = edgeOn(color, board.white)): Markup {
    const width = Math.max(CHIP.minWidth, Math.ceil(figureWidthEm(text) * CHIP.fontSize) + CHIP.padding);
    return markup`<svg class="chip" width="${width}" height="21" font-size="${CHIP.fontSize}">
        <rect width="100%" height="100%" rx="6" fill="${color}" stroke="${edgeColor}"/>
        <text x="50%" y="15.5" text-anchor="middle" fill="${inkOn(color)}">${text}</text>
    </svg>`;
}

export const renderShirt = (color: string): Markup => markup`<svg class="shirt" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${icons['tshirt-crew']}" fill="${color}" stroke="${edgeOn(color, board.panel)}" stroke-width="0.5"/>
</svg>`;

export const renderSwatch = (color: string): Markup => markup`<svg class="swatch" width="10" height="10" aria-hidden="true">
    <rect x="0.5" y="0.5" width="9" height="9" rx="2.5" fill="${color}" stroke="${edgeOn(color, board.white)}"/>
</svg>`;

/** A page may break between `blocks` only. The heading is inside the first block, so it is never stranded. */
export const renderSection = (title: string, blocks: readonly Markup[]): Markup =>
    markup`${blocks.map((block, index) => markup`<div class="whole">${index === 0 && markup`<h2>${title}</h2>`}${block}</div>`)}`;
