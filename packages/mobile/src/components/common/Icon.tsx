import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import paths from '../../styles/icons.json';
import { useAppTheme } from '../../styles/theme';

export type IconName = keyof typeof paths;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Always decoration: the control or the text beside it carries the words. */
export const Icon = memo(function Icon({ name, size = 24, color }: IconProps): ReactNode {
    const { colors, zoom } = useAppTheme();
    return (
        <View aria-hidden>
            <Svg width={size * zoom} height={size * zoom} viewBox="0 0 24 24">
                <Path d={paths[name]} fill={color ?? colors.text} />
            </Svg>
        </View>
    );
});
