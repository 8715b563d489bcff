import type { Match } from '@campana/rules';
import { router, type Href } from 'expo-router';

export type MatchPage = 'details' | 'lineups' | 'live' | 'plays' | 'record' | 'stats' | 'summary';

export const matchHref = (id: string, page: MatchPage): Href => ({ pathname: `/match/[id]/${page}`, params: { id } });

/** Where a match opens: where its set-up stopped, on Live, or on its Summary. */
export const homeHref = ({ id, status }: Pick<Match, 'id' | 'status'>): Href =>
    matchHref(id, status === 'setup' ? 'lineups' : status === 'finished' ? 'summary' : 'live');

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
