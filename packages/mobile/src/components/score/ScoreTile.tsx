import { formatGoals, type Team } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board, radius, space } from '../../styles/theme';
import { AppText } from '../common';

interface ScoreTileProps {
    team: Team;
    goals: number;
    figureSize: number;
    testID?: string;
}

/** A team's score on the board: chalk on navy whatever the shirt, under its name in its colour. */
export const ScoreTile = memo(function ScoreTile({ team, goals, figureSize, testID }: ScoreTileProps): ReactNode {
    const edge = edgeOn(team.colorHex, board.navy);
    return (
        <View
            accessible
            role="group"
            aria-label={`${team.name} ${formatGoals(goals)}`}
            style={[styles.tile, { borderColor: edge === team.colorHex ? board.line : edge }]}
        >
            <View style={[styles.band, { backgroundColor: team.colorHex, borderColor: edge }]}>
                <AppText
                    variant={team.name.length > 18 ? 'smallStrong' : 'bodyStrong'}
                    color={inkOn(team.colorHex)}
                    numberOfLines={2}
                    centered
                >
                    {team.name}
                </AppText>
            </View>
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
    );
});

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        paddingBottom: space.xs,
        borderWidth: 1,
        borderRadius: radius.lg,
        backgroundColor: board.panel,
        overflow: 'hidden',
    },
    band: { flexGrow: 1, justifyContent: 'center', minHeight: 34, paddingHorizontal: space.sm, borderBottomWidth: 1 },
});
