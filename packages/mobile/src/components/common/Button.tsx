import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { board, radius, size as sizes, space, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

const SIZES = {
    small: { minHeight: sizes.target, padding: space.sm, text: 'smallStrong', icon: 18 },
    regular: { minHeight: 52, padding: space.md, text: 'bodyStrong', icon: 20 },
    large: { minHeight: 56, padding: space.md, text: 'title', icon: 26 },
} as const;

export interface ButtonProps extends Omit<TapProps, 'children' | 'selected'> {
    /** A quieter second line. */
    caption?: string;
    icon?: IconName;
    trailingIcon?: IconName;
    /** `accent` is the amber one: at most one on a screen. */
    kind?: 'primary' | 'accent' | 'tonal' | 'outlined' | 'text' | 'danger';
    size?: keyof typeof SIZES;
    busy?: boolean;
    /** Takes no taps, but looks as usual: for the moment in which a tap would be a bounce. */
    guarded?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
    const {
        label,
        caption,
        icon,
        trailingIcon,
        kind = 'primary',
        size = 'regular',
        busy,
        guarded,
        disabled,
        style,
        ...rest
    } = props;
    const { colors, zoom } = useAppTheme();
    const [fill, ink] = {
        primary: [colors.primary, colors.onPrimary],
        accent: [board.amber, board.navy],
        tonal: [colors.tint, colors.text],
        outlined: [undefined, colors.text],
        text: [undefined, colors.text],
        danger: [board.red, board.white],
    }[kind];
    const { minHeight, padding, text, icon: iconSize } = SIZES[size];
    return (
        <Tap
            label={caption ? `${label}, ${caption}` : label}
            aria-busy={busy}
            disabled={disabled || busy || guarded}
            style={[
                styles.button,
                { minHeight: minHeight * zoom, paddingHorizontal: padding, backgroundColor: fill },
                kind === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
                disabled && styles.disabled,
                style,
            ]}
            {...rest}
        >
            {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} size={iconSize} color={ink} />}
            <View style={styles.words}>
                <AppText variant={text} color={ink} centered>
                    {label}
                </AppText>
                {caption !== undefined && (
                    <AppText variant="caption" color={ink} centered>
                        {caption}
                    </AppText>
                )}
            </View>
            {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={ink} />}
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minWidth: sizes.target,
        paddingVertical: space.xs,
        borderRadius: radius.lg,
    },
    words: { flexShrink: 1 },
    disabled: { opacity: 0.4 },
});
