import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import type { StoreQueryState } from '../../state/useStoreQuery';
import { Button, Loading, Placeholder } from '../common';

/** The loading or error state of a query that has no data. */
export function QueryStatus({ query }: { query: StoreQueryState<unknown> }): ReactNode {
    const { t } = useWords();
    if (!query.hasFailed) return <Loading />;
    return (
        <Placeholder icon="database-alert-outline" title={t('matches.loadFailed.title')} message={t('matches.loadFailed.message')}>
            <Button label={t('common.retry')} onPress={query.retry} />
        </Placeholder>
    );
}
