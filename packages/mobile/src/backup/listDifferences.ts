import { setupOf, type Match } from '@campana/rules';
import { dequal } from 'dequal';

const SECTIONS = ['plays', 'clock', 'lineups', 'details', 'award', 'observations'] as const;

export type MatchSection = (typeof SECTIONS)[number];

const getSections = (match: Match): Record<MatchSection, unknown> => ({
    plays: match.plays,
    clock: [match.chukkers, match.status, match.isAbandoned],
    lineups: [match.teams.A.players, match.teams.B.players],
    details: [setupOf(match), match.handicapStart, match.isStartTyped, match.createdAt, match.teams.A.id, match.teams.B.id],
    award: match.playerOfMatchId,
    observations: match.observations,
});

export function listDifferences(stored: Match, incoming: Match): MatchSection[] {
    const storedSections = getSections(stored);
    const incomingSections = getSections(incoming);
    return SECTIONS.filter((section) => !dequal(storedSections[section], incomingSections[section]));
}
