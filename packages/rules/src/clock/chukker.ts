import type { Chukker, Match } from '../match/types';
import { elapsedAt } from './time';

export const readyChukker = (match: Match, number: number, id: string): Chukker => ({
    id,
    number,
    isExtra: number > match.chukkerCount,
    phase: 'notStarted',
    elapsedMs: 0,
    runStartedAt: null,
    graceStartedAt: null,
    stoppedAt: null,
    extendedToMs: null,
    endedAtMs: null,
    endReason: null,
});

export const addChukker = (match: Match, id: string): Match => ({
    ...match,
    status: 'live',
    chukkers: [...match.chukkers, readyChukker(match, match.chukkers.length + 1, id)],
});

export const dropCurrentChukker = (match: Match): Match => ({ ...match, status: 'between', chukkers: match.chukkers.slice(0, -1) });

export const changeChukker = (match: Match, change: Partial<Chukker>, number = match.chukkers.length): Match => ({
    ...match,
    chukkers: match.chukkers.map((chukker) => (chukker.number === number ? { ...chukker, ...change } : chukker)),
});

export const started = (chukker: Chukker, now: number): Partial<Chukker> => ({
    phase: chukker.graceStartedAt === null ? 'running' : 'grace',
    runStartedAt: now,
    stoppedAt: null,
});

export const paused = (chukker: Chukker, now: number): Partial<Chukker> => ({
    phase: 'paused',
    elapsedMs: elapsedAt(chukker, now),
    runStartedAt: null,
    stoppedAt: now,
});
