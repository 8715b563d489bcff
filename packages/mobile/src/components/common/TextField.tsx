import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space, useAppTheme } from '../../styles/theme';
import { FieldError } from './FieldError';
import { useKeyboardProps } from './useKeyboardProps';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
    label: string;
    error?: string;
    containerStyle?: StyleProp<ViewStyle>;
    ref?: Ref<NativeInput>;
}

export function TextField({ label, error, containerStyle, style, ...rest }: TextFieldProps): ReactNode {
    const { colors, maxTextScale } = useAppTheme();
    const keyboardProps = useKeyboardProps();
    return (
        <View style={[styles.field, containerStyle]}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                aria-invalid={error !== undefined}
                error={error !== undefined}
                maxFontSizeMultiplier={maxTextScale}
                outlineStyle={styles.outline}
                style={[{ backgroundColor: colors.surface }, style]}
                {...keyboardProps}
                {...rest}
            />
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    outline: { borderRadius: radius.md },
});
