import type { ReactNode } from 'react';
import { View } from 'react-native';
import { edgeOn } from '../../styles/teamColors';
import { useAppTheme } from '../../styles/theme';

interface SwatchProps {
    color: string;
    size?: number;
    /** The colour behind the swatch. Defaults to the theme's surface. */
    background?: string;
}

/** A team's colour. Its edge is a second fill, since a captured picture can lose what is inside a border. */
export function Swatch({ color, size = 14, background }: SwatchProps): ReactNode {
    const { colors } = useAppTheme();
    const corner = size * 0.3;
    return (
        <View
            style={{
                width: size,
                height: size,
                padding: 1,
                borderRadius: corner,
                backgroundColor: edgeOn(color, background ?? colors.surface),
            }}
        >
            <View style={{ flex: 1, borderRadius: corner - 1, backgroundColor: color }} />
        </View>
    );
}
