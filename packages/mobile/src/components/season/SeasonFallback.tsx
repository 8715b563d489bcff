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

/** The page of a team or tournament while it loads, after a failed read, or when no match names it or counts. */
export function SeasonFallback({ kind, name, query }: SeasonFallbackProps): ReactNode {
    const { t } = useWords();
    const isMissing = name === undefined && query.data?.unreadableCount === 0;
    const textKey = isMissing ? (`season.${kind}.missing` as const) : 'season.noResults';
    return (
        <Screen wide title={name ?? t(`common.screens.${kind}`)} parent={`/${kind}s`} scrolls={false}>
            {query.data ? (
                <Placeholder
                    icon={isMissing ? 'alert-circle-outline' : 'chart-bar'}
                    title={t(`${textKey}.title`)}
                    message={t(`${textKey}.message`)}
                >
                    <UnreadableNotice count={query.data.unreadableCount} />
                    <Button label={t('common.toMatches')} onPress={() => router.dismissTo('/')} />
                </Placeholder>
            ) : (
                <QueryStatus query={query} />
            )}
        </Screen>
    );
}
