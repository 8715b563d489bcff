import { isExtraTime, isExtraTimeVoid, progressionOf, runningScores, type Match, type Play, type Score } from '@campana/rules';

export const PLAY_FILTERS = ['all', 'goals', 'fouls', 'other'] as const;
export type PlayFilter = (typeof PLAY_FILTERS)[number];

export interface ChukkerItem {
    readonly kind: 'chukker';
    readonly key: string;
    readonly number: number;
    /** Null for extra time that does not count. */
    readonly goals: Score | null;
}

export interface PlayItem {
    readonly kind: 'play';
    readonly key: string;
    readonly play: Play;
    readonly running: Score | undefined;
    readonly isVoid: boolean;
    readonly endsChukker: boolean;
}

const getCategory = ({ type }: Play): PlayFilter => (type === 'goal' ? 'goals' : type === 'foul' ? 'fouls' : 'other');

export const matchesFilter = (play: Play, filter: PlayFilter): boolean => filter === 'all' || getCategory(play) === filter;

/** The play-by-play as one flat list: each chukker's heading, then its plays. */
export function playRows(match: Match, filter: PlayFilter): (ChukkerItem | PlayItem)[] {
    const scores = runningScores(match);
    const steps = progressionOf(match);
    const hasVoidExtraTime = isExtraTimeVoid(match);
    const plays = match.plays.filter((play) => matchesFilter(play, filter));
    return plays.flatMap((play, index) => {
        const number = play.chukkerNumber;
        const item: PlayItem = {
            kind: 'play',
            key: play.id,
            play,
            running: scores.get(play.id),
            isVoid: hasVoidExtraTime && isExtraTime(match, play),
            endsChukker: plays[index + 1]?.chukkerNumber !== number,
        };
        if (plays[index - 1]?.chukkerNumber === number) return [item];
        return [{ kind: 'chukker', key: `chukker ${number}`, number, goals: steps[number - 1]?.goals ?? null } as const, item];
    });
}
