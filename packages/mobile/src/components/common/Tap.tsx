import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
    /** What a screen reader says. Nothing can be tapped without it. */
    label: string;
    selected?: boolean;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Tap({ label, selected, style, ...rest }: TapProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            // Phones read the first of these two, and browsers the second.
            accessibilityState={{ selected }}
            aria-pressed={selected}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
});
