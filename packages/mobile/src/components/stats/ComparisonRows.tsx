import { SIDES, type BySide, type Side, type Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ComparisonRow } from '../../stats/teamComparison';
import { edgeOn } from '../../styles/teamColors';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, TeamLabel } from '../common';

interface ComparisonRowsProps {
    teams: BySide<Pick<Team, 'name' | 'colorHex'>>;
    rows: readonly ComparisonRow[];
}

interface RowProps {
    teams: ComparisonRowsProps['teams'];
    row: ComparisonRow;
}

const BAR_HEIGHT = 7;

function ComparisonBar({ teams, row: { shares } }: RowProps): ReactNode {
    const { colors } = useAppTheme();
    const sides = SIDES.filter((side) => shares[side] > 0);
    return (
        <View style={[styles.bar, sides.length === 0 && { backgroundColor: colors.tint }]}>
            {sides.map((side) => (
                <View
                    key={side}
                    style={[styles.segment, { flex: shares[side], backgroundColor: edgeOn(teams[side].colorHex, colors.surface) }]}
                >
                    <View style={[styles.segmentFill, { backgroundColor: teams[side].colorHex }]} />
                </View>
            ))}
        </View>
    );
}

function Row({ teams, row }: RowProps): ReactNode {
    const renderValue = (side: Side): ReactNode => (
        <AppText
            testID={`team-stat-${row.key}-${side.toLowerCase()}`}
            variant={row.isDetail ? 'small' : 'bodyStrong'}
            style={[styles.value, side === 'B' && styles.rightValue]}
        >
            {row.values[side]}
        </AppText>
    );
    return (
        <View accessible role="group" aria-label={row.spoken} style={styles.row}>
            <View style={styles.figures}>
                {renderValue('A')}
                <AppText variant="small" tone={row.isDetail ? 'muted' : 'text'} centered style={styles.label}>
                    {row.label}
                </AppText>
                {renderValue('B')}
            </View>
            {!row.isDetail && <ComparisonBar teams={teams} row={row} />}
        </View>
    );
}

/** Team A's figures on the left and team B's on the right, under their names. */
export function ComparisonRows({ teams, rows }: ComparisonRowsProps): ReactNode {
    return (
        <View style={styles.rows}>
            <View style={styles.teams}>
                {SIDES.map((side) => (
                    <TeamLabel key={side} team={teams[side]} variant="smallStrong" style={styles.team} />
                ))}
            </View>
            {rows.map((row) => (
                <Row key={row.key} teams={teams} row={row} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: space.sm },
    teams: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
    team: { maxWidth: '58%' },
    row: { gap: space.xs },
    figures: { flexDirection: 'row', alignItems: 'center' },
    value: { minWidth: 64 },
    rightValue: { textAlign: 'right' },
    label: { flex: 1, paddingHorizontal: space.xs },
    bar: { flexDirection: 'row', gap: 3, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
    segment: { padding: 1, borderRadius: BAR_HEIGHT / 2 },
    segmentFill: { flex: 1, borderRadius: BAR_HEIGHT / 2 - 1 },
});
