import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '../../styles/teamColors';
import { Icon, Swatch, type IconName } from '../common';

interface ColorTileProps {
    color: string;
    size: number;
    icon?: IconName;
}

export function ColorTile({ color, size, icon }: ColorTileProps): ReactNode {
    return (
        <View>
            <Swatch color={color} size={size} />
            {icon && (
                <View style={[StyleSheet.absoluteFill, styles.mark]}>
                    <Icon name={icon} color={inkOn(color)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: 'center', justifyContent: 'center' },
});
