import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Tap } from '../common';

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
            contentContainerStyle={styles.options}
        >
            {options.map(({ value, text, label = text }) => {
                const isSelected = value === selectedValue;
                return (
                    <Tap
                        key={text}
                        label={label}
                        selected={isSelected}
                        onPress={() => onChange(value)}
                        style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.tint }]}
                    >
                        <AppText variant="smallStrong" color={isSelected ? colors.onPrimary : colors.text}>
                            {text}
                        </AppText>
                    </Tap>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    options: { gap: 2 },
    option: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: size.target,
        minHeight: size.target,
        paddingHorizontal: space.sm + 2,
        borderRadius: radius.md,
    },
});
