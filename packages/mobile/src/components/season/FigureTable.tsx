import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';
import type { FigureColumn, FigureRow, FigureTableContent } from '../../stats/figureTable';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Swatch, Tap } from '../common';

interface FigureTableProps extends FigureTableContent {
    width: number;
    rowTestID?: string;
    /** Makes each row a button. */
    onOpenRow?: (key: string) => void;
}

interface RowProps extends Pick<FigureTableProps, 'columns' | 'rowTestID' | 'onOpenRow'> {
    row: FigureRow;
    cellStyles: readonly TextStyle[];
    isStacked: boolean;
}

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 12;
const MAX_EXTRA_WIDTH = 18;
const MIN_NAME_WIDTH = 110;
/** The width that a rank and a swatch add before a name. */
const PREFIX_WIDTH = 34;

function formatSpokenRow(
    { rank, name, detail, values, spokenValues = values }: FigureRow,
    columns: readonly FigureColumn[]
): string {
    const figures = columns.map(({ label }, index) => spokenValues[index] && `${label}: ${spokenValues[index]}`);
    return [rank, name, detail, ...figures].filter(Boolean).join('. ');
}

function Row({ row, columns, cellStyles, isStacked, rowTestID, onOpenRow }: RowProps): ReactNode {
    const { colors } = useAppTheme();
    const label = formatSpokenRow(row, columns);
    const style = isStacked ? styles.stackedRow : styles.row;
    const isLeader = row.rank === 1;
    const content = (
        <>
            <View style={[styles.identity, !isStacked && styles.fill]}>
                {row.rank !== undefined && (
                    <View style={[styles.rank, isLeader && { backgroundColor: colors.goldTint }]}>
                        <AppText variant="smallStrong" tone={isLeader ? 'gold' : 'muted'} centered>
                            {row.rank}
                        </AppText>
                    </View>
                )}
                {row.colorHex !== undefined && <Swatch color={row.colorHex} />}
                <View style={styles.fill}>
                    <AppText
                        variant={row.isAdjustment ? 'small' : 'smallStrong'}
                        tone={row.isAdjustment ? 'muted' : 'text'}
                        numberOfLines={3}
                    >
                        {row.name}
                    </AppText>
                    {row.detail !== undefined && (
                        <AppText variant="caption" tone="muted" numberOfLines={2}>
                            {row.detail}
                        </AppText>
                    )}
                </View>
            </View>
            <View style={styles.cells}>
                {columns.map(({ label: columnLabel, isEmphasized }, index) => (
                    <AppText
                        key={columnLabel}
                        variant={isEmphasized ? 'bodyStrong' : 'small'}
                        tone={isEmphasized ? 'text' : 'muted'}
                        style={cellStyles[index]}
                    >
                        {row.values[index]}
                    </AppText>
                ))}
            </View>
        </>
    );
    return onOpenRow ? (
        <Tap label={label} testID={rowTestID} onPress={() => onOpenRow(row.key)} style={[style, styles.target]}>
            {content}
        </Tap>
    ) : (
        <View accessible role="group" aria-label={label} testID={rowTestID} style={style}>
            {content}
        </View>
    );
}

/** Names with their figures, on screen and in a picture. If `width` is too small, each name goes above its figures. */
export function FigureTable({ nameHeading, columns, rows, width, ...rowProps }: FigureTableProps): ReactNode {
    const { colors, maxTextScale } = useAppTheme();
    const textScale = Math.min(useWindowDimensions().fontScale, maxTextScale);
    const columnWidths = columns.map(({ abbreviation }, index) => {
        const maxLength = Math.max(abbreviation.length, ...rows.map(({ values }) => values[index]?.length ?? 0));
        return maxLength * CHARACTER_WIDTH * Math.max(1, textScale) + CELL_PADDING;
    });
    const nameWidth = MIN_NAME_WIDTH * textScale + (rows[0]?.rank === undefined ? 0 : PREFIX_WIDTH);
    const spareWidth = width - columnWidths.reduce((total, columnWidth) => total + columnWidth, nameWidth);
    const isStacked = spareWidth < 0;
    // The name keeps at least half of `spareWidth`.
    const extraWidth = Math.min(MAX_EXTRA_WIDTH, spareWidth / 2 / columns.length);
    const cellStyles = columnWidths.map((columnWidth): TextStyle => ({
        ...(isStacked ? { flex: columnWidth } : { width: columnWidth + extraWidth }),
        textAlign: 'center',
    }));
    return (
        <View>
            <View aria-hidden style={[styles.cells, styles.headings]}>
                {!isStacked && (
                    <AppText variant="captionStrong" tone="muted" style={styles.fill}>
                        {nameHeading}
                    </AppText>
                )}
                {columns.map(({ label, abbreviation, isEmphasized }, index) => (
                    <AppText key={label} variant="captionStrong" tone={isEmphasized ? 'text' : 'muted'} style={cellStyles[index]}>
                        {abbreviation}
                    </AppText>
                ))}
            </View>
            {rows.map((row) => (
                <View key={row.key}>
                    <View style={[styles.separator, { backgroundColor: colors.hairline }]} />
                    <Row row={row} columns={columns} cellStyles={cellStyles} isStacked={isStacked} {...rowProps} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    headings: { paddingBottom: 6 },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
    stackedRow: { gap: 2, paddingVertical: space.sm },
    target: { minHeight: size.target },
    identity: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    rank: { minWidth: 22, padding: 2, borderRadius: radius.sm },
    cells: { flexDirection: 'row', alignItems: 'center' },
    separator: { height: 1 },
});
