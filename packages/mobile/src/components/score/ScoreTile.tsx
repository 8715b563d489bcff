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
    /** Lines reserved for the name. Both tiles get the same value, so that their bands have equal height. */
    nameLineCount: number;
    testID?: string;
}

/** A team's score on the board: chalk on navy whatever the shirt, under its name in its colour. */
export const ScoreTile = memo(function ScoreTile({ team, goals, figureSize, nameLineCount, testID }: ScoreTileProps): ReactNode {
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
                    { minHeight: Math.max(34, 18 * nameLineCount + 6) * zoom, backgroundColor: team.colorHex, borderColor: edge },
                ]}
            >
                <AppText
                    variant={nameLineCount > 1 ? 'smallStrong' : 'bodyStrong'}
                    color={inkOn(team.colorHex)}
                    numberOfLines={nameLineCount + 1}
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
