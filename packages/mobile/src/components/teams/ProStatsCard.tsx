import type { TeamIdentity, TeamSeason } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { buildProComparison, buildSides } from '../../stats/teamSeasonContent';
import { useAppTheme } from '../../styles/theme';
import { AppText, Card } from '../common';
import { ComparisonRows } from '../stats/ComparisonRows';

export function ProStatsCard({ team, season }: { team: TeamIdentity; season: TeamSeason }): ReactNode {
    const words = useWords();
    const { t } = words;
    const { colors } = useAppTheme();
    const sides = buildSides(team, colors.outline, words);
    const hasProMatches = season.proMatchCount > 0;
    return (
        <Card title={t('season.team.proStats')}>
            <AppText variant="small" tone="muted">
                {hasProMatches
                    ? t('season.team.proCoverage', { count: season.proMatchCount, total: season.played })
                    : t('season.team.noProMatches')}
            </AppText>
            {hasProMatches && <ComparisonRows teams={sides} rows={buildProComparison(season, sides, words)} />}
        </Card>
    );
}
