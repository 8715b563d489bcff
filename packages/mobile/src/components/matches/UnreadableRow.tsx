import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, Icon, IconButton } from '../common';

interface UnreadableRowProps {
    onDelete: () => void;
}

export function UnreadableRow({ onDelete }: UnreadableRowProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    return (
        <Card style={styles.row}>
            <Icon name="database-alert-outline" color={colors.muted} />
            <View style={styles.words}>
                <AppText variant="bodyStrong">{t('common.matchUnreadable.title')}</AppText>
                <AppText variant="small" tone="muted">
                    {t('common.matchUnreadable.message')}
                </AppText>
            </View>
            <IconButton icon="trash-can-outline" color={colors.error} label={t('matches.delete.action')} onPress={onDelete} />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.md, paddingRight: 0 },
    words: { flex: 1 },
});
