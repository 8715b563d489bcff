import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { board, size, space } from '../../styles/theme';
import { OnBoard } from '../common';

interface HeroBandProps extends PropsWithChildren {
    /** Draws a stripe along the bottom edge. */
    stripeColor?: string;
}

/** Continues the navy header, but scrolls with the page. It must be the first child of a wide `Screen`. */
export function HeroBand({ stripeColor, children }: HeroBandProps): ReactNode {
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    // The distance from the screen's content column to the window's edge.
    const gutter = Math.max(insets.left, insets.right, (width - size.twoColumns) / 2) + space.md;
    return (
        <OnBoard>
            <View
                style={[
                    styles.band,
                    { marginHorizontal: -gutter, paddingHorizontal: gutter },
                    stripeColor !== undefined && { borderBottomWidth: 5, borderColor: stripeColor },
                ]}
            >
                {children}
            </View>
        </OnBoard>
    );
}

const styles = StyleSheet.create({
    band: { gap: space.md, marginTop: -space.md, paddingBottom: space.md, paddingTop: space.xs, backgroundColor: board.navy },
});
