import type { RefObject } from 'react';
import { AccessibilityInfo, Platform, type Text, type View } from 'react-native';

export type FocusTarget = RefObject<Text | View | null>;

/** An effect can run before its native view is mounted, and a focus event for an unmounted view is dropped. */
const FOCUS_DELAY_MS = 150;

let focusTimer: ReturnType<typeof setTimeout> | undefined;

export function announceMessage(message: string): void {
    // Without `queue`, VoiceOver drops a message when the next one arrives. The option exists on iOS only.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    else AccessibilityInfo.announceForAccessibility(message);
}

/** Moves the VoiceOver or TalkBack cursor to `target`, if it is still mounted. A later call cancels a pending one. */
export function moveScreenReaderFocus(target: FocusTarget): void {
    if (Platform.OS === 'web') return;
    clearTimeout(focusTimer);
    focusTimer = setTimeout(() => {
        if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
    }, FOCUS_DELAY_MS);
}
