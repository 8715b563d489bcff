import type { ReactNode } from 'react';
import { chukkerName } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { buildTeamComparison } from '../../stats/teamComparison';
import { Card, Columns } from '../common';
import { MomentumCard } from '../momentum/MomentumCard';
import { ProgressionCard } from '../score/ProgressionCard';
import { ComparisonRows } from './ComparisonRows';
import type { StatsViewProps } from './statsViewProps';

interface TeamsViewProps extends StatsViewProps {
    onSelectChukker: (chukkerNumber: number | undefined) => void;
}

export function TeamsView({ match, stats, chukkerNumber, onSelectChukker }: TeamsViewProps): ReactNode {
    const words = useWords();
    const { scoring, play } = buildTeamComparison(match, stats, words, chukkerNumber);
    const title = chukkerNumber === undefined ? words.t('stats.period.wholeMatch') : chukkerName(match, chukkerNumber, words);
    return (
        <>
            <Columns
                first={<MomentumCard match={match} chukkerNumber={chukkerNumber} onSelectChukker={onSelectChukker} />}
                second={
                    <Card title={title}>
                        <ComparisonRows teams={match.teams} rows={[...scoring, ...play]} />
                    </Card>
                }
            />
            <ProgressionCard match={match} />
        </>
    );
}
