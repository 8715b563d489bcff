import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { bigBoardTheme, boardTheme } from '../../styles/theme';

/** Whatever is inside draws itself in the scoreboard's navy, amber and chalk. */
export function OnBoard({ isBig, children }: PropsWithChildren<{ isBig?: boolean }>): ReactNode {
    return <ThemeProvider theme={isBig ? bigBoardTheme : boardTheme}>{children}</ThemeProvider>;
}
