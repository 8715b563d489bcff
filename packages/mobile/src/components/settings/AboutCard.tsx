import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, Icon, ListRow } from '../common';

export function AboutCard(): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    return (
        <Card title={t('settings.about.title')}>
            <ListRow
                leadsOn
                icon="book-open-variant"
                label={t('guide.title')}
                detail={t('guide.summary')}
                onPress={() => router.navigate('/guide')}
            />
            <View accessible style={styles.privacy}>
                <Icon name="shield-lock-outline" color={colors.muted} />
                <View style={styles.statement}>
                    <AppText variant="bodyStrong">{t('settings.about.privacy')}</AppText>
                    <AppText variant="small" tone="muted">
                        {t('settings.about.privacyStatement')}
                    </AppText>
                </View>
            </View>
            <AppText variant="small" tone="muted" centered>
                {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    privacy: { flexDirection: 'row', gap: space.lg },
    statement: { flex: 1 },
});
