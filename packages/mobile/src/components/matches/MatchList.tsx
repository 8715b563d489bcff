import type { Match } from '@campana/rules';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import type { PagedMatches } from '../../state/useMatchList';
import { space } from '../../styles/theme';
import { Button, InlineError, Loading, Placeholder, SectionTitle } from '../common';
import { listItems, type ListItem } from './listItems';
import { MatchOptionsSheet } from './MatchOptionsSheet';
import { MatchRow } from './MatchRow';
import { RestWhileCovered } from './RestWhileCovered';
import { UnreadableRow } from './UnreadableRow';
import { useDeleteMatch } from './useDeleteMatch';
import { useToday } from './useToday';

interface MatchListProps {
    list: PagedMatches;
    /** Shown in place of a list that holds no match. */
    empty: ReactNode;
    /** Room after the last card, for whatever covers the foot of the list. */
    bottomRoom?: number;
}

// Left on, it holds the old first row in place, and a new match lands out of sight above it.
const NO_ANCHOR = { disabled: true };
const keyOf = ({ kind, id }: ListItem): string => `${kind} ${id}`;
const kindOf = ({ kind }: ListItem): string => kind;

/** Cards under their headings, a page at a time. Each can be opened or deleted. */
export function MatchList({ list, empty, bottomRoom = space.md }: MatchListProps): ReactNode {
    const { t } = useWords();
    const today = useToday();
    const { askToDelete, failure } = useDeleteMatch();
    const [optionsFor, setOptionsFor] = useState<Match | null>(null);
    const items = useMemo(() => listItems(list.pages, today), [list.pages, today]);
    const listRef = useRef<FlashListRef<ListItem>>(null);
    useEffect(() => listRef.current?.scrollToTop(), [list.search]);

    const renderItem = useCallback<ListRenderItem<ListItem>>(
        ({ item }) => (
            <View style={styles.item}>
                {item.kind === 'heading' && <SectionTitle style={styles.heading}>{t(`matches.section.${item.id}`)}</SectionTitle>}
                {item.kind === 'match' && (
                    <MatchRow match={item.match} today={today} onOptions={setOptionsFor} onDelete={askToDelete} />
                )}
                {item.kind === 'unreadable' && <UnreadableRow onDelete={() => askToDelete(item)} />}
            </View>
        ),
        [t, today, askToDelete]
    );

    if (list.isEmpty) return empty;
    const retry = <Button label={t('common.retry')} onPress={list.retry} />;
    if (items.length === 0) {
        if (!list.hasFailed) return <Loading />;
        return (
            <Placeholder
                icon="database-alert-outline"
                title={t('matches.loadFailed.title')}
                message={t('matches.loadFailed.message')}
            >
                {retry}
            </Placeholder>
        );
    }
    return (
        <>
            {(failure !== null || list.hasFailed) && (
                <View style={styles.trouble}>
                    <InlineError message={failure ?? t('matches.loadFailed.title')} />
                    {list.hasFailed && retry}
                </View>
            )}
            <RestWhileCovered>
                <FlashList
                    ref={listRef}
                    testID="match-list"
                    keyboardShouldPersistTaps="handled"
                    data={items}
                    renderItem={renderItem}
                    keyExtractor={keyOf}
                    getItemType={kindOf}
                    onEndReached={list.loadMore}
                    onEndReachedThreshold={1}
                    maintainVisibleContentPosition={NO_ANCHOR}
                    contentContainerStyle={{ paddingBottom: bottomRoom }}
                />
            </RestWhileCovered>
            {optionsFor && <MatchOptionsSheet match={optionsFor} onDelete={askToDelete} onClose={() => setOptionsFor(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    item: { paddingTop: space.sm },
    heading: { paddingTop: space.sm, paddingHorizontal: space.lg },
    trouble: { gap: space.sm, padding: space.md, paddingBottom: space.xs },
});
