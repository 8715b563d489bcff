import { formatGoals, type Team } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board, radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

interface ScoreTileProps {
    team: Team;
    goals: number;
    figureSize: number;
    /** Gives the name two smaller lines. Set on both tiles, so that their bands stay level. */
    hasLongNames?: boolean;
    testID?: string;
}

/** A team's score on the board: chalk on navy whatever the shirt, under its name in its colour. */
export const ScoreTile = memo(function ScoreTile({ team, goals, figureSize, hasLongNames, testID }: ScoreTileProps): ReactNode {
    const { zoom } = useAppTheme();
    const edge = edgeOn(team.colorHex, board.navy);
    return (
        <View
            accessible
            role="group"
            aria-label={`${team.name} ${formatGoals(goals)}`}
            style={[styles.tile, { borderColor: edge === team.colorHex ? board.line : edge }]}
        >
            <View
                style={[
                    styles.band,
                    { minHeight: (hasLongNames ? 42 : 34) * zoom, backgroundColor: team.colorHex, borderColor: edge },
                ]}
            >
                <AppText
                    variant={hasLongNames ? 'smallStrong' : 'bodyStrong'}
                    color={inkOn(team.colorHex)}
                    numberOfLines={2}
                    centered
                >
                    {team.name}
                </AppText>
            </View>
            <View style={styles.face}>
                <AppText
                    variant="figure"
                    color={board.chalk}
                    fittedSize={figureSize}
                    testID={testID}
                    centered
                    style={{ marginTop: -figureSize * 0.04 }}
                >
                    {formatGoals(goals)}
                </AppText>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    tile: { flex: 1, borderWidth: 1, borderRadius: radius.lg, backgroundColor: board.panel, overflow: 'hidden' },
    band: { justifyContent: 'center', paddingHorizontal: space.sm, borderBottomWidth: 1 },
    face: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xs },
});
