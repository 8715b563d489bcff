import type { TeamSeason } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { buildSquadTable } from '../../stats/teamSeasonContent';
import { AppText, Card } from '../common';
import { FullWidth } from '../common/FullWidth';
import { FigureTable } from '../season/FigureTable';
import { PagedRows } from '../season/PagedRows';
import { ColumnLegend } from '../stats/ColumnLegend';

export function SquadCard({ season }: { season: TeamSeason }): ReactNode {
    const words = useWords();
    const { t } = words;
    if (season.players.length === 0) {
        return (
            <Card title={t('stats.views.players')}>
                <AppText variant="small" tone="muted">
                    {t('stats.noPlayers.message')}
                </AppText>
            </Card>
        );
    }

    const table = buildSquadTable(season, words);
    return (
        <Card title={t('stats.views.players')}>
            {season.proMatchCount > 0 && (
                <AppText variant="small" tone="muted">
                    {t('season.team.playerCoverage', { count: season.proMatchCount })}
                </AppText>
            )}
            <PagedRows rows={table.rows} initialCount={12} buttonLabel={t('season.showMore.players')}>
                {(rows) => (
                    <FullWidth>
                        {(width) => (
                            <>
                                <FigureTable {...table} rows={rows} width={width} rowTestID="squad-row" />
                                <ColumnLegend columns={table.columns} />
                            </>
                        )}
                    </FullWidth>
                )}
            </PagedRows>
        </Card>
    );
}
