import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import type { FigureTableContent } from '../../stats/figureTable';
import { AppText, Card } from '../common';
import { FullWidth } from '../common/FullWidth';
import { FigureTable } from '../season/FigureTable';
import { PagedRows } from '../season/PagedRows';

export function ScorersCard({ scorers }: { scorers: FigureTableContent }): ReactNode {
    const { t } = useWords();
    return (
        <Card title={t('season.tournament.topScorers')}>
            {scorers.rows.length === 0 ? (
                <AppText variant="small" tone="muted">
                    {t('season.tournament.noScorers')}
                </AppText>
            ) : (
                <PagedRows rows={scorers.rows} initialCount={5} buttonLabel={t('season.showMore.players')}>
                    {(rows) => (
                        <FullWidth>
                            {(width) => <FigureTable {...scorers} rows={rows} width={width} rowTestID="scorer-row" />}
                        </FullWidth>
                    )}
                </PagedRows>
            )}
        </Card>
    );
}
