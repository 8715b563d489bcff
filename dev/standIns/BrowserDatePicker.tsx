import { Button, Sheet } from '@campana/mobile/src/components/common';
import { dayOf, noonOf } from '@campana/mobile/src/i18n/dates';
import type { DatePickerProps } from '@campana/mobile/src/services/datePicker';
import { useWords } from '@campana/mobile/src/state/settings';
import { radius, space, useAppTheme } from '@campana/mobile/src/styles/theme';
import { fonts } from '@campana/mobile/src/styles/typography';
import { useRef, type ReactNode } from 'react';

export function BrowserDatePicker({ value, label, onPick, onCancel }: DatePickerProps): ReactNode {
    const { t } = useWords();
    const { colors, dark } = useAppTheme();
    const input = useRef<HTMLInputElement>(null);
    const pick = (): void => {
        if (input.current?.reportValidity()) onPick(noonOf(input.current.value));
    };
    return (
        <Sheet title={label} onClose={onCancel} footer={<Button label={t('common.done')} onPress={pick} />}>
            <input
                ref={input}
                type="date"
                required
                min="1900-01-01"
                max="2999-12-31"
                aria-label={label}
                defaultValue={dayOf(value)}
                style={{
                    padding: space.lg,
                    border: `1px solid ${colors.outline}`,
                    borderRadius: radius.md,
                    font: `18px ${fonts.regular}`,
                    color: colors.text,
                    background: colors.surface,
                    colorScheme: dark ? 'dark' : 'light',
                }}
            />
        </Sheet>
    );
}
