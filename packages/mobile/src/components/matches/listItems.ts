import type { Match } from '@campana/rules';
import type { MatchPage } from '../../db/store';

type Section = 'upcoming' | 'today' | 'earlier';

export type ListItem =
    | { readonly kind: 'heading'; readonly id: Section }
    | { readonly kind: 'match'; readonly id: string; readonly match: Match }
    | { readonly kind: 'unreadable'; readonly id: string };

const sectionOf = (day: string, today: string): Section => (day > today ? 'upcoming' : day === today ? 'today' : 'earlier');

/** A match that cannot be read has no date to go by, so it follows the others of its page. */
export function listItems(pages: readonly MatchPage[], today: string): ListItem[] {
    const items: ListItem[] = [];
    let current: Section | undefined;
    for (const { matches, unreadableIds } of pages) {
        for (const match of matches) {
            const section = sectionOf(match.date, today);
            if (section !== current) items.push({ kind: 'heading', id: section });
            current = section;
            items.push({ kind: 'match', id: match.id, match });
        }
        for (const id of unreadableIds) items.push({ kind: 'unreadable', id });
    }
    return items;
}
