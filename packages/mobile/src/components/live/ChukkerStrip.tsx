import type { Chukker } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { board, space } from '../../styles/theme';

interface ChukkerStripProps {
    count: number;
    current: Chukker;
}

/** One mark a chukker: played, in play, to come. The header says the same in words. */
export const ChukkerStrip = memo(function ChukkerStrip({ count, current }: ChukkerStripProps): ReactNode {
    const colorOf = (number: number): string => {
        if (number > current.number) return board.line;
        return number === current.number && current.phase !== 'ended' ? board.amber : board.chalk;
    };
    return (
        <View aria-hidden style={styles.strip}>
            {Array.from({ length: Math.max(count, current.number) }, (_, index) => (
                <View key={index} style={[styles.mark, { backgroundColor: colorOf(index + 1) }]} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: space.xs },
    mark: { flex: 1, height: 5, borderRadius: 3 },
});
