import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { board, space } from '../../styles/theme';
import { Button } from './Button';
import type { IconName } from './Icon';

const HEIGHT = 56;

/** The room that a list leaves at its foot, so that its last row can scroll clear of the button. */
export const FLOATING_BUTTON_ROOM = HEIGHT + 2 * space.lg;

interface FloatingButtonProps {
    label: string;
    icon: IconName;
    onPress: () => void;
    /** The home bar's height, on a screen that has no tab bar to clear it. */
    bottomInset?: number;
}

/** A list's main action, over the bottom corner of its parent. */
export function FloatingButton({ bottomInset = 0, ...button }: FloatingButtonProps): ReactNode {
    return <Button kind="accent" style={[styles.button, { bottom: space.lg + bottomInset }]} {...button} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: space.md,
        maxWidth: '90%',
        minHeight: HEIGHT,
        paddingHorizontal: 20,
        boxShadow: `0 3px 10px ${board.black}40`,
    },
});
