import { SIDES } from '@campana/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { buildPlayerTables } from '../../stats/playerTables';
import { Button, Card, Placeholder } from '../common';
import { FullWidth } from '../common/FullWidth';
import { ColumnLegend } from './ColumnLegend';
import { getMinTableWidth, PlayerTable } from './PlayerTable';
import type { StatsViewProps } from './statsViewProps';

export function PlayersView({ match, stats, chukkerNumber }: StatsViewProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { fontScale } = useWindowDimensions();
    const sidesWithPlayers = SIDES.filter((side) => stats[side].players.length > 0);
    if (sidesWithPlayers.length === 0) {
        return (
            <Placeholder icon="account-group" title={t('stats.noPlayers.title')} message={t('stats.noPlayers.message')}>
                <Button label={t('common.screens.lineups')} onPress={() => router.navigate(matchHref(match.id, 'lineups'))} />
            </Placeholder>
        );
    }

    const { columns, rows } = buildPlayerTables(match, stats, words, chukkerNumber);
    const minTableWidth = getMinTableWidth(columns) * fontScale;
    return sidesWithPlayers.map((side) => (
        <Card key={side}>
            <FullWidth>
                {(width) => (
                    <>
                        <PlayerTable
                            team={match.teams[side]}
                            columns={columns}
                            rows={rows[side]}
                            isStacked={width < minTableWidth}
                        />
                        {width < minTableWidth && <ColumnLegend columns={columns} />}
                    </>
                )}
            </FullWidth>
        </Card>
    ));
}
