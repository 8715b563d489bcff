import type { Match, Score } from '../match/types';
import type { Play } from '../plays/types';
import { progressionOf } from '../score/progression';
import { runningScores } from '../score/score';

export interface PlayRecord {
    readonly play: Play;
    /** The running score, at a goal that counts. */
    readonly score: Score | null;
}

export interface ChukkerRecord {
    readonly number: number;
    /** The score at its end; null for extra time that no longer counts. */
    readonly score: Score | null;
    readonly plays: readonly PlayRecord[];
}

/** The play-by-play of each chukker in which anything happened. */
export function chukkerRecords(match: Match): ChukkerRecord[] {
    const scores = runningScores(match);
    const steps = progressionOf(match);
    return match.chukkers
        .map(({ number }) => ({
            number,
            score: steps[number - 1]?.running ?? null,
            plays: match.plays
                .filter((play) => play.chukkerNumber === number)
                .map((play) => ({ play, score: scores.get(play.id) ?? null })),
        }))
        .filter(({ plays }) => plays.length > 0);
}
