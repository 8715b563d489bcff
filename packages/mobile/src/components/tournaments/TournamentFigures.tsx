import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import type { TournamentContent } from '../../stats/tournamentContent';
import { HeroFigures } from '../season/HeroFigures';

export function TournamentFigures({ content }: { content: TournamentContent }): ReactNode {
    const { t } = useWords();
    const figures = [
        { label: t('common.screens.teams'), value: content.standings.rows.length },
        { label: t('common.screens.matches'), value: content.matches.length, testID: 'tournament-played' },
        { label: t('stats.labels.goals'), value: content.goalCount },
    ];
    return <HeroFigures figures={figures} />;
}
