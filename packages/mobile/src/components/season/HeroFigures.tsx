import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { board, radius, space } from '../../styles/theme';
import { AppText } from '../common';

export interface HeroFigure {
    readonly label: string;
    readonly value: string | number;
    readonly testID?: string;
}

export function HeroFigures({ figures }: { figures: readonly HeroFigure[] }): ReactNode {
    return (
        <View style={styles.panel}>
            {figures.map(({ label, value, testID }) => (
                <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
                    <AppText variant="figure" fittedSize={30} color={board.chalk} testID={testID} centered>
                        {value}
                    </AppText>
                    <AppText variant="caption" color={board.dimChalk} centered>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        paddingTop: space.xs,
        paddingBottom: space.sm,
        borderRadius: radius.lg,
        backgroundColor: board.panel,
    },
    figure: { flex: 1 },
});
