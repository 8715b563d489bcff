import { computeMatchStats, hasPlayBegun } from '@campana/rules';
import { useState } from 'react';
import { Placeholder, Screen, Segmented } from '../components/common';
import { withMatch } from '../components/shell/withMatch';
import { PeriodPicker } from '../components/stats/PeriodPicker';
import { PlayersView } from '../components/stats/PlayersView';
import { TeamsView } from '../components/stats/TeamsView';
import { homeHref } from '../state/navigation';
import { useWords } from '../state/settings';

const VIEWS = ['teams', 'players'] as const;

export const StatsScreen = withMatch(function Stats({ match }) {
    const { t } = useWords();
    const [view, setView] = useState<(typeof VIEWS)[number]>('teams');
    const [chukkerNumber, setChukkerNumber] = useState<number>();
    const title = t('common.screens.stats');

    if (!hasPlayBegun(match)) {
        return (
            <Screen title={title} parent={homeHref(match)} scrolls={false}>
                <Placeholder icon="chart-bar" title={t('stats.empty.title')} message={t('stats.empty.message')} />
            </Screen>
        );
    }

    const viewProps = { match, chukkerNumber, stats: computeMatchStats(match, chukkerNumber) };
    const segments = VIEWS.map((value) => ({ value, label: t(`stats.views.${value}`) }));
    return (
        <Screen title={title} parent={homeHref(match)} wide>
            <Segmented label={title} segments={segments} value={view} onChange={setView} />
            <PeriodPicker match={match} chukkerNumber={chukkerNumber} onChange={setChukkerNumber} />
            {view === 'teams' ? <TeamsView {...viewProps} onSelectChukker={setChukkerNumber} /> : <PlayersView {...viewProps} />}
        </Screen>
    );
});
