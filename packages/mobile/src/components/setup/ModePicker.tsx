import { MODES, type Mode } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { AppText, Segmented } from '../common';

interface ModePickerProps {
    value: Mode;
    onChange: (mode: Mode) => void;
    testID: string;
}

export function ModePicker({ value, onChange, testID }: ModePickerProps): ReactNode {
    const { t } = useWords();
    const segments = MODES.map((mode) => ({ value: mode, label: t(`polo.mode.${mode}`), testID: `${testID}-${mode}` }));
    return (
        <View style={styles.picker}>
            <Segmented label={t('setup.mode.label')} segments={segments} value={value} onChange={onChange} />
            <AppText variant="small" tone="muted" centered>
                {t(`setup.mode.${value}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: space.sm },
});
