import icons from '../../styles/icons.json';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board } from '../../styles/theme';
import { markup, type Markup } from './markup';

export const icon = (name: keyof typeof icons): Markup =>
    markup`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${icons[name]}"/></svg>`;

/** The inline style of a shape in a team's colour. */
export const shirt = (color: string, ground: string = board.white): string =>
    `background:${color};color:${inkOn(color)};border-color:${edgeOn(color, ground)}`;

export const swatch = (color: string): Markup => markup`<span class="swatch" style="${shirt(color)}"></span>`;

/** A page may break between blocks only. The heading shares the first one, so it is never left behind. */
export const section = (title: string, blocks: readonly Markup[]): Markup =>
    markup`${blocks.map((block, index) => markup`<div class="whole">${index === 0 && markup`<h2>${title}</h2>`}${block}</div>`)}`;
