import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { dayOf, formatDay, noonOf } from '../../i18n/dates';
import { useServices } from '../../services/services';
import { useWords } from '../../state/settings';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Icon, Tap } from '../common';
import type { SetupValues } from './setupValues';

export function DateField(): ReactNode {
    const { t, language } = useWords();
    const { colors } = useAppTheme();
    const { DatePicker } = useServices();
    const { value, onChange } = useController<SetupValues, 'date'>({ name: 'date' }).field;
    const [isOpen, setIsOpen] = useState(false);
    const label = t('setup.details.date');
    const day = formatDay(value, language, 'long');
    const pick = (date: Date): void => {
        onChange(dayOf(date));
        setIsOpen(false);
    };
    return (
        <>
            <Tap label={`${label}: ${day}`} onPress={() => setIsOpen(true)} style={[styles.field, { borderColor: colors.outline }]}>
                <AppText tone="muted">{label}</AppText>
                <AppText style={styles.day}>{day}</AppText>
                <Icon name="calendar" color={colors.muted} />
            </Tap>
            {isOpen && <DatePicker value={noonOf(value)} label={label} onPick={pick} onCancel={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: 50,
        marginTop: 6,
        paddingHorizontal: space.lg - 1,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    day: { flex: 1, textAlign: 'right' },
});
