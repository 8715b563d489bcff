export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];
export type BySide<T> = Readonly<Record<Side, T>>;

export const opponentOf = (side: Side): Side => (side === 'A' ? 'B' : 'A');

export const bySide = <T>(valueOf: (side: Side) => T): BySide<T> => ({ A: valueOf('A'), B: valueOf('B') });
