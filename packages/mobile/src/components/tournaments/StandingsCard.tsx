import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getSeasonHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import type { TournamentContent } from '../../stats/tournamentContent';
import { AppText, Card } from '../common';
import { FullWidth } from '../common/FullWidth';
import { FigureTable } from '../season/FigureTable';
import { PagedRows } from '../season/PagedRows';
import { ColumnLegend } from '../stats/ColumnLegend';

const openTeam = (key: string): void => router.navigate(getSeasonHref('team', key));

export function StandingsCard({ content: { standings, standingsNote } }: { content: TournamentContent }): ReactNode {
    const { t } = useWords();
    return (
        <Card title={t('season.tournament.table')}>
            <PagedRows rows={standings.rows} initialCount={16} buttonLabel={t('season.showMore.teams')}>
                {(rows) => (
                    <FullWidth>
                        {(width) => (
                            <>
                                <FigureTable
                                    {...standings}
                                    rows={rows}
                                    width={width}
                                    rowTestID="standing-row"
                                    onOpenRow={openTeam}
                                />
                                <ColumnLegend columns={standings.columns} />
                            </>
                        )}
                    </FullWidth>
                )}
            </PagedRows>
            <AppText variant="small" tone="muted">
                {standingsNote}
            </AppText>
        </Card>
    );
}
