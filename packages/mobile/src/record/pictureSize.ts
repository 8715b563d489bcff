import type { RecordContent } from './recordContent';

/** The picture is laid out this wide on every phone, and then scaled to `PICTURE_PIXELS`. */
export const PICTURE_WIDTH = 600;
export const PICTURE_MARGIN = 24;
export const PICTURE_CONTENT_WIDTH = PICTURE_WIDTH - 2 * PICTURE_MARGIN;
export const PICTURE_PIXELS = 1080;
/** Phones capture 8,192 px at most; the rest is left for rounding. */
export const TALLEST_PICTURE = (8150 * PICTURE_WIDTH) / PICTURE_PIXELS;
export const PLAY_LINE_HEIGHT = 21;

const OPENING = { lines: 12, characters: 800 };

function openingOf(lines: readonly string[]): readonly string[] {
    const opening = [...lines.slice(0, OPENING.lines).join('\n')].slice(0, OPENING.characters).join('');
    return opening === lines.join('\n') ? lines : `${opening.trimEnd()}…`.split('\n');
}

/** Spares laying out a play-by-play that would be too tall even if no line wrapped. */
const mayFit = ({ chukkers }: RecordContent): boolean =>
    (chukkers.flatMap(({ lines }) => lines).length / 2) * PLAY_LINE_HEIGHT < TALLEST_PICTURE;

/** What to try until a picture fits: the whole record, then its goals and the observations' opening, then no plays or substitutions. */
export function pictureVersions(whole: RecordContent): RecordContent[] {
    const goals = whole.chukkers.map((chukker) => ({ ...chukker, lines: chukker.lines.filter(({ kind }) => kind === 'goal') }));
    const observations = openingOf(whole.observations);
    const stats = whole.stats && { ...whole.stats, lineupChanges: [] };
    return [whole, { ...whole, observations, chukkers: goals }, { ...whole, observations, stats, chukkers: [] }].filter(mayFit);
}
