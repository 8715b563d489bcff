import { nameKey } from '../match/names';
import { bySide, type BySide, type Side } from '../match/sides';
import type { Match, Score, Team } from '../match/types';
import { progressionOf, type ProgressionStep } from '../score/progression';
import { resultOf } from '../score/result';
import { computeMatchStats } from '../stats/matchStats';
import type { PlayStats } from '../stats/playStats';

export interface TeamIdentity extends Pick<Team, 'name' | 'colorHex'> {
    /** The `nameKey` of `name`. */
    readonly key: string;
}

export interface PlayerDigest {
    readonly key: string;
    readonly name: string;
    readonly stats: PlayStats;
}

export interface TeamDigest extends TeamIdentity {
    readonly stats: PlayStats;
    readonly unattributedGoals: number;
    readonly players: readonly PlayerDigest[];
}

/** A finished match reduced to its totals. Its size does not depend on the number of plays. */
export interface MatchDigest extends Pick<Match, 'id' | 'date' | 'tournament' | 'mode' | 'handicapStart'> {
    /** Includes `handicapStart`. */
    readonly score: Score;
    readonly winner: Side | null;
    readonly hasGoldenGoal: boolean;
    readonly teams: BySide<TeamDigest>;
    readonly chukkers: readonly Pick<ProgressionStep, 'chukkerNumber' | 'isExtra' | 'goals'>[];
}

/** Returns null for an abandoned or unfinished match, which counts towards no total. */
function buildDigest(match: Match): MatchDigest | null {
    const { kind, score, winner } = resultOf(match);
    if (kind === 'unfinished' || kind === 'abandoned') return null;

    const matchStats = computeMatchStats(match);
    const teams = bySide((side): TeamDigest => {
        const { name, colorHex } = match.teams[side];
        const { players, unattributedGoals, ...teamStats } = matchStats[side];
        return {
            key: nameKey(name),
            name,
            colorHex,
            stats: teamStats,
            unattributedGoals,
            players: players.map((stats) => ({ key: nameKey(stats.player.name), name: stats.player.name, stats })),
        };
    });
    const chukkers = progressionOf(match).map(({ chukkerNumber, isExtra, goals }) => ({ chukkerNumber, isExtra, goals }));
    const { id, date, tournament, mode, handicapStart } = match;
    return { id, date, tournament, mode, handicapStart, score, winner, hasGoldenGoal: kind === 'goldenGoal', teams, chukkers };
}

export const buildDigests = (matches: readonly Match[]): MatchDigest[] => matches.flatMap((match) => buildDigest(match) ?? []);
