import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme';

const SIDE_BY_SIDE_FROM = 760;

interface ColumnsProps {
    first: ReactNode;
    second: ReactNode;
}

/** Two stacks of cards: side by side in a wide window, one after the other on a phone. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
    const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
    return (
        <View style={[styles.stack, isWide && styles.row]}>
            <View style={[styles.stack, isWide && styles.half]}>{first}</View>
            <View style={[styles.stack, isWide && styles.half]}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    half: { flex: 1 },
});
