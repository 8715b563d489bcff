import type { Words } from '../../i18n/words';
import { inTwoColumns, type ChukkerContent, type PlayLine } from '../playsContent';
import type { RecordContent } from '../recordContent';
import { icon, section, swatch } from './marks';
import { markup, type Markup } from './markup';

/** A block is never split, so it must stay well under a page, long notes included. */
const CHARACTERS_A_BLOCK = 2400;
/** About the room that a play takes besides its detail. */
const CHARACTERS_A_PLAY = 60;

function inBlocks(lines: readonly PlayLine[]): PlayLine[][] {
    const blocks: PlayLine[][] = [];
    let used = 0;
    for (const line of lines) {
        (blocks[Math.floor(used / CHARACTERS_A_BLOCK)] ??= []).push(line);
        used += CHARACTERS_A_PLAY + line.detail.length;
    }
    return blocks;
}

const playRow = ({ kind, minute, color, title, detail, score }: PlayLine): Markup => markup`<div class="play ${kind}">
    <span class="minute muted">${minute}</span>
    <span class="mark muted">${color ? swatch(color) : kind === 'bell' && icon('bell')}</span>
    <span class="words">${title}${detail && markup`<span class="detail"> · ${detail}</span>`}</span>
    ${score && markup`<span class="figure">${score}</span>`}
</div>`;

const chukkerBlocks = ({ title, score, lines }: ChukkerContent): Markup[] =>
    inBlocks(lines).map(
        (block) => markup`<h3 class="spread"><span>${title}</span> <span>${score}</span></h3>
            <div class="columns plays">${inTwoColumns(block).map((column) => markup`<div>${column.map(playRow)}</div>`)}</div>`
    );

export const playByPlay = ({ chukkers }: RecordContent, { t }: Words): Markup =>
    section(t('common.screens.plays'), chukkers.flatMap(chukkerBlocks));

export const observationLines = ({ observations }: RecordContent, { t }: Words): Markup =>
    section(
        t('record.observations'),
        observations.map((line) => markup`<p>${line}</p>`)
    );
