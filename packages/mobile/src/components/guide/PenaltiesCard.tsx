import { PENALTIES } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Card } from '../common';

const NUMBERED_PENALTIES = PENALTIES.filter((penalty) => penalty !== 'other');

export function PenaltiesCard(): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    return (
        <Card title={t('guide.penalties.title')}>
            {NUMBERED_PENALTIES.map((penalty) => (
                <View key={penalty} accessible style={styles.row}>
                    <View style={[styles.number, { backgroundColor: colors.tint }]}>
                        <AppText variant="figure" fittedSize={22}>
                            {penalty.slice(1)}
                        </AppText>
                    </View>
                    <AppText style={styles.meaning}>{t(`guide.penalties.${penalty}`)}</AppText>
                </View>
            ))}
            <AppText variant="small" tone="muted">
                {t('guide.penalties.disclaimer')}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    number: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
    meaning: { flex: 1 },
});
