import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWords } from '../../state/settings';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Button, IconButton, type ButtonProps } from '../common';

export interface NoticeProps {
    message: string;
    isError?: boolean;
    action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
    onDismiss?: () => void;
}

export function Notice({ message, isError, action, onDismiss }: NoticeProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    useAnnouncement(isError ? message : null);
    return (
        <View
            role={isError ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: isError ? colors.errorTint : colors.surface }]}
        >
            <AppText variant="small" tone={isError ? 'error' : 'text'} numberOfLines={3} style={styles.message}>
                {message}
            </AppText>
            {action && <Button kind="tonal" size="small" style={styles.action} {...action} />}
            {onDismiss && <IconButton icon="close" color={colors.muted} label={t('common.dismiss')} onPress={onDismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 56,
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderRadius: radius.lg,
    },
    message: { flex: 1, marginRight: space.sm },
    action: { maxWidth: '50%', paddingHorizontal: space.md, borderRadius: radius.md },
});
