import { formatClock } from '@campana/rules';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { useSettings, useWords } from '../../state/settings';
import { useSignal } from '../../state/signal';
import { ActiveMatch, type ClockedMatch } from './ActiveMatch';
import { useMatchAnnouncements } from './useMatchAnnouncements';

function watchAppState(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

// iOS is "inactive" under its control centre or a call's banner, where timers and sound still work.
const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Live says this in its own place; anywhere else it is a passing message. */
function MissedBellToast({ session }: ClockedMatch): ReactNode {
    const { t } = useWords();
    const { toast } = useDialogs();
    const isOnLive = usePathname().endsWith('/live');
    const bell = useSignal(session.missedBell);
    const tell = useEffectEvent(() => {
        if (!bell || isOnLive) return;
        toast({ message: t(`live.missed.${bell.type === 'bell1' ? 'bell1' : 'bellFinal'}`, { time: formatClock(bell.clockMs) }) });
    });
    useEffect(() => tell(), [bell]);
    return null;
}

/** Ties the clock to the device: the foreground, the loaded sounds, the lit screen and the screen reader. */
export function ClockLifecycle(): ReactNode {
    const { sound, keepAwake } = useServices();
    const { timekeeper } = useCore();
    const settings = useSettings();
    const isForeground = useSyncExternalStore(watchAppState, isInForeground);
    const isMatchOn = useSignal(timekeeper.active) !== null && isForeground;
    useMatchAnnouncements();

    useEffect(() => {
        // Told at once rather than after a render, which a phone that is going to sleep may never get to.
        const follow = (): void => {
            timekeeper.setAwake(isInForeground());
            if (!isInForeground()) sound.release();
        };
        follow();
        const stopWatching = watchAppState(follow);
        return () => {
            stopWatching();
            timekeeper.setAwake(false);
        };
    }, [timekeeper, sound]);

    useEffect(() => {
        if (isMatchOn && settings.sound) sound.prepare();
    }, [isMatchOn, settings.sound, sound]);

    useEffect(() => (isMatchOn && settings.keepAwake ? keepAwake.hold() : undefined), [isMatchOn, settings.keepAwake, keepAwake]);

    return <ActiveMatch show={MissedBellToast} />;
}
