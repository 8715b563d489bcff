import { router, useIsFocused, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ClockStrip } from '../components/clock/ClockStrip';
import { Button, OnBoard, Placeholder } from '../components/common';
import { useWords } from '../state/settings';
import { board } from '../styles/theme';

/** Replaces a screen that threw while rendering. The clock, its cues and the other screens stay mounted. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useWords();
    const isFocused = useIsFocused();

    const openMatches = (): void => {
        if (router.canDismiss()) router.dismissAll();
        router.replace('/');
        // A tab stays mounted, and the failed screen may be Matches itself.
        void retry();
    };

    return (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
            {isFocused && <ClockStrip />}
            <OnBoard>
                <Placeholder icon="alert-circle-outline" title={t('common.recovery.title')} message={t('common.recovery.message')}>
                    <Button kind="accent" label={t('common.retry')} onPress={retry} />
                    <Button kind="outlined" label={t('common.toMatches')} onPress={openMatches} />
                </Placeholder>
            </OnBoard>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: board.navy },
});
