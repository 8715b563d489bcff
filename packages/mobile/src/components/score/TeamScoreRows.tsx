import { formatGoals, SIDES, type BySide, type Score, type Side, type Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { AppText, TeamLabel } from '../common';

interface TeamScoreRowsProps {
    teams: BySide<Pick<Team, 'name' | 'colorHex'>>;
    /** Null for a match that has not begun. */
    score: Score | null;
    winner: Side | null;
}

/** One row per team with its goals. The loser's row is muted. */
export function TeamScoreRows({ teams, score, winner }: TeamScoreRowsProps): ReactNode {
    return SIDES.map((side) => {
        const hasLost = winner !== null && winner !== side;
        const tone = hasLost ? 'muted' : 'text';
        return (
            <View key={side} style={styles.row}>
                <TeamLabel team={teams[side]} variant={hasLost ? 'body' : 'bodyStrong'} tone={tone} numberOfLines={2} />
                <AppText variant="figure" tone={score ? tone : 'muted'}>
                    {score ? formatGoals(score[side]) : '–'}
                </AppText>
            </View>
        );
    });
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
});
