import type { Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineupContent, LineupRow } from '../../record/lineupContent';
import { useWords } from '../../state/settings';
import { lightTheme, radius } from '../../styles/theme';
import { AppText, TeamLabel } from '../common';

interface PictureLineupProps {
    team: Team;
    lineup: LineupContent;
}

function Row({ row, isTotal }: { row: LineupRow; isTotal?: boolean }): ReactNode {
    const variant = isTotal ? 'bodyStrong' : 'body';
    return (
        <View style={[styles.row, isTotal && styles.total]}>
            <AppText fittedSize={15} tone="muted" style={styles.position}>
                {row.position}
            </AppText>
            <AppText variant={variant} fittedSize={15} style={styles.fill}>
                {row.name && `${row.name} `}
                <AppText variant="small" tone="muted">
                    {row.note}
                </AppText>
            </AppText>
            <AppText variant={variant} fittedSize={15} style={styles.count}>
                {row.handicap}
            </AppText>
            <AppText variant="bodyStrong" fittedSize={15} style={styles.count}>
                {row.goals}
            </AppText>
        </View>
    );
}

export function PictureLineup({ team, lineup }: PictureLineupProps): ReactNode {
    const { t } = useWords();
    return (
        <View style={styles.fill}>
            <View style={styles.row}>
                <TeamLabel team={team} style={styles.fill} />
                {[t('record.handicap'), t('record.goals')].map((heading) => (
                    <AppText key={heading} variant="captionStrong" tone="muted" style={styles.count}>
                        {heading}
                    </AppText>
                ))}
            </View>
            {lineup.rows.map((row, index) => (
                <View key={index}>
                    <View style={styles.rule} />
                    <Row row={row} />
                </View>
            ))}
            <Row row={lineup.total} isTotal />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
    total: { marginTop: 'auto', borderRadius: radius.sm, backgroundColor: lightTheme.colors.background },
    rule: { height: 1, backgroundColor: lightTheme.colors.hairline },
    position: { width: 22, paddingLeft: 3 },
    count: { width: 40, textAlign: 'center' },
});
