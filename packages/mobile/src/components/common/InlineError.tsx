import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineErrorProps {
    message: string | null | undefined;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
    const { colors } = useAppTheme();
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View role="alert" accessible style={[styles.error, { backgroundColor: colors.errorTint }]}>
            <Icon name="alert-circle-outline" size={20} color={colors.error} />
            <AppText variant="smallStrong" tone="error" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    error: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md, borderRadius: radius.md },
    message: { flex: 1 },
});
