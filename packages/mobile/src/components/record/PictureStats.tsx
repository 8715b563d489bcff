import { SIDES, type BySide, type Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatsContent } from '../../record/statsContent';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { ComparisonRows } from '../stats/ComparisonRows';
import { PlayerTable } from '../stats/PlayerTable';
import { PicturePlayLine } from './PictureChukker';
import { PictureSection } from './PictureSection';

interface PictureStatsProps {
    teams: BySide<Team>;
    stats: StatsContent;
}

/** The PRO sections of the picture. The players' tables include handicaps, so they replace the plain line-ups. */
export function PictureStats({ teams, stats: { comparison, players, lineupChanges } }: PictureStatsProps): ReactNode {
    const { t } = useWords();
    return (
        <>
            <PictureSection title={t('record.teamStats')}>
                <View style={styles.columns}>
                    {[comparison.scoring, comparison.play].map((rows, columnIndex) => (
                        <View key={columnIndex} style={styles.column}>
                            <ComparisonRows teams={teams} rows={rows} />
                        </View>
                    ))}
                </View>
            </PictureSection>
            <PictureSection title={t('record.lineupsAndStats')}>
                <View style={styles.tables}>
                    {SIDES.map((side) => (
                        <PlayerTable
                            key={side}
                            team={teams[side]}
                            columns={players.columns}
                            rows={players.rows[side]}
                            showsHandicaps
                        />
                    ))}
                </View>
            </PictureSection>
            {lineupChanges.length > 0 && (
                <PictureSection title={t('record.lineupChanges')}>
                    {lineupChanges.map((line) => (
                        <PicturePlayLine key={line.id} line={line} />
                    ))}
                </PictureSection>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', gap: space.xl },
    column: { flex: 1 },
    tables: { gap: space.sm },
});
