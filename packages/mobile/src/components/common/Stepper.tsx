import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { fonts, typography } from '../../styles/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { useKeyboardProps } from './useKeyboardProps';

export interface StepperProps extends Omit<TextInputProps, 'style'> {
    label: string;
    unit?: string;
    error?: string;
    /** Left out where there is no further to go. */
    onDecrease?: () => void;
    onIncrease?: () => void;
    ref?: Ref<TextInput>;
}

const INPUT_WIDTH = 58;

/** A number that can be typed as well as stepped. */
export function Stepper({ label, unit, error, onDecrease, onIncrease, ...input }: StepperProps): ReactNode {
    const { t } = useWords();
    const { colors, maxTextScale } = useAppTheme();
    const keyboardProps = useKeyboardProps();
    const width = INPUT_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), maxTextScale);
    const stepButton = (icon: 'minus' | 'plus', spoken: string, onPress?: () => void): ReactNode => (
        <IconButton
            icon={icon}
            label={spoken}
            disabled={input.readOnly || !onPress}
            onPress={onPress}
            style={{ backgroundColor: colors.tint }}
        />
    );
    return (
        <View style={styles.stepper}>
            <View style={styles.row}>
                <View style={styles.words}>
                    <AppText variant="bodyStrong">{label}</AppText>
                    {unit !== undefined && (
                        <AppText variant="small" tone="muted">
                            {unit}
                        </AppText>
                    )}
                </View>
                <View style={styles.controls}>
                    {stepButton('minus', t('setup.decrease', { label }), onDecrease)}
                    <TextInput
                        aria-label={unit === undefined ? label : `${label}, ${unit}`}
                        aria-invalid={error !== undefined}
                        selectTextOnFocus
                        maxFontSizeMultiplier={maxTextScale}
                        style={[
                            styles.input,
                            { width, color: colors.text, borderColor: colors.outline },
                            input.readOnly && { color: colors.muted, borderColor: colors.hairline },
                            error !== undefined && { borderWidth: 2, borderColor: colors.error },
                        ]}
                        {...keyboardProps}
                        {...input}
                    />
                    {stepButton('plus', t('setup.increase', { label }), onIncrease)}
                </View>
            </View>
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { gap: space.xs },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
    words: { flexGrow: 1, flexBasis: 90 },
    controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    input: {
        minHeight: size.target,
        padding: 0,
        borderWidth: 1,
        borderRadius: radius.md,
        fontFamily: fonts.figures,
        fontSize: typography.figure.fontSize,
        textAlign: 'center',
    },
});
