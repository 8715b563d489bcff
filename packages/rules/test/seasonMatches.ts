import { bySide, POSITIONS, type MatchDetails, type Score, type Side } from '../src';
import { MatchDriver, SETUP } from './matchDriver';

interface ResultPlan extends Partial<MatchDetails> {
    id: string;
    names: Record<Side, string>;
    /** Per chukker: "A" is a field goal by A's No. 1, "a" a Penalty 2 converted by its No. 2, and "x" a Penalty 4 that A misses. */
    chukkers: string[];
    start?: Score;
    isUnfinished?: boolean;
}

/** A match of two short chukkers; with fewer it is abandoned. Players are named after their team, as in "Oakmere 1". */
export function playResult({ id, names, chukkers, start, isUnfinished, ...details }: ResultPlan) {
    const teams = bySide((side) => ({ ...SETUP.teams[side], name: names[side] }));
    const format = start ? 'handicap' : 'open';
    const driver = new MatchDriver(
        { chukkerCount: 2, chukkerSeconds: 60, tournament: 'Summer Cup', teams, format, ...details },
        id
    );
    const lineups = bySide((side) =>
        POSITIONS.map((position) => ({
            id: driver.playerId(side + position),
            name: `${names[side]} ${position}`,
            handicap: 1,
            position,
        }))
    );
    driver.do({ type: 'setLineups', lineups });
    if (start) driver.do({ type: 'setHandicapStart', start });

    const logPenalty = (side: Side, penalty: 'p2' | 'p4', outcome: 'scored' | 'missed') =>
        driver.log({ type: 'foul', side, penalty, outcome, executorId: driver.playerId(`${side}2`) });
    for (const codes of chukkers) {
        driver.startChukker();
        for (const code of codes) {
            driver.wait(2);
            if (code === 'A' || code === 'B') driver.goal(code, `${code}1`);
            else if (code === 'x') logPenalty('A', 'p4', 'missed');
            else logPenalty(code === 'a' ? 'A' : 'B', 'p2', 'scored');
        }
        driver.wait(90);
    }
    if (isUnfinished || driver.match.status === 'finished') return driver.match;
    return driver.do(chukkers.length < 2 ? { type: 'endMatchEarly', isAbandoned: true } : { type: 'finishMatch' }).match;
}

/** Newest first. */
export const SEASON_MATCHES = [
    playResult({
        id: 'unfinished',
        date: '2027-01-06',
        names: { A: 'Los Aromos', B: 'El Ombú' },
        chukkers: ['AAA'],
        isUnfinished: true,
    }),
    playResult({ id: 'abandoned', date: '2027-01-05', names: { A: 'Los Aromos', B: 'Oakmere' }, chukkers: ['BBB'] }),
    // 1½–3
    playResult({
        id: 'handicap',
        date: '2027-01-03',
        tournament: 'summer  CUP',
        names: { A: 'Oakmere', B: 'Los Aromos' },
        start: { A: 0.5, B: 0 },
        chukkers: ['AB', 'BB'],
    }),
    // 2–3
    playResult({
        id: 'golden',
        date: '2026-12-29',
        mode: 'pro',
        names: { A: 'LOS  ÁROMOS', B: 'Tres Lagunas' },
        chukkers: ['AB', 'axb', 'B'],
    }),
    // 2–2
    playResult({ id: 'draw', date: '2026-12-27', names: { A: 'Tres Lagunas', B: 'Oakmere' }, chukkers: ['AAB', 'B'] }),
    // 2–1
    playResult({ id: 'earlier', date: '2025-12-10', names: { A: 'Los Aromos', B: 'Tres Lagunas' }, chukkers: ['AA', 'B'] }),
];
