import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';

export function Loading(): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    // The native ActivityIndicator does not map `aria-label`.
    return (
        <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            size="large"
            color={colors.muted}
            style={styles.loading}
        />
    );
}

const styles = StyleSheet.create({
    loading: { flex: 1, padding: space.xl },
});
