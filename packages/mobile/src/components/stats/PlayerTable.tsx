import type { Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useWords } from '../../state/settings';
import type { PlayerColumn, PlayerTableRow } from '../../stats/playerTables';
import type { StatKey } from '../../stats/statValues';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, TeamLabel } from '../common';

interface TableLayout {
    columns: readonly PlayerColumn[];
    /** Puts each name on its own line above the figures, under abbreviated headings. */
    isStacked?: boolean;
    showsHandicaps?: boolean;
}

interface PlayerTableProps extends TableLayout {
    team: Team;
    rows: readonly PlayerTableRow[];
}

/** Each fits the longest word of its heading in either language. */
const COLUMN_WIDTHS: Readonly<Record<StatKey, number>> = {
    goals: 36,
    fieldGoals: 42,
    penaltyGoals: 36,
    penalties: 76,
    foulsCommitted: 38,
    throwInsWon: 42,
    corners: 48,
    longestStreak: 50,
};
const MIN_NAME_WIDTH = 160;
/** The columns that need more than one share of a stacked row, for values such as "10½" and "2/3 · 67%". */
const STACKED_FLEX: Readonly<Partial<Record<StatKey, number>>> = { goals: 1.4, penalties: 3.2 };

/** The width below which the table has to be stacked. */
export const getMinTableWidth = (columns: readonly PlayerColumn[]): number =>
    columns.reduce((width, { key }) => width + COLUMN_WIDTHS[key], MIN_NAME_WIDTH);

function getCellStyle(key: StatKey, isStacked?: boolean): TextStyle {
    return { flex: isStacked ? (STACKED_FLEX[key] ?? 1) : COLUMN_WIDTHS[key], textAlign: 'center' };
}

function Row({ row, columns, isStacked, showsHandicaps }: TableLayout & { row: PlayerTableRow }): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const isTotal = row.kind === 'total';
    // When stacked, a bare position number would sit above the goals column and read as a figure.
    const note = isStacked && row.position !== '' ? t('polo.position', { position: row.position }) : row.note;
    const name = (
        <AppText variant="smallStrong" style={isStacked ? styles.inset : styles.name}>
            {row.name && `${row.name} `}
            <AppText variant="small" tone="muted">
                {note}
            </AppText>
        </AppText>
    );
    return (
        <View
            accessible
            role="group"
            aria-label={row.spoken}
            testID={`${row.kind}-stats-row`}
            style={[styles.row, isTotal && { backgroundColor: colors.background }]}
        >
            {isStacked && name}
            <View style={styles.cells}>
                {!isStacked && (
                    <View style={[styles.cells, styles.nameColumn]}>
                        <AppText variant="small" tone="muted" style={styles.position}>
                            {row.position}
                        </AppText>
                        {name}
                    </View>
                )}
                {showsHandicaps && (
                    <AppText variant={isTotal ? 'smallStrong' : 'small'} style={styles.handicap}>
                        {row.handicap}
                    </AppText>
                )}
                {columns.map(({ key }, columnIndex) => (
                    <AppText
                        key={key}
                        testID={`${row.kind}-stat-${key}`}
                        variant={isTotal || key === 'goals' ? 'smallStrong' : 'small'}
                        style={getCellStyle(key, isStacked)}
                    >
                        {row.values[columnIndex]}
                    </AppText>
                ))}
            </View>
            {row.penaltyDetail !== '' && (
                <AppText variant="caption" tone="muted" style={isStacked ? styles.inset : styles.penaltyDetail}>
                    {row.penaltyDetail}
                </AppText>
            )}
        </View>
    );
}

/** One team's players and their figures, on screen and in the record's picture. */
export function PlayerTable({ team, rows, ...layout }: PlayerTableProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { columns, isStacked, showsHandicaps } = layout;
    return (
        <View>
            {isStacked && <TeamLabel team={team} />}
            <View style={[styles.cells, styles.headings]}>
                {!isStacked && <TeamLabel team={team} style={styles.nameColumn} />}
                {showsHandicaps && (
                    <AppText aria-hidden variant="captionStrong" tone="muted" style={styles.handicap}>
                        {t('record.handicap')}
                    </AppText>
                )}
                {columns.map(({ key, heading, abbreviation }) => (
                    <AppText key={key} aria-hidden variant="captionStrong" tone="muted" style={getCellStyle(key, isStacked)}>
                        {isStacked ? abbreviation : heading}
                    </AppText>
                ))}
            </View>
            {rows.map((row) => (
                <View key={row.key}>
                    {row.kind !== 'total' && <View style={[styles.separator, { backgroundColor: colors.hairline }]} />}
                    <Row row={row} {...layout} />
                </View>
            ))}
        </View>
    );
}

const POSITION_WIDTH = 20;

const styles = StyleSheet.create({
    headings: { paddingVertical: 6 },
    row: { gap: 3, paddingVertical: 6, borderRadius: radius.sm },
    cells: { flexDirection: 'row', alignItems: 'center' },
    nameColumn: { flex: MIN_NAME_WIDTH },
    position: { minWidth: POSITION_WIDTH, paddingLeft: 3 },
    name: { flex: 1, minWidth: 0 },
    handicap: { width: 26, textAlign: 'center' },
    inset: { paddingHorizontal: space.sm },
    penaltyDetail: { paddingLeft: POSITION_WIDTH },
    separator: { height: 1 },
});
