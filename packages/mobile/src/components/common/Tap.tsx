import { useRef, type ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import type { FocusTarget } from '../../services/screenReader';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
    /** What a screen reader says. Nothing can be tapped without it. */
    label: string;
    selected?: boolean;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

let lastPressedControl: FocusTarget = { current: null };

/** React Native cannot read the screen reader's focus, but a control has it when it is pressed. */
export const getLastPressedControl = (): FocusTarget => lastPressedControl;

/** The base of everything that can be tapped. */
export function Tap({ label, selected, style, onPress, ...rest }: TapProps): ReactNode {
    const controlRef = useRef<View>(null);
    const handlePress = (event: GestureResponderEvent): void => {
        lastPressedControl = controlRef;
        onPress?.(event);
    };
    return (
        <Pressable
            ref={controlRef}
            role="button"
            aria-label={label}
            // Phones read the first of these two, and browsers the second.
            accessibilityState={{ selected }}
            aria-pressed={selected}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            onPress={handlePress}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
});
