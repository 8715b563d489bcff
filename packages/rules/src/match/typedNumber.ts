const TYPED_NUMBER = /^([+\-−–]?)\s*(\d+[.,]?|\d*[.,]\d+|\d*\s?½)$/;

/**
 * Reads a number as people type it: "1,5", " + 2 ", "1½", "−1". Null for blank or anything else.
 * A space between digits is refused, since "1 0" could be 1, 0 or 10.
 */
export function parseTypedNumber(text: string): number | null {
    const tidy = text
        .trim()
        .replace(/\s+/g, ' ')
        .replace(/ ?([.,]) ?/, '$1');
    const [, sign, digits] = TYPED_NUMBER.exec(tidy) ?? [];
    if (digits === undefined) return null;

    const size = Number(digits.replace(',', '.').replace(/ ?½/, '.5'));
    if (!Number.isFinite(size)) return null;
    return sign === '' || sign === '+' || size === 0 ? size : -size;
}
