import { Columns, Screen } from '../components/common';
import { MomentumCard } from '../components/momentum/MomentumCard';
import { ProgressionCard } from '../components/score/ProgressionCard';
import { withMatch } from '../components/shell/withMatch';
import { homeHref } from '../state/navigation';
import { useWords } from '../state/settings';

export const StatsScreen = withMatch(function Stats({ match }) {
    const { t } = useWords();
    return (
        <Screen title={t('common.screens.stats')} parent={homeHref(match)} wide>
            <Columns first={<MomentumCard match={match} />} second={<ProgressionCard match={match} />} />
        </Screen>
    );
});
