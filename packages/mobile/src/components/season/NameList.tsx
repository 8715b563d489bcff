import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SeasonKind } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { useKnownNames } from '../../state/useKnownNames';
import { space } from '../../styles/theme';
import { Button, Placeholder } from '../common';
import { RestWhileCovered } from '../matches/RestWhileCovered';
import { NameRow } from './NameRow';
import { QueryStatus } from './QueryStatus';

// When enabled, FlashList keeps the previous first row in view and hides a new one above it.
const SCROLL_ANCHOR = { disabled: true };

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
});
