import { LAST_CHUKKER_GRACES, type LastChukkerGrace } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { AppText, Segmented } from '../common';

interface LastChukkerPickerProps {
    value: LastChukkerGrace;
    onChange: (value: LastChukkerGrace) => void;
}

export function LastChukkerPicker({ value, onChange }: LastChukkerPickerProps): ReactNode {
    const { t } = useWords();
    const label = t('setup.lastChukker.label');
    const segments = LAST_CHUKKER_GRACES.map((rule) => ({ value: rule, label: t(`setup.lastChukker.${rule}.label`) }));
    return (
        <View style={styles.picker}>
            <AppText variant="bodyStrong">{label}</AppText>
            <Segmented label={label} segments={segments} value={value} onChange={onChange} />
            <AppText variant="small" tone="muted" centered>
                {t(`setup.lastChukker.${value}.detail`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: space.sm },
});
