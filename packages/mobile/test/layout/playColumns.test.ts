import fc from 'fast-check';
import { splitIntoColumns, splitIntoSegments } from '../../src/record/playColumns';
import type { ChukkerContent } from '../../src/record/playsContent';

const LINE = { kind: 'goal', minute: "C1 1'", color: null, title: 'Mateo Quiroga', detail: '', score: '1–0' } as const;

const buildChukkers = (lineCounts: number[]): ChukkerContent[] =>
    lineCounts.map((lineCount, index) => ({
        title: `Chukker ${index + 1}`,
        score: '1–0',
        lines: Array.from({ length: lineCount }, (_, lineIndex) => ({ ...LINE, id: `${index}-${lineIndex}` })),
    }));

const getLineIds = (chukkers: ChukkerContent[]) => chukkers.flatMap(({ lines }) => lines.map(({ id }) => id));
const getLineCounts = (chukkers: ChukkerContent[]) => chukkers.map(({ lines }) => lines.length).join(' ');

test.each([
    [[5, 6, 3, 5, 4, 4], '5 6 3 | 5 4 4'],
    [[12, 3, 3, 3], '12 | 3 3 3'],
    [[4], '4'],
    [[40], '20 | 20'],
    [[30, 30, 30], '30 15 | 15 30'],
])('chukkers of %j lines flow into the columns %s', (lineCounts, expected) => {
    expect(splitIntoColumns(buildChukkers(lineCounts)).map(getLineCounts).join(' | ')).toBe(expected);
});

test('a split chukker shows its score only on its last segment', () => {
    expect(splitIntoColumns(buildChukkers([40])).flat()).toMatchObject([
        { score: '', isContinuation: false },
        { score: '1–0', isContinuation: true },
    ]);
});

test.each([
    ['columns', (chukkers: ChukkerContent[]) => splitIntoColumns(chukkers).flat()],
    ['segments', (chukkers: ChukkerContent[]) => chukkers.flatMap((chukker) => splitIntoSegments(chukker, 30))],
])('%s keep every line in order, and leave no heading without a line', (_, split) => {
    const property = fc.property(fc.array(fc.integer({ min: 1, max: 80 }), { maxLength: 11 }), (lineCounts) => {
        const chukkers = buildChukkers(lineCounts);
        const segments = split(chukkers);
        expect(getLineIds(segments)).toEqual(getLineIds(chukkers));
        expect(segments.filter(({ lines }) => lines.length === 0)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
});
