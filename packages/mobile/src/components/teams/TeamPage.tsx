import { computeTeamSeason, splitIntoYears, type MatchDigest, type TeamIdentity } from '@campana/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { formatDateRange } from '../../stats/seasonText';
import { AppText, Columns, Screen } from '../common';
import { ResultsCard } from '../season/ResultsCard';
import { UnreadableNotice } from '../season/UnreadableNotice';
import { YearPicker } from '../season/YearPicker';
import { ChukkerTotalsCard } from './ChukkerTotalsCard';
import { ProStatsCard } from './ProStatsCard';
import { SquadCard } from './SquadCard';
import { TeamHero } from './TeamHero';

interface TeamPageProps {
    team: TeamIdentity;
    digests: readonly MatchDigest[];
    unreadableCount: number;
}

export function TeamPage({ team, digests, unreadableCount }: TeamPageProps): ReactNode {
    const words = useWords();
    const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
    const years = useMemo(() => splitIntoYears(digests), [digests]);
    const year = years.find(({ label }) => label === selectedLabel);
    const matches = year?.matches ?? digests;
    const season = useMemo(() => computeTeamSeason(matches, team.key), [matches, team.key]);
    return (
        <Screen wide title={words.t('common.screens.team')} parent="/teams">
            <TeamHero team={team} season={season} dateRange={formatDateRange(matches, words)} />
            <YearPicker periods={years} selectedLabel={year?.label ?? null} onChange={setSelectedLabel} />
            <UnreadableNotice count={unreadableCount} />
            <Columns
                first={
                    <>
                        <ChukkerTotalsCard team={team} season={season} />
                        <ProStatsCard team={team} season={season} />
                    </>
                }
                second={
                    <>
                        <SquadCard season={season} />
                        <ResultsCard matches={matches} teamKey={team.key} />
                    </>
                }
            />
            <AppText variant="caption" tone="muted" centered>
                {words.t('season.countingRule')}
            </AppText>
        </Screen>
    );
}
