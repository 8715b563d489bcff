import { SIDES, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResultContent } from '../../record/resultContent';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board, radius, space } from '../../styles/theme';
import { AppText, Icon } from '../common';

interface ResultBoardProps {
    teams: Match['teams'];
    result: ResultContent;
    figureSize: number;
    /** Each figure gets this and its side. */
    testID?: string;
}

/** The final score, on navy. The figures never stand on a shirt's colour, and the winner's is amber. */
export function ResultBoard({ teams, result, figureSize, testID }: ResultBoardProps): ReactNode {
    return (
        <View style={styles.board}>
            <View style={styles.tiles}>
                {SIDES.map((side) => {
                    const { name, colorHex } = teams[side];
                    const hasWon = result.winner === side;
                    return (
                        <View
                            key={side}
                            accessible
                            role="group"
                            aria-label={`${name} ${result.goals[side]}`}
                            style={[styles.edge, hasWon && styles.winner]}
                        >
                            <View style={styles.tile}>
                                <View style={[styles.shirtEdge, { backgroundColor: edgeOn(colorHex, board.panel) }]}>
                                    <View style={[styles.shirt, { backgroundColor: colorHex }]}>
                                        <AppText
                                            variant={name.length > 24 ? 'smallStrong' : 'heading'}
                                            color={inkOn(colorHex)}
                                            centered
                                        >
                                            {name}
                                        </AppText>
                                    </View>
                                </View>
                                <AppText
                                    variant="figure"
                                    fittedSize={figureSize}
                                    color={hasWon ? board.amber : board.chalk}
                                    testID={testID && `${testID}-${side.toLowerCase()}`}
                                    centered
                                >
                                    {result.goals[side]}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
            </View>
            <View style={styles.verdict}>
                <Icon name={result.icon} size={20} color={board.amber} />
                <AppText variant="bodyStrong" color={board.amber} style={styles.verdictWords}>
                    {result.verdict}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    board: { gap: space.md },
    tiles: { flexDirection: 'row', gap: space.sm },
    edge: { flex: 1, padding: 2, borderRadius: radius.lg, backgroundColor: board.line },
    winner: { backgroundColor: board.amber },
    tile: { flexGrow: 1, padding: 5, borderRadius: radius.lg - 2, backgroundColor: board.panel },
    shirtEdge: { flexGrow: 1, padding: 1, borderRadius: 10 },
    shirt: { flexGrow: 1, justifyContent: 'center', padding: 6, borderRadius: 9 },
    verdict: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    verdictWords: { flexShrink: 1 },
});
