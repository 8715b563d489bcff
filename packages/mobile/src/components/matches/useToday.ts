import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../../i18n/dates';
import { useCore } from '../../state/core';

/** The calendar day, checked whenever the screen or the app comes back: a phone keeps an app open for days. */
export function useToday(): string {
    const { timekeeper } = useCore();
    const read = useCallback(() => dayOf(new Date(timekeeper.now())), [timekeeper]);
    const [today, setToday] = useState(read);

    useFocusEffect(
        useCallback(() => {
            setToday(read());
            const changes = AppState.addEventListener('change', () => setToday(read()));
            return () => changes.remove();
        }, [read])
    );

    return today;
}
