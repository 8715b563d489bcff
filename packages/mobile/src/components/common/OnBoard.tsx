import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { boardTheme } from '../../styles/theme';

/** Whatever is inside draws itself in the scoreboard's navy, amber and chalk. */
export function OnBoard({ children }: PropsWithChildren): ReactNode {
    return <ThemeProvider theme={boardTheme}>{children}</ThemeProvider>;
}
