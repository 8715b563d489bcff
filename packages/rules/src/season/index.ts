export { getOutcome, type TeamOutcome, type TeamTotals } from './appearances';
export type { Ranked } from './collections';
export * from './digest';
export * from './periods';
export { computeTopScorers, type PlayerTotals } from './playerTotals';
export * from './standings';
export * from './teamSeason';
