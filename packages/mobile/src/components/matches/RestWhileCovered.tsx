import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser a covered screen has no size, so a FlashList there would measure its rows at zero, load every page and
 * lose its place. On a phone the screen keeps its size, and must stay drawn for the swipe back.
 */
export function RestWhileCovered({ children }: PropsWithChildren): ReactNode {
    const isFocused = useIsFocused();
    return <Activity mode={isFocused || Platform.OS !== 'web' ? 'visible' : 'hidden'}>{children}</Activity>;
}
