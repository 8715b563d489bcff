import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../components/common';
import { useWords } from '../state/settings';
import { useAppTheme } from '../styles/theme';
import type { DatePickerProps } from './datePicker';

function AndroidDialog({ value, onPick, onCancel }: DatePickerProps): ReactNode {
    const open = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            value,
            mode: 'date',
            onValueChange: (_, date) => onPick(date),
            onDismiss: onCancel,
            onError: onCancel,
        })
    );
    useEffect(() => {
        open();
    }, []);
    return null;
}

/** The calendar also reports a change of month or year, so the day counts only at Done. */
function IosCalendar({ value, label, onPick, onCancel }: DatePickerProps): ReactNode {
    const { t, language } = useWords();
    const { dark, colors } = useAppTheme();
    const [date, setDate] = useState(value);
    return (
        <Sheet title={label} onClose={onCancel} footer={<Button label={t('common.done')} onPress={() => onPick(date)} />}>
            <DateTimePicker
                value={date}
                mode="date"
                display="inline"
                locale={language}
                themeVariant={dark ? 'dark' : 'light'}
                accentColor={colors.gold}
                onValueChange={(_, picked) => setDate(picked)}
                style={styles.calendar}
            />
        </Sheet>
    );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDialog : IosCalendar;

const styles = StyleSheet.create({
    calendar: { alignSelf: 'center' },
});
