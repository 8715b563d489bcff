import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { SeasonKind } from '../../state/navigation';
import { useWords } from '../../state/settings';
import type { SeasonMatches } from '../../state/useSeasonMatches';
import type { StoreQueryState } from '../../state/useStoreQuery';
import { Button, Placeholder, Screen } from '../common';
import { QueryStatus } from './QueryStatus';
import { UnreadableNotice } from './UnreadableNotice';

interface SeasonFallbackProps {
    kind: SeasonKind;
    name: string | undefined;
    query: StoreQueryState<SeasonMatches>;
}

/** The page of a team or tournament while it loads, after a failed read, or when no match counts. */
export function SeasonFallback({ kind, name, query }: SeasonFallbackProps): ReactNode {
    const { t } = useWords();
    return (
        <Screen wide title={name ?? t(`common.screens.${kind}`)} parent={`/${kind}s`} scrolls={false}>
            {query.data ? (
                <Placeholder icon="chart-bar" title={t('season.noResults.title')} message={t('season.noResults.message')}>
                    <UnreadableNotice count={query.data.unreadableCount} />
                    <Button label={t('common.toMatches')} onPress={() => router.dismissTo('/')} />
                </Placeholder>
            ) : (
                <QueryStatus query={query} />
            )}
        </Screen>
    );
}
