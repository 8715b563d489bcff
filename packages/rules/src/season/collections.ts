export type NonEmptyArray<T> = [T, ...T[]];

/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupItems<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, NonEmptyArray<T>> {
    const groups = new Map<K, NonEmptyArray<T>>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export const sumValues = <T>(items: readonly T[], getValue: (item: T) => number): number =>
    items.reduce((total, item) => total + getValue(item), 0);

export type Ranked<T> = T & { readonly rank: number };

/** Sorts by `compare`, then by key. Rows that `compare` as equal share a rank: 1, 2, 2, 4. */
export function rankRows<T extends { readonly key: string }>(rows: readonly T[], compare: (a: T, b: T) => number): Ranked<T>[] {
    const sortedRows = [...rows].sort((a, b) => compare(a, b) || (a.key < b.key ? -1 : 1));
    let rank = 1;
    return sortedRows.map((row, index) => {
        const previousRow = sortedRows[index - 1];
        if (previousRow && compare(previousRow, row) !== 0) rank = index + 1;
        return { ...row, rank };
    });
}
