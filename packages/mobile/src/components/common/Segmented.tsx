import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Swatch } from './Swatch';
import { Tap } from './Tap';

export interface Segment<T> {
    value: T;
    label: string;
    /** A team's colour, shown beside the label. */
    swatch?: string;
    testID?: string;
}

interface SegmentedProps<T> {
    /** Names the group for a screen reader. */
    label: string;
    segments: readonly Segment<T>[];
    value: T | null;
    onChange: (value: T) => void;
}

export function Segmented<T extends string | number>({ label, segments, value, onChange }: SegmentedProps<T>): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View
            role="group"
            aria-label={label}
            style={[styles.group, { borderColor: colors.outline, backgroundColor: colors.outline }]}
        >
            {segments.map((segment) => {
                const selected = segment.value === value;
                const background = selected ? colors.primary : colors.surface;
                return (
                    <Tap
                        key={segment.value}
                        label={segment.label}
                        testID={segment.testID}
                        selected={selected}
                        onPress={() => onChange(segment.value)}
                        style={[styles.segment, { backgroundColor: background }]}
                    >
                        {segment.swatch !== undefined && <Swatch color={segment.swatch} background={background} />}
                        <AppText
                            variant={segments.length > 2 ? 'smallStrong' : 'bodyStrong'}
                            color={selected ? colors.onPrimary : colors.text}
                            numberOfLines={2}
                            centered
                            style={styles.label}
                        >
                            {segment.label}
                        </AppText>
                    </Tap>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', gap: 1, borderWidth: 1, borderRadius: radius.xl + 1, overflow: 'hidden' },
    segment: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: size.target,
        paddingHorizontal: space.sm,
    },
    label: { flexShrink: 1 },
});
