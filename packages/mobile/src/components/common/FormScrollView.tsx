import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { useKeyboard } from '../../hooks/useKeyboard';
import { useMeasure } from '../../hooks/useMeasure';
import { size, space } from '../../styles/theme';

const MARGIN_ABOVE_FIELD = space.md;
/** Fits a field's error or its row of suggestions. */
const MARGIN_BELOW_FIELD = size.target + space.md;

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'alwaysBounceVertical'>;

/** Scrolls the focused field into view when the keyboard shrinks the viewport, which `KeyboardAvoidingView` does not do. */
export function FormScrollView({ children, ...rest }: FormScrollViewProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const offsetRef = useRef(0);
    const [viewport, onLayout] = useMeasure();
    const keyboard = useKeyboard();

    useEffect(() => {
        if (!keyboard.isOpen || !viewport || !contentRef.current) return;
        // The callback does not run for a field outside `contentRef`.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const minOffset = top + height + MARGIN_BELOW_FIELD - viewport.height;
            const maxOffset = Math.max(0, top - MARGIN_ABOVE_FIELD);
            scrollRef.current?.scrollTo({ y: Math.min(maxOffset, Math.max(minOffset, offsetRef.current)) });
        });
    }, [keyboard.isOpen, viewport]);

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
            onLayout={onLayout}
            // Shows that there is more content than fits.
            onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
            {...rest}
        >
            <View ref={contentRef} collapsable={false}>
                {children}
            </View>
        </ScrollView>
    );
}
