import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Placeholder } from '../components/common';
import { NewerDatabaseError } from '../db/store';
import { useWords } from '../state/settings';
import { board } from '../styles/theme';

interface DatabaseErrorScreenProps {
    error: unknown;
    onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
    const { t } = useWords();
    const reason = error instanceof Error ? error.message : String(error);
    const message = error instanceof NewerDatabaseError ? t('common.database.newer') : t('common.database.failed', { reason });
    return (
        <SafeAreaView style={styles.screen}>
            <Placeholder icon="database-alert-outline" title={t('common.database.title')} message={message}>
                <Button kind="accent" label={t('common.retry')} onPress={onRetry} />
            </Placeholder>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: board.navy },
});
