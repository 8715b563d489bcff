import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { bigBoardTheme, boardTheme } from '../../styles/theme';

interface OnBoardProps extends PropsWithChildren {
    isBig?: boolean;
    maxTextScale?: number;
}

/** Whatever is inside draws itself in the scoreboard's navy, amber and chalk. */
export function OnBoard({ isBig, maxTextScale = boardTheme.maxTextScale, children }: OnBoardProps): ReactNode {
    // Android applies `maxFontSizeMultiplier` to the font size but not to the line height, so above the limit both are fixed.
    const fixedTextScale = useWindowDimensions().fontScale > maxTextScale ? maxTextScale : undefined;
    const theme = useMemo(() => ({ ...boardTheme, maxTextScale, fixedTextScale }), [maxTextScale, fixedTextScale]);
    return <ThemeProvider theme={isBig ? bigBoardTheme : theme}>{children}</ThemeProvider>;
}
