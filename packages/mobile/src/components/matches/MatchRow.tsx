import type { Match } from '@campana/rules';
import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { homeHref } from '../../state/navigation';
import { MatchCard } from './MatchCard';
import { SwipeToDelete } from './SwipeToDelete';

interface MatchRowProps {
    match: Match;
    today: string;
    onOptions: (match: Match) => void;
    onDelete: (match: Match) => Promise<void>;
}

/** Compared by value, since each read of a page makes new objects of matches that have not changed. */
export const MatchRow = memo(function MatchRow({ match, today, onOptions, onDelete }: MatchRowProps): ReactNode {
    return (
        <SwipeToDelete id={match.id} onDelete={() => onDelete(match)}>
            {(isSwiping) => (
                <MatchCard
                    match={match}
                    today={today}
                    onOpen={() => !isSwiping && router.navigate(homeHref(match))}
                    onOptions={() => !isSwiping && onOptions(match)}
                />
            )}
        </SwipeToDelete>
    );
}, dequal);
