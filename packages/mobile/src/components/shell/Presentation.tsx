import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import type { AppSettings } from '../../db/settings';
import { wordsIn } from '../../i18n/words';
import { WordsContext } from '../../state/settings';
import { darkTheme, lightTheme } from '../../styles/theme';

/** The language and the theme of everything inside. */
export function Presentation({
    language,
    appearance,
    children,
}: PropsWithChildren<Pick<AppSettings, 'language' | 'appearance'>>): ReactNode {
    const system = useColorScheme();
    const words = useMemo(() => wordsIn(language), [language]);
    const isDark = (appearance === 'system' ? system : appearance) === 'dark';
    return (
        <WordsContext value={words}>
            {/* Every screen is navy at the top. */}
            <StatusBar style="light" />
            <ThemeProvider theme={isDark ? darkTheme : lightTheme}>{children}</ThemeProvider>
        </WordsContext>
    );
}
