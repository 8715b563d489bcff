import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** The height of a header, one text field and a footer. */
const MIN_FORM_HEIGHT = 280;

// Android has no "will" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

interface KeyboardState {
    readonly isOpen: boolean;
    /** True if less than `MIN_FORM_HEIGHT` is left above the keyboard, as on a phone in landscape. */
    readonly needsCompactLayout: boolean;
}

export function useKeyboard(): KeyboardState {
    const [keyboardTop, setKeyboardTop] = useState<number | null>(null);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) => setKeyboardTop(endCoordinates.screenY)),
            Keyboard.addListener(HIDE_EVENT, () => setKeyboardTop(null)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    // With "Prefer Cross-Fade Transitions" on, iOS can report a `screenY` of 0.
    return {
        isOpen: keyboardTop !== null,
        needsCompactLayout: keyboardTop !== null && keyboardTop > 0 && keyboardTop < MIN_FORM_HEIGHT,
    };
}
