import { scoreOf, SIDES, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { TeamLabel } from '../common';
import { ProgressionBand } from './ProgressionBand';
import { progressionColumns, type ProgressionColumn } from './progressionColumns';
import { computeProgressionLayout } from './progressionLayout';

interface ProgressionTableProps {
    match: Match;
    width: number;
    /** One band, of the latest chukkers, and no legend: for Live, where the names stand close by. */
    compact?: boolean;
    /** Each running score gets this and its chukker's number. */
    testID?: string;
}

interface ProgressionBandsProps extends ProgressionTableProps {
    columns: readonly ProgressionColumn[];
}

/** Each chukker's goals, and the running score in the colour of the team that led. */
export function ProgressionTable(props: ProgressionTableProps): ReactNode {
    return <ProgressionBands {...props} columns={progressionColumns(props.match, useWords())} />;
}

/** The table for `columns` that are already computed, as the record's are. */
export function ProgressionBands({ match, columns, width, compact, testID }: ProgressionBandsProps): ReactNode {
    const layout = computeProgressionLayout(columns, width, compact ? 'truncate' : 'wrap');
    const size = layout.columnsPerBand;
    const reached = columns.filter((column) => column.running !== '').length;
    const starts = compact ? [Math.max(0, reached - size)] : columns.flatMap((_, index) => (index % size === 0 ? [index] : []));
    return (
        <View style={styles.table}>
            {!layout.hasNamesInRows && !compact && (
                <View style={styles.legend}>
                    {SIDES.map((side) => (
                        <TeamLabel key={side} team={match.teams[side]} variant="smallStrong" />
                    ))}
                </View>
            )}
            {starts.map((start) => (
                <ProgressionBand
                    key={start}
                    teams={match.teams}
                    columns={columns.slice(start, start + size)}
                    layout={layout}
                    total={start === starts.at(-1) ? scoreOf(match) : null}
                    testID={testID}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: space.sm },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
