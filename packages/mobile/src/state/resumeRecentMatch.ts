import { currentChukker, type Match } from '@campana/rules';
import type { MatchLibrary } from './MatchLibrary';
import type { Timekeeper } from './Timekeeper';

/** A match that has been stopped for longer is no longer being played, and must not keep the screen awake. */
const MAX_IDLE_MS = 6 * 60 * 60 * 1000;
const SEARCHED_MATCH_COUNT = 10;

const getLastActivityTime = (match: Match): number => currentChukker(match)?.stoppedAt ?? match.createdAt;

/** After a restart, activates the match that was paused or between chukkers, so that every header links to it. */
export async function resumeRecentMatch(library: MatchLibrary, timekeeper: Timekeeper): Promise<void> {
    const { matches } = await library.store.list({ statuses: ['live', 'between'], plays: 'none', limit: SEARCHED_MATCH_COUNT });
    const [latest] = matches.sort((a, b) => getLastActivityTime(b) - getLastActivityTime(a));
    if (!latest || timekeeper.now() - getLastActivityTime(latest) > MAX_IDLE_MS) return;
    const session = await library.open(latest.id);
    if (session && timekeeper.active.get() === null) timekeeper.attend(session);
}
