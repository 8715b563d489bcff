import type { ReactNode } from 'react';
import { SeasonFallback } from '../components/season/SeasonFallback';
import { TournamentPage } from '../components/tournaments/TournamentPage';
import { useSeasonKey } from '../state/navigation';
import { useSeasonMatches } from '../state/useSeasonMatches';

export function TournamentScreen(): ReactNode {
    const query = useSeasonMatches('tournament', useSeasonKey());
    const { data } = query;
    const name = data?.latestMatch?.tournament;
    if (!name || !data?.digests.length) return <SeasonFallback kind="tournament" name={name} query={query} />;
    return <TournamentPage name={name} digests={data.digests} unreadableCount={data.unreadableCount} />;
}
