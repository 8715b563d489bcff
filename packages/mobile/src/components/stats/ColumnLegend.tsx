import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayerColumn } from '../../stats/playerTables';
import { space } from '../../styles/theme';
import { AppText } from '../common';

/** Explains abbreviated headings. Screen readers skip it, because each row's label has the full names. */
export function ColumnLegend({ columns }: { columns: readonly Omit<PlayerColumn, 'heading' | 'key'>[] }): ReactNode {
    return (
        <View aria-hidden style={styles.legend}>
            {columns.map(({ abbreviation, label }) => (
                <AppText key={label} variant="caption" tone="muted">
                    <AppText variant="captionStrong">{abbreviation}</AppText> {label}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs, marginTop: space.md },
});
