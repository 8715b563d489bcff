import { nameKey, type Match } from '@campana/rules';
import { router, useRoute, type Href } from 'expo-router';

export type MatchPage = 'details' | 'lineups' | 'live' | 'plays' | 'record' | 'stats' | 'summary';

export const matchHref = (id: string, page: MatchPage): Href => ({ pathname: `/match/[id]/${page}`, params: { id } });

/** Where a match opens: where its set-up stopped, on Live, or on its Summary. */
export const homeHref = ({ id, status }: Pick<Match, 'id' | 'status'>): Href =>
    matchHref(id, status === 'setup' ? 'lineups' : status === 'finished' ? 'summary' : 'live');

export type SeasonKind = 'team' | 'tournament';

/** `key` is a `nameKey`. It is a query parameter because a path segment cannot hold "/" or "..". */
export const getSeasonHref = (kind: SeasonKind, key: string): Href => ({ pathname: `/${kind}`, params: { name: key } });

/** The key given to `getSeasonHref`. `useLocalSearchParams` would decode it twice, and turn "50%25" into "50%". */
export function useSeasonKey(): string {
    const { params } = useRoute();
    return params && 'name' in params ? nameKey(String(params.name)) : '';
}

/** After a reload or a link there is nothing to go back to, so go to the screen's parent instead. */
export function goBack(parent: Href): void {
    if (router.canGoBack()) router.back();
    else router.replace(parent);
}

/** Returns to a match's Live if it is underneath, rather than stacking a second one. */
export function returnToLive(id: string): void {
    if (router.canDismiss()) router.dismissTo(matchHref(id, 'live'));
    else router.push(matchHref(id, 'live'));
}
