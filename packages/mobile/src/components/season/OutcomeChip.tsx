import type { TeamOutcome } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { inkOn } from '../../styles/teamColors';
import { radius, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

export function OutcomeChip({ outcome }: { outcome: TeamOutcome }): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const backgroundColor = { won: colors.success, drawn: colors.muted, lost: colors.error }[outcome];
    return (
        <View style={[styles.chip, { backgroundColor }]}>
            <AppText variant="figure" fittedSize={16} color={inkOn(backgroundColor)}>
                {t(`season.abbreviations.${outcome}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
