import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { PICTURE_PIXELS, PICTURE_WIDTH, TALLEST_PICTURE } from '../../record/pictureSize';
import { board, lightTheme, type AppTheme } from '../../styles/theme';

export const PICTURE_THEME: AppTheme = { ...lightTheme, maxTextScale: 1 };

interface PictureStageProps extends PropsWithChildren {
    /** The view now has its final size, and can be captured. */
    onReady: (view: View) => void;
    onTooTall: () => void;
}

/**
 * Lays a picture out the same on every phone, out of sight, and scales it to `PICTURE_PIXELS`.
 * What it holds must use no borders, shadows, per-corner radii or zIndex, which a capture on iOS can lose.
 */
export function PictureStage({ onReady, onTooTall, children }: PictureStageProps): ReactNode {
    const frame = useRef<View>(null);
    const [height, setHeight] = useState(0);
    const width = Math.ceil(PICTURE_PIXELS / PixelRatio.get());
    const scale = width / PICTURE_WIDTH;

    const fitFrame = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        if (layout.height > TALLEST_PICTURE) onTooTall();
        else setHeight(Math.floor(layout.height * scale));
    };
    const reportFrame = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        if (layout.height > 0 && frame.current) onReady(frame.current);
    };

    return (
        <View aria-hidden style={styles.wings}>
            <View
                ref={frame}
                collapsable={false}
                testID="picture-frame"
                onLayout={reportFrame}
                style={[styles.frame, { width, height }]}
            >
                {/* A plain `scale` would scale depth too, and a capture on iOS follows flat transforms only. */}
                <View
                    testID="picture-page"
                    onLayout={fitFrame}
                    style={[styles.page, { transform: [{ scaleX: scale }, { scaleY: scale }] }]}
                >
                    <ThemeProvider theme={PICTURE_THEME}>{children}</ThemeProvider>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    wings: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0, pointerEvents: 'none' },
    frame: { position: 'absolute', backgroundColor: board.white },
    page: { position: 'absolute', width: PICTURE_WIDTH, transformOrigin: 'left top' },
});
