import type { ChukkerContent, PlayLine } from './playsContent';

/** A whole chukker, or a consecutive range of its lines. Only a chukker's last segment has its `score`. */
export interface ChukkerSegment extends ChukkerContent {
    readonly isContinuation: boolean;
}

// Heights are estimates, in lines of text.
const CHARACTERS_PER_LINE = 37;
const PLAY_PADDING = 0.3;
const HEADING_HEIGHT = 2.3;
/** A chukker is split between the columns only if that saves more than this height. */
const SPLIT_PENALTY = 7;

function estimatePlayHeight({ title, detail, score }: PlayLine): number {
    return PLAY_PADDING + Math.ceil(`${title} · ${detail}${score}`.length / CHARACTERS_PER_LINE);
}

function estimateChukkerHeight({ lines }: ChukkerContent): number {
    return lines.reduce((height, line) => height + estimatePlayHeight(line), HEADING_HEIGHT);
}

function sliceChukker({ title, score, lines }: ChukkerContent, start = 0, end = lines.length): ChukkerSegment {
    return { title, score: end === lines.length ? score : '', lines: lines.slice(start, end), isContinuation: start > 0 };
}

/** Returns the position of the right column's first line that minimises the height of the taller column. */
function findColumnBreak(chukkers: readonly ChukkerContent[]): { chukkerIndex: number; lineIndex: number } {
    const totalHeight = chukkers.reduce((height, chukker) => height + estimateChukkerHeight(chukker), 0);
    let best = { chukkerIndex: chukkers.length, lineIndex: 0, cost: totalHeight };
    let leftHeight = 0;
    const considerBreak = (chukkerIndex: number, lineIndex: number): void => {
        const isInsideChukker = lineIndex > 0;
        const rightHeight = totalHeight - leftHeight + (isInsideChukker ? HEADING_HEIGHT : 0);
        const cost = Math.max(leftHeight, rightHeight) + (isInsideChukker ? SPLIT_PENALTY : 0);
        if (cost < best.cost) best = { chukkerIndex, lineIndex, cost };
    };
    chukkers.forEach(({ lines }, chukkerIndex) => {
        considerBreak(chukkerIndex, 0);
        leftHeight += HEADING_HEIGHT;
        lines.forEach((line, lineIndex) => {
            if (lineIndex > 0) considerBreak(chukkerIndex, lineIndex);
            leftHeight += estimatePlayHeight(line);
        });
    });
    return best;
}

/** Flows `chukkers` down the left column and then the right. A single short chukker gives one column. */
export function splitIntoColumns(chukkers: readonly ChukkerContent[]): ChukkerSegment[][] {
    const { chukkerIndex, lineIndex } = findColumnBreak(chukkers);
    const left: ChukkerSegment[] = [];
    const right: ChukkerSegment[] = [];
    chukkers.forEach((chukker, index) => {
        if (index === chukkerIndex && lineIndex > 0) {
            left.push(sliceChukker(chukker, 0, lineIndex));
            right.push(sliceChukker(chukker, lineIndex));
        } else {
            (index < chukkerIndex ? left : right).push(sliceChukker(chukker));
        }
    });
    return [left, right].filter((column) => column.length > 0);
}

/** Splits `chukker` into segments of similar height, each exceeding `maxHeight` lines of text by one play at most. */
export function splitIntoSegments(chukker: ChukkerContent, maxHeight: number): ChukkerSegment[] {
    const totalHeight = estimateChukkerHeight(chukker);
    const targetHeight = totalHeight / Math.ceil(totalHeight / maxHeight);
    const startIndexes = [0];
    let height = 0;
    chukker.lines.forEach((line, index) => {
        if (height >= targetHeight) {
            startIndexes.push(index);
            height = 0;
        }
        height += estimatePlayHeight(line);
    });
    return startIndexes.map((start, index) => sliceChukker(chukker, start, startIndexes[index + 1]));
}
