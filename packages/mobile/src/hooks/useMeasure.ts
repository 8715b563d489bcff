import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    readonly width: number;
    readonly height: number;
}

/** A view's size, null until its first layout, and the `onLayout` to give it. */
export function useMeasure(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);
    const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
        const { width, height } = nativeEvent.layout;
        // A screen that is covered by another can report no width; its last size is the one it comes back with.
        if (width > 0) setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
    }, []);
    return [size, onLayout];
}
