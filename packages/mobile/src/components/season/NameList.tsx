import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KnownName } from '../../db/store';
import { getSeasonHref, type SeasonKind } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { useKnownNames } from '../../state/useKnownNames';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Button, Card, Icon, Placeholder, Tap } from '../common';
import { RestWhileCovered } from '../matches/RestWhileCovered';
import { Crest } from './Crest';
import { QueryStatus } from './QueryStatus';

// When enabled, FlashList keeps the previous first row in view and hides a new one above it.
const SCROLL_ANCHOR = { disabled: true };

function NameRow({ kind, knownName }: { kind: SeasonKind; knownName: KnownName }): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { key, name, colorHex, playedCount } = knownName;
    const detail = playedCount > 0 ? t('season.playedCount', { count: playedCount }) : t('season.noResults.title');
    return (
        <Tap
            label={`${name}, ${detail}`}
            testID={`${kind}-row`}
            onPress={() => router.navigate(getSeasonHref(kind, key))}
            style={styles.row}
        >
            <Card style={styles.card}>
                <Crest kind={kind} colorHex={colorHex} size={48} />
                <View style={styles.text}>
                    <AppText variant="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {detail}
                    </AppText>
                </View>
                <Icon name="chevron-right" color={colors.muted} />
            </Card>
        </Tap>
    );
}

/** Every team or tournament in the stored matches, most recent first. */
export function NameList({ kind }: { kind: SeasonKind }): ReactNode {
    const { t } = useWords();
    const query = useKnownNames(kind);
    if (!query.data) return <QueryStatus query={query} />;
    if (query.data.length === 0) {
        return (
            <Placeholder
                icon={kind === 'team' ? 'tshirt-crew' : 'trophy'}
                title={t(`season.${kind}.empty.title`)}
                message={t(`season.${kind}.empty.message`)}
            >
                <Button kind="accent" icon="plus" label={t('matches.newMatch')} onPress={() => router.navigate('/match/new')} />
            </Placeholder>
        );
    }
    return (
        <RestWhileCovered>
            <FlashList
                data={query.data}
                renderItem={({ item }) => <NameRow kind={kind} knownName={item} />}
                keyExtractor={({ key }) => key}
                maintainVisibleContentPosition={SCROLL_ANCHOR}
                contentContainerStyle={styles.list}
            />
        </RestWhileCovered>
    );
}

const styles = StyleSheet.create({
    list: { paddingVertical: space.sm },
    row: { paddingHorizontal: space.md, paddingVertical: space.xs },
    card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    text: { flex: 1, gap: 2 },
});
