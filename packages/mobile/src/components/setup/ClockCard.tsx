import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, Icon } from '../common';
import { LastChukkerPicker } from './LastChukkerPicker';
import { NumberStepper } from './NumberStepper';
import { CLOCK_NUMBERS, numberError, NUMBERS, type ClockNumber } from './numberText';
import type { SetupValues } from './setupValues';
import { useReturnKey, type TypedPath } from './useReturnKey';

interface ClockFieldProps {
    name: ClockNumber;
    next: TypedPath;
    readOnly: boolean;
}

function ClockField({ name, next, readOnly }: ClockFieldProps): ReactNode {
    const words = useWords();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<SetupValues, ClockNumber>({ name, rules: { validate: (text) => numberError(name, text, words) } });
    const returnKey = useReturnKey(next);
    return (
        <NumberStepper
            ref={ref}
            name={name}
            testID={NUMBERS[name].testID}
            value={value}
            readOnly={readOnly}
            error={fieldState.error?.message}
            onChangeText={onChange}
            onStep={onChange}
            onBlur={onBlur}
            {...returnKey}
        />
    );
}

export function ClockCard({ isFixed }: { isFixed: boolean }): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    return (
        <Card title={t('setup.clock.title')}>
            {isFixed && (
                <View style={styles.note}>
                    <Icon name="lock-outline" size={20} color={colors.muted} />
                    <AppText variant="small" tone="muted" style={styles.reason}>
                        {t('setup.clock.fixed')}
                    </AppText>
                </View>
            )}
            {CLOCK_NUMBERS.map((name, index) => (
                <ClockField
                    key={name}
                    name={name}
                    next={CLOCK_NUMBERS[index + 1] ?? 'tournament'}
                    readOnly={isFixed && name !== 'intervalSeconds'}
                />
            ))}
            <Controller<SetupValues, 'lastChukkerGrace'>
                name="lastChukkerGrace"
                render={({ field: { value, onChange } }) => <LastChukkerPicker value={value} onChange={onChange} />}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    reason: { flex: 1 },
});
