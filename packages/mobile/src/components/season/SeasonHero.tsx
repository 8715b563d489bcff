import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SeasonKind } from '../../state/navigation';
import { board, size, space } from '../../styles/theme';
import { AppText, OnBoard } from '../common';
import { Crest } from './Crest';

interface SeasonHeroProps extends PropsWithChildren {
    kind: SeasonKind;
    name: string;
    caption: string;
    colorHex?: string;
}

/** Continues the navy header, but scrolls with the page. It must be the first child of its `Screen`. */
export function SeasonHero({ kind, name, caption, colorHex, children }: SeasonHeroProps): ReactNode {
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    // The distance from the screen's content column to the window's edge.
    const gutter = Math.max(insets.left, insets.right, (width - size.twoColumns) / 2) + space.md;
    return (
        <OnBoard>
            <View
                style={[
                    styles.hero,
                    { marginHorizontal: -gutter, paddingHorizontal: gutter, borderColor: colorHex ?? board.amber },
                ]}
            >
                <View style={styles.identity}>
                    <Crest kind={kind} colorHex={colorHex} size={60} />
                    <View style={styles.text}>
                        <AppText role="heading" aria-level={2} variant="figure" fittedSize={name.length > 20 ? 26 : 34}>
                            {name}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {caption}
                        </AppText>
                    </View>
                </View>
                {children}
            </View>
        </OnBoard>
    );
}

const styles = StyleSheet.create({
    hero: {
        gap: space.md,
        marginTop: -space.md,
        paddingBottom: space.md,
        paddingTop: space.xs,
        borderBottomWidth: 5,
        backgroundColor: board.navy,
    },
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1 },
});
