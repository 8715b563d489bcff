import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends Omit<TapProps, 'children'> {
    icon: IconName;
    color?: string;
}

export function IconButton({ icon, color, style, ...rest }: IconButtonProps): ReactNode {
    return (
        <Tap style={[styles.button, rest.disabled && styles.disabled, style]} {...rest}>
            <Icon name={icon} color={color} />
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: {
        width: size.target,
        height: size.target,
        borderRadius: size.target / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: 0.35 },
});
