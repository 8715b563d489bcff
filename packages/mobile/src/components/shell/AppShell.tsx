import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { deviceLanguage } from '../../i18n/words';
import { DatabaseErrorScreen } from '../../screens/DatabaseErrorScreen';
import { useServices } from '../../services/services';
import { openCore, type Core } from '../../state/core';
import { fonts } from '../../styles/typography';
import { Presentation } from './Presentation';
import { RunningApp } from './RunningApp';

const FONT_FILES = {
    [fonts.regular]: Barlow_400Regular,
    [fonts.strong]: Barlow_600SemiBold,
    [fonts.figures]: BarlowCondensed_700Bold,
};

/** Opens the database and loads the fonts behind the splash screen. */
export function AppShell(): ReactNode {
    const services = useServices();
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const [attempt, setAttempt] = useState(0);
    const [opened, setOpened] = useState<{ core: Core } | { error: unknown } | null>(null);
    const isReady = opened !== null && (hasFonts || fontError !== null);

    useEffect(() => {
        openCore(services).then(
            (core) => setOpened({ core }),
            (error: unknown) => setOpened({ error })
        );
    }, [services, attempt]);
    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);

    if (!isReady) return null;
    if ('core' in opened) return <RunningApp core={opened.core} />;
    return (
        <Presentation language={deviceLanguage()} appearance="dark">
            <DatabaseErrorScreen error={opened.error} onRetry={() => setAttempt(attempt + 1)} />
        </Presentation>
    );
}
