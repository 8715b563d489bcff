import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { typography, type TextVariant } from '../../styles/typography';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    tone?: 'text' | 'muted' | 'gold' | 'success' | 'error';
    /** For text on a team's colour or a filled shape; otherwise use `tone`. */
    color?: string;
    /** A size worked out from the room there is, which the device's text size then leaves alone. */
    fittedSize?: number;
    centered?: boolean;
    ref?: Ref<Text>;
}

/** Barlow's own line height. Less than this cuts the tops off figures on iOS. */
export const LINE_HEIGHT = 1.2;

export function AppText({ variant = 'body', tone = 'text', color, fittedSize, centered, style, ...rest }: AppTextProps): ReactNode {
    const { colors, maxTextScale, fixedTextScale } = useAppTheme();
    const size = fittedSize ?? (fixedTextScale === undefined ? undefined : typography[variant].fontSize * fixedTextScale);
    return (
        <Text
            allowFontScaling={size === undefined && maxTextScale > 1}
            maxFontSizeMultiplier={maxTextScale}
            style={[
                typography[variant],
                { color: color ?? colors[tone] },
                size !== undefined && { fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT) },
                centered && { textAlign: 'center' },
                style,
            ]}
            {...rest}
        />
    );
}
