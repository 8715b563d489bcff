import { formatScore, isInProgress, type Match, type Play } from '@campana/rules';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { chukkerName } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, FLOATING_BUTTON_ROOM, SectionTitle } from '../common';
import { PlayRow } from './PlayRow';
import type { ChukkerItem, PlayItem } from './playRows';
import { useLandedPlay } from './useLandedPlay';

/** A lower bound for both a play's row and a chukker's heading. */
const MIN_ROW_HEIGHT = 52;
const FIRST_ROWS = 4;

function ChukkerHeading({ match, item }: { match: Match; item: ChukkerItem }): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    return (
        <View style={[styles.heading, { backgroundColor: colors.surface }]}>
            <SectionTitle style={styles.name}>{chukkerName(match, item.number, words)}</SectionTitle>
            <AppText variant="smallStrong" tone={item.goals ? 'text' : 'gold'}>
                {item.goals ? formatScore(item.goals) : words.t('plays.notCounting')}
            </AppText>
        </View>
    );
}

interface PlayListProps {
    match: Match;
    rows: readonly (ChukkerItem | PlayItem)[];
    onOpen: (play: Play) => void;
}

export function PlayList({ match, rows, onOpen }: PlayListProps): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const maxListHeight = useWindowDimensions().height - size.target;
    const overflowsScreen = rows.length * MIN_ROW_HEIGHT + FLOATING_BUTTON_ROOM > maxListHeight;
    const landed = useLandedPlay(match.plays);
    const landedAt = rows.findIndex((row) => row.key === landed?.id);
    return (
        <FlashList
            // A fresh list shows a play where it landed, and keeps the recycled rows in order for a screen reader.
            key={landed && `${landed.id} ${landed.chukkerNumber} ${landed.clockMs}`}
            initialScrollIndex={landedAt > FIRST_ROWS && overflowsScreen ? landedAt - 2 : undefined}
            data={rows}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.kind}
            // During a match, the play to check is one of the latest.
            maintainVisibleContentPosition={{ startRenderingFromBottom: !landed && isInProgress(match) && overflowsScreen }}
            contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom: bottom + FLOATING_BUTTON_ROOM }}
            renderItem={({ item }) =>
                item.kind === 'chukker' ? (
                    <ChukkerHeading match={match} item={item} />
                ) : (
                    <PlayRow match={match} item={item} onOpen={onOpen} />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderTopLeftRadius: radius.lg,
        borderTopRightRadius: radius.lg,
    },
    name: { flex: 1 },
});
