import { dayOf } from '@campana/mobile/src/i18n/dates';
import { currentChukker, shiftDeviceTime, type Match } from '@campana/rules';
import { TEAMS } from './clubs';
import { simulateMatch, type MatchPlan } from './simulateMatch';

const DAY_MS = 86_400_000;

export function sampleMatches(now: number): Match[] {
    const { aromos, lagunas, brigida, oakmere } = TEAMS;
    const daysAgo = (days: number): string => dayOf(new Date(now - days * DAY_MS));
    const cup = { tournament: 'Spring Cup', venue: 'Field 1' };
    const trophy = { tournament: 'Founders’ Trophy', venue: 'Field 2', format: 'handicap', chukkerCount: 4 } as const;
    const plans: MatchPlan[] = [
        { ...cup, seed: 1, date: daysAgo(0), mode: 'referee', teams: { A: aromos, B: lagunas }, goals: ['ABA', 'BBAB', 'B', 'AA'] },
        {
            ...cup,
            seed: 2,
            date: daysAgo(4),
            teams: { A: aromos, B: lagunas },
            goals: ['ABA', 'BBAB', 'B', 'AAA', 'BA', 'ABA'],
            observations: 'Soft ground at the north end after morning rain.',
        },
        {
            ...cup,
            seed: 3,
            date: daysAgo(5),
            teams: { A: lagunas, B: brigida },
            goals: ['ABB', 'AABA', 'BAB', 'BBA', 'AAB', 'BABA', 'A'],
        },
        {
            ...trophy,
            seed: 4,
            date: daysAgo(11),
            mode: 'referee',
            teams: { A: brigida, B: oakmere },
            goals: ['BAB', 'ABBA', 'BBA', 'ABAB'],
        },
        {
            ...cup,
            seed: 5,
            date: daysAgo(12),
            mode: 'referee',
            teams: { A: oakmere, B: aromos },
            goals: ['B', 'AB', 'BB', 'AAB', '', 'BAB'],
        },
        { ...trophy, seed: 6, date: daysAgo(18), teams: { A: oakmere, B: lagunas }, goals: ['BB', 'ABB', 'AB', 'BAA'] },
        { ...cup, seed: 7, date: daysAgo(0), teams: { A: brigida, B: oakmere }, goals: ['AB', 'BBA', 'A'] },
        { ...cup, seed: 8, date: daysAgo(-2), teams: { A: aromos, B: brigida }, goals: [] },
    ];
    return plans.map(simulateMatch).map((match) => shiftDeviceTime(match, now - (currentChukker(match)?.stoppedAt ?? now)));
}
