import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Tap } from '../common';

const CHIP_HEIGHT = 36;
/** Part of each touch target, so that a match of six chukkers fits in 390 dp. */
const CHIP_GAP = 6;

interface FilterChipsProps<T> {
    groupLabel: string;
    /** `label` is for screen readers, and defaults to `text`. */
    options: readonly { value: T; text: string; label?: string }[];
    selectedValue: T;
    onChange: (value: T) => void;
}

/** A single-choice row that scrolls horizontally. */
export function FilterChips<T>({ groupLabel, options, selectedValue, onChange }: FilterChipsProps<T>): ReactNode {
    const { colors } = useAppTheme();
    return (
        <ScrollView
            horizontal
            role="group"
            aria-label={groupLabel}
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.options}
        >
            {options.map(({ value, text, label = text }) => {
                const isSelected = value === selectedValue;
                return (
                    <Tap key={text} label={label} selected={isSelected} onPress={() => onChange(value)} style={styles.target}>
                        <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.tint }]}>
                            <AppText variant="smallStrong" color={isSelected ? colors.onPrimary : colors.text}>
                                {text}
                            </AppText>
                        </View>
                    </Tap>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Cancels the screen's padding, so that chips scroll to the window's edge.
    scroller: { marginHorizontal: -space.md, marginVertical: -(size.target - CHIP_HEIGHT) / 2 },
    options: { paddingHorizontal: space.md - CHIP_GAP / 2 },
    target: { justifyContent: 'center', minWidth: size.target, minHeight: size.target, paddingHorizontal: CHIP_GAP / 2 },
    chip: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
});
