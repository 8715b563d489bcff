import type { Position } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useAppTheme } from '../../styles/theme';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { AppText } from '../common';

interface ShirtNumberProps {
    position: Position;
    color: string;
}

export function ShirtNumber({ position, color }: ShirtNumberProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.disc, { backgroundColor: color, borderColor: edgeOn(color, colors.surface) }]}>
            <AppText variant="figure" fittedSize={19} color={inkOn(color)}>
                {position}
            </AppText>
        </View>
    );
}

const DIAMETER = 32;

const styles = StyleSheet.create({
    disc: {
        width: DIAMETER,
        height: DIAMETER,
        marginBottom: space.sm,
        borderRadius: DIAMETER / 2,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
