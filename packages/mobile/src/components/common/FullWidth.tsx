import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMeasure } from '../../hooks/useMeasure';

/** What a screen and a card take from a phone's width. */
const MARGINS = 58;
const WIDEST_GUESS = 480;

/** Tells a table or chart its width. Its first guess is right for a card on a phone, so nothing jumps there. */
export function FullWidth({ children }: { children: (width: number) => ReactNode }): ReactNode {
    const [size, onLayout] = useMeasure();
    const guess = Math.min(useWindowDimensions().width - MARGINS, WIDEST_GUESS);
    return <View onLayout={onLayout}>{children(size?.width ?? guess)}</View>;
}
