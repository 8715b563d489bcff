export * from './commands';
export * from './limits';
export { hasFullLineups } from './lineups';
export * from './lookup';
export * from './names';
export type { Refusal, RefusalCode, Verdict } from './refusal';
export { createMatch, setupOf } from './setup';
export * from './sides';
export * from './types';
