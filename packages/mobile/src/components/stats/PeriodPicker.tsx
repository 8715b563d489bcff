import { progressionOf, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { chukkerName } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Tap } from '../common';

interface PeriodPickerProps {
    match: Match;
    /** Undefined selects the whole match. */
    chukkerNumber: number | undefined;
    onChange: (chukkerNumber: number | undefined) => void;
}

export function PeriodPicker({ match, chukkerNumber, onChange }: PeriodPickerProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { colors } = useAppTheme();
    const options = [
        { value: undefined, text: t('stats.period.match'), label: t('stats.period.wholeMatch') },
        ...progressionOf(match).map(({ chukkerNumber: value }) => ({
            value,
            text: `C${value}`,
            label: chukkerName(match, value, words),
        })),
    ];
    return (
        <ScrollView
            horizontal
            role="group"
            aria-label={t('stats.period.label')}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.options}
        >
            {options.map(({ value, text, label }) => {
                const isSelected = value === chukkerNumber;
                return (
                    <Tap
                        key={text}
                        label={label}
                        selected={isSelected}
                        onPress={() => onChange(value)}
                        style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.tint }]}
                    >
                        <AppText variant="smallStrong" color={isSelected ? colors.onPrimary : colors.text}>
                            {text}
                        </AppText>
                    </Tap>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    options: { gap: 2 },
    option: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: size.target,
        minHeight: size.target,
        paddingHorizontal: space.sm + 2,
        borderRadius: radius.md,
    },
});
