import { ENTERED_TYPES, findPlay, lastEntered, stampAt, type Stamp } from '@campana/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingButton, Placeholder, Screen, Segmented } from '../components/common';
import { BellSheet } from '../components/plays/BellSheet';
import { PlaySheet } from '../components/plays/form/PlaySheet';
import { PlayList } from '../components/plays/PlayList';
import { matchesFilter, PLAY_FILTERS, playRows, type PlayFilter } from '../components/plays/playRows';
import { withMatch } from '../components/shell/withMatch';
import { useCore } from '../state/core';
import { homeHref } from '../state/navigation';
import { useWords } from '../state/settings';
import { space } from '../styles/theme';

export const PlaysScreen = withMatch(function Plays({ session, match }) {
    const { t } = useWords();
    const { timekeeper } = useCore();
    const insets = useSafeAreaInsets();
    const [filter, setFilter] = useState<PlayFilter>('all');
    const [openId, setOpenId] = useState<string | null>(null);
    const [addingAt, setAddingAt] = useState<Stamp | null>(null);
    const rows = useMemo(() => playRows(match, filter), [match, filter]);

    const revealAddedPlay = (): void => {
        const addedPlay = lastEntered(session.saved.get());
        if (addedPlay && !matchesFilter(addedPlay, filter)) setFilter('all');
    };

    const play = findPlay(match, openId);
    const kind = ENTERED_TYPES.find((type) => type === play?.type);
    const opened = { session, match, onClose: () => setOpenId(null) };
    const emptiness = match.plays.length === 0 ? 'empty' : 'noneOfKind';
    return (
        <Screen title={t('common.screens.plays')} parent={homeHref(match)} scrolls={false}>
            {match.mode === 'pro' && match.plays.length > 0 && (
                <View style={styles.filters}>
                    <Segmented
                        label={t('plays.filter.label')}
                        segments={PLAY_FILTERS.map((value) => ({ value, label: t(`plays.filter.${value}`) }))}
                        value={filter}
                        onChange={setFilter}
                    />
                </View>
            )}
            {rows.length === 0 ? (
                <Placeholder
                    icon="format-list-bulleted"
                    title={t(`plays.${emptiness}.title`)}
                    message={t(`plays.${emptiness}.message`)}
                />
            ) : (
                <PlayList key={filter} match={match} rows={rows} onOpen={({ id }) => setOpenId(id)} />
            )}
            {match.mode === 'pro' && match.status !== 'setup' && (
                <FloatingButton
                    bottomInset={insets.bottom}
                    icon="plus"
                    label={t('plays.add')}
                    onPress={() => setAddingAt(stampAt(match, timekeeper.now()))}
                />
            )}
            {addingAt && (
                <PlaySheet
                    {...opened}
                    purpose="manual"
                    stamp={addingAt}
                    onSaved={revealAddedPlay}
                    onClose={() => setAddingAt(null)}
                />
            )}
            {play &&
                (kind ? (
                    <PlaySheet {...opened} purpose="edit" stamp={play} kind={kind} play={play} />
                ) : (
                    <BellSheet {...opened} bell={play} />
                ))}
        </Screen>
    );
});

const styles = StyleSheet.create({
    filters: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
});
