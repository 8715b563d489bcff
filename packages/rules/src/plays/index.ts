export { defaultOutcome } from './draft';
export { eligiblePlayers, playerConflicts, squadAt, type Squad } from './field';
export { comparePlays, compareStamps, isBell, stampOf } from './order';
export { goalOfPenalty, goalToReuse, likelyTaker, openPenalty, penaltyBehind } from './penalties';
export { lastEntered, restorationOf, type RestorePlays } from './remove';
export * from './types';
