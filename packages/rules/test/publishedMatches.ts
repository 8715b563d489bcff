import type { Format, Side } from '../src';
import { MatchDriver } from './matchDriver';

export interface PublishedMatch {
    tournament: string;
    chukkerCount: number;
    format: Format;
    handicaps: Record<Side, number[]>;
    /** The running score after each chukker, behind the handicap start if there is one. */
    progression: string;
}

/** Results published by the Asociación Argentina de Polo and the polo press. */
export const PUBLISHED_MATCHES: PublishedMatch[] = [
    {
        tournament: 'Copa República final',
        chukkerCount: 6,
        format: 'handicap',
        handicaps: { A: [1, 1, 7, 7], B: [1, 7, 9, 4] },
        progression: '(5-0) 7-2, 8-3, 8-5, 9-7, 11-10, 13-12',
    },
    {
        tournament: 'XI FIP World Championship',
        chukkerCount: 5,
        format: 'handicap',
        handicaps: { A: [2, 5, 5, 3], B: [2, 5, 5, 2] },
        progression: '(0-½) 2-1½, 4-3½, 7-4½, 10-4½, 12-9½',
    },
    {
        tournament: '129th Argentine Open',
        chukkerCount: 8,
        format: 'open',
        handicaps: { A: [10, 10, 9, 10], B: [10, 9, 9, 10] },
        progression: '2-2, 6-3, 7-4, 11-7, 12-8, 13-10, 14-11, 14-14, 15-14',
    },
    {
        tournament: '130th Argentine Open',
        chukkerCount: 8,
        format: 'open',
        handicaps: { A: [10, 10, 10, 10], B: [6, 6, 8, 8] },
        progression: '4-0, 8-0, 10-0, 11-1, 13-2, 17-3, 19-5, 22-7',
    },
];

/** Plays a published match to its finish. Only its goals are entered: the start is left to the rules. */
export function playPublished({ handicaps, progression, ...setup }: PublishedMatch, name?: string) {
    const driver = new MatchDriver(setup, name).withLineups(handicaps);
    const wholeGoals = [...progression.matchAll(/(\d*)½?-(\d*)/g)].map(([, a, b]) => ({ A: Number(a), B: Number(b) }));
    let previous = setup.format === 'handicap' ? wholeGoals.shift()! : { A: 0, B: 0 };
    for (const score of wholeGoals) {
        driver.playChukker('A'.repeat(score.A - previous.A) + 'B'.repeat(score.B - previous.B));
        previous = score;
    }
    return driver.match.status === 'finished' ? driver : driver.do({ type: 'finishMatch' });
}
