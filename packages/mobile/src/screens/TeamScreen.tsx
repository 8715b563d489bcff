import { nameKey } from '@campana/rules';
import type { ReactNode } from 'react';
import { SeasonFallback } from '../components/season/SeasonFallback';
import { TeamPage } from '../components/teams/TeamPage';
import { useSeasonKey } from '../state/navigation';
import { useSeasonMatches } from '../state/useSeasonMatches';

export function TeamScreen(): ReactNode {
    const key = useSeasonKey();
    const query = useSeasonMatches('team', key);
    const { data } = query;
    const team = data?.latestMatch && Object.values(data.latestMatch.teams).find(({ name }) => nameKey(name) === key);
    if (!team || !data?.digests.length) return <SeasonFallback kind="team" name={team?.name} query={query} />;
    return <TeamPage team={{ ...team, key }} digests={data.digests} unreadableCount={data.unreadableCount} />;
}
