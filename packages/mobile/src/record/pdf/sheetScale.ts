import { SIDES } from '@campana/rules';
import type { Paper } from '../../services/sharing';
import type { LineupContent } from '../lineupContent';
import type { RecordContent } from '../recordContent';
import { CHART_LABELS_HEIGHT } from './momentumChart';
import { COLUMN_GAP, LINEUP_CELL_WIDTHS } from './styleSheet';

const SCALES = [1, 0.95, 0.9, 0.85, 0.8, 0.75, 0.7];
const MIN_SCALE = 0.65;
const PIXELS_PER_POINT = 96 / 72;

// In CSS pixels, as `styleSheet` lays the score sheet out when no text wraps.
const HEIGHTS = { masthead: 208, heading: 40, progression: 106, lineupRow: 23, award: 48, signatures: 78, tolerance: 24 };
const LINE_HEIGHT = 17;
const CHARACTER_WIDTH = 7;

/** The height that the longest of `texts` adds by wrapping in `width`. */
function estimateWrapHeight(texts: readonly string[], width: number): number {
    const maxLength = Math.max(0, ...texts.map((text) => text.length));
    return Math.floor((maxLength * CHARACTER_WIDTH) / width) * LINE_HEIGHT;
}

function estimateLineupHeight(teamName: string, { chukkerHeadings, rows, total }: LineupContent, sheetWidth: number): number {
    const { position, count, chukker } = LINEUP_CELL_WIDTHS;
    const nameWidth = (sheetWidth - COLUMN_GAP) / 2 - position - 2 * count - chukkerHeadings.length * chukker;
    const labels = [teamName, ...rows.map(({ name, note }) => `${name} ${note}`), total.name];
    return labels.reduce((height, label) => height + HEIGHTS.lineupRow + estimateWrapHeight([label], nameWidth), 0);
}

function estimateSheetHeight(
    { match: { teams }, headline, momentum, lineups, award, officials }: RecordContent,
    width: number
): number {
    const teamNames = SIDES.map((side) => teams[side].name);
    const officialNames = officials.map(({ name }) => name);
    // The headline's characters are twice the size of body text.
    const headlineWrapHeight = 2 * estimateWrapHeight([headline], width / 2);
    const sectionHeights = [
        HEIGHTS.masthead + headlineWrapHeight,
        HEIGHTS.heading + HEIGHTS.progression + SIDES.length * estimateWrapHeight(teamNames, width / 5),
        HEIGHTS.heading + momentum.height + CHART_LABELS_HEIGHT,
        lineups
            ? HEIGHTS.heading + Math.max(...SIDES.map((side) => estimateLineupHeight(teams[side].name, lineups[side], width)))
            : 0,
        award ? HEIGHTS.award + estimateWrapHeight([award.name + award.detail], width * 0.75) : 0,
        HEIGHTS.heading + HEIGHTS.signatures + estimateWrapHeight(officialNames, width / 3 - COLUMN_GAP),
    ];
    return sectionHeights.reduce((sum, height) => sum + height, HEIGHTS.tolerance);
}

/** The largest scale at which the score sheet fits one page. It is estimated, since a printed page runs no script to measure itself. */
export function computeSheetScale(content: RecordContent, { width, height, margin }: Paper): number {
    const pageWidth = (width - 2 * margin) * PIXELS_PER_POINT;
    const pageHeight = (height - 2 * margin) * PIXELS_PER_POINT;
    return SCALES.find((scale) => estimateSheetHeight(content, pageWidth / scale) * scale <= pageHeight) ?? MIN_SCALE;
}
