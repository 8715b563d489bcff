import type { Words } from '../../i18n/words';
import { splitIntoSegments, type ChukkerSegment } from '../playColumns';
import type { PlayLine } from '../playsContent';
import type { RecordContent } from '../recordContent';
import { renderIcon, renderSection, renderSwatch } from './marks';
import { markup, type Markup } from './markup';

/** In lines of text. A page never breaks inside a segment, so a segment stays within about half a page. */
const MAX_SEGMENT_HEIGHT = 36;

const renderPlay = ({ kind, minute, color, title, detail, score }: PlayLine): Markup => markup`<div class="play ${kind}">
    <span class="minute muted">${minute}</span>
    <span class="mark muted">${color ? renderSwatch(color) : kind === 'bell' && renderIcon('bell')}</span>
    <span class="words">${title}${detail && markup`<span class="detail"> · ${detail}</span>`}</span>
    ${score && markup`<span class="figure">${score}</span>`}
</div>`;

const renderSegment = ({ title, score, lines, isContinuation }: ChukkerSegment, { t }: Words): Markup => markup`<div>
    <h3 class="spread"><span>${isContinuation ? t('record.continued', { title }) : title}</span> <span class="figure">${score}</span></h3>
    ${lines.map(renderPlay)}
</div>`;

/** Two segments a row, because WebKit ignores CSS columns in print. */
export function renderPlayByPlay({ chukkers }: RecordContent, words: Words): Markup {
    const segments = chukkers
        .flatMap((chukker) => splitIntoSegments(chukker, MAX_SEGMENT_HEIGHT))
        .map((segment) => renderSegment(segment, words));
    const rows = Array.from(
        { length: Math.ceil(segments.length / 2) },
        (_, rowIndex) => markup`<div class="plays">${segments.slice(2 * rowIndex, 2 * rowIndex + 2)}</div>`
    );
    return renderSection(words.t('common.screens.plays'), rows);
}

export const renderLineupChanges = ({ stats }: RecordContent, { t }: Words): Markup | null =>
    stats && renderSection(t('record.lineupChanges'), stats.lineupChanges.map(renderPlay));

export const renderObservations = ({ observations }: RecordContent, { t }: Words): Markup =>
    renderSection(
        t('record.observations'),
        observations.map((line) => markup`<p>${line}</p>`)
    );
