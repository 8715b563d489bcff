import { SIDES } from '@campana/rules';
import { VALUE_HEIGHT, type ChartColumn, type ChartShape, type MomentumGeometry } from '../../components/momentum/momentumGeometry';
import type { Words } from '../../i18n/words';
import type { RecordContent } from '../recordContent';
import { renderSection, renderSwatch } from './marks';
import { markup, type Markup } from './markup';

/** The height of the chukker's heading and score, below the plot. */
export const CHART_LABELS_HEIGHT = 33;
const HEADING_BASELINE = 15;
const SCORE_BASELINE = 30;
const VALUE_BASELINE = VALUE_HEIGHT - 5;

const renderShape = ({ d, fill, stroke, strokeWidth, fillOpacity = 1, strokeDasharray = 'none' }: ChartShape): Markup =>
    markup`<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}"
        stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;

function renderColumn(
    { bar, left, shape, stripes, value, valueTop }: ChartColumn,
    { columnWidth, height }: MomentumGeometry
): Markup {
    const centerX = left + columnWidth / 2;
    return markup`<g role="img" aria-label="${bar.spoken}">
        ${renderShape(shape)}${stripes && renderShape(stripes)}
        <text x="${centerX}" y="${valueTop + VALUE_BASELINE}" class="figure">${value}</text>
        <text x="${centerX}" y="${height + HEADING_BASELINE}" class="strong">${bar.heading}</text>
        <text x="${centerX}" y="${height + SCORE_BASELINE}" class="muted">${bar.score}</text>
    </g>`;
}

/** Each team's name is left of the plot, on its side of the axis. */
export function renderMomentum({ match: { teams }, momentum }: RecordContent, { t }: Words): Markup {
    const { width, height, axisY, lines, columns } = momentum;
    const names = SIDES.map(
        (side) => markup`<div class="label strong">${renderSwatch(teams[side].colorHex)} ${teams[side].name}</div>`
    );
    return renderSection(t('polo.momentum.title'), [
        markup`<div class="momentum">
            <div class="legend" style="grid-template-rows:minmax(${axisY}px,max-content) 1fr">${names}</div>
            <svg width="${width}" height="${height + CHART_LABELS_HEIGHT}">
                ${lines.map(renderShape)}${columns.map((column) => renderColumn(column, momentum))}
            </svg>
        </div>`,
    ]);
}
