import { contrastOf, edgeOn, inkOn } from '../../styles/teamColors';
import type { AppTheme } from '../../styles/theme';
import type { Momentum, MomentumBar } from './momentumBars';

/** The room that a bar's value takes beyond its end. */
export const VALUE_HEIGHT = 22;
const TALLEST_GOAL = 34;
const WIDEST_BAR = 40;
const CORNER = 4;
const STRIPE_GAP = 8;
/** Below this contrast, two colours print as the same grey. */
const APART_IN_GREY = 1.5;

/** An SVG path with its attributes. */
export interface ChartShape {
    readonly d: string;
    readonly fill: string;
    readonly stroke: string;
    readonly strokeWidth: number;
    readonly fillOpacity?: number;
    readonly strokeDasharray?: string;
}

export interface ChartColumn {
    readonly bar: MomentumBar;
    readonly left: number;
    readonly shape: ChartShape;
    /** On B's bars, when the teams' colours could be mistaken for each other. */
    readonly stripes: ChartShape | null;
    readonly value: string;
    readonly valueTop: number;
}

export interface MomentumGeometry {
    readonly width: number;
    readonly height: number;
    readonly axisY: number;
    readonly columnWidth: number;
    readonly lines: readonly ChartShape[];
    readonly columns: readonly ChartColumn[];
}

interface Box {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
}

const stroked = (d: string, stroke: string, strokeWidth: number): ChartShape => ({ d, fill: 'none', stroke, strokeWidth });

/** Square on the axis and rounded at its end. A negative height points up. */
function barPath({ x, y, width, height }: Box): string {
    const corner = Math.min(CORNER, Math.abs(height));
    const turn = Math.sign(height) * corner;
    return `M${x} ${y}v${height - turn}q0 ${turn} ${corner} ${turn}h${width - 2 * corner}q${corner} 0 ${corner} ${-turn}V${y}z`;
}

function stripePath({ x, y, width, height }: Box): string {
    return Array.from({ length: Math.floor((width + height) / STRIPE_GAP) }, (_, index) => {
        const reach = (index + 1) * STRIPE_GAP;
        const from = Math.max(0, reach - height);
        const to = Math.min(width, reach);
        return `M${x + from} ${y + reach - from}L${x + to} ${y + reach - to}`;
    }).join('');
}

/** Everything that the chart draws, for the screen, the picture and the PDF alike. It is only as tall as its bars need. */
export function momentumGeometry(
    { teams, bars }: Momentum,
    width: number,
    maxHeight: number,
    colors: AppTheme['colors']
): MomentumGeometry {
    const differences = bars.map((bar) => bar.difference);
    const above = Math.max(1, ...differences);
    const below = -Math.min(-1, ...differences);
    const goalHeight = Math.min(TALLEST_GOAL, (maxHeight - 2 * VALUE_HEIGHT) / (above + below));
    const yOf = (difference: number): number => Math.round(VALUE_HEIGHT + (above - difference) * goalHeight);
    const axisY = yOf(0);
    const columnWidth = width / Math.max(1, bars.length);
    const barWidth = Math.round(Math.min(WIDEST_BAR, columnWidth * 0.62));
    const areAlike = contrastOf(teams.A.colorHex, teams.B.colorHex) < APART_IN_GREY;

    const columns = bars.map((bar, index): ChartColumn => {
        const { difference, isFinished } = bar;
        const left = index * columnWidth;
        const x = Math.round(left + (columnWidth - barWidth) / 2);
        const unfinished = isFinished ? {} : { fillOpacity: 0.35, stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: '4 3' };
        if (difference === 0) {
            const d = `M${x + 3} ${axisY - 3}h${barWidth - 6}a3 3 0 0 1 0 6h${6 - barWidth}a3 3 0 0 1 0 -6z`;
            const shape = { d, fill: colors.muted, stroke: colors.muted, strokeWidth: 1, ...unfinished };
            return { bar, left, shape, stripes: null, value: '0', valueTop: axisY - 3 - VALUE_HEIGHT };
        }
        const fill = teams[difference > 0 ? 'A' : 'B'].colorHex;
        const endY = yOf(difference);
        const box = { x, y: axisY, width: barWidth, height: endY - axisY };
        return {
            bar,
            left,
            shape: { d: barPath(box), fill, stroke: edgeOn(fill, colors.surface), strokeWidth: 1, ...unfinished },
            stripes:
                areAlike && difference < 0
                    ? stroked(stripePath({ ...box, x: x + 1, width: barWidth - 2, height: box.height - 1 }), inkOn(fill), 1.25)
                    : null,
            value: bar.valueLabel ?? `+${Math.abs(difference)}`,
            valueTop: difference > 0 ? endY - VALUE_HEIGHT : endY,
        };
    });

    const goalsPerLine = Math.ceil(14 / goalHeight);
    const grid = Array.from({ length: above + below + 1 }, (_, index) => index - below)
        .filter((difference) => difference !== 0 && difference % goalsPerLine === 0)
        .map((difference) => `M0 ${yOf(difference)}H${width}`);
    const lines = [stroked(grid.join(''), colors.hairline, 1), stroked(`M0 ${axisY}H${width}`, colors.outline, 1.5)];
    return { width, height: yOf(-below) + VALUE_HEIGHT, axisY, columnWidth, lines, columns };
}
