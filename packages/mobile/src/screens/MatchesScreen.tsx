import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, FLOATING_BUTTON_ROOM, FloatingButton, IconButton, Placeholder, Screen } from '../components/common';
import { MatchList } from '../components/matches/MatchList';
import { SearchField } from '../components/matches/SearchField';
import { useBackButton } from '../hooks/useBackButton';
import { useWords } from '../state/settings';
import { useMatchList } from '../state/useMatchList';

export function MatchesScreen(): ReactNode {
    const { t } = useWords();
    // Null while the search field is closed.
    const [searchText, setSearchText] = useState<string | null>(null);
    const list = useMatchList(searchText?.trim() ?? '');
    const isSearching = searchText !== null;
    const hasMatches = list.pages.length > 0 && !list.isEmpty;
    const isFocused = useIsFocused();
    useBackButton(() => setSearchText(null), isSearching && isFocused);

    const newMatch = { label: t('matches.newMatch'), icon: 'plus', onPress: (): void => router.navigate('/match/new') } as const;
    const noMatches = (
        <Placeholder icon="scoreboard" title={t('matches.empty.title')} message={t('matches.empty.message')}>
            <Button kind="accent" {...newMatch} />
        </Placeholder>
    );
    const noResults = <Placeholder icon="magnify" title={t('matches.search.empty')} message={t('matches.search.emptyMessage')} />;
    const searchButton = isSearching ? (
        <IconButton icon="close" label={t('matches.search.close')} onPress={() => setSearchText(null)} />
    ) : (
        <IconButton icon="magnify" label={t('matches.search.open')} onPress={() => setSearchText('')} />
    );
    return (
        <Screen
            title="Campana"
            scrolls={false}
            actions={(isSearching || hasMatches) && searchButton}
            hero={isSearching && <SearchField value={searchText} onChangeText={setSearchText} />}
        >
            <MatchList list={list} empty={list.search === '' ? noMatches : noResults} bottomRoom={FLOATING_BUTTON_ROOM} />
            {hasMatches && !isSearching && <FloatingButton {...newMatch} />}
        </Screen>
    );
}
