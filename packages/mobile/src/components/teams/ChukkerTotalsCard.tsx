import type { TeamIdentity, TeamSeason } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { buildChukkerBars, buildSides } from '../../stats/teamSeasonContent';
import { useAppTheme } from '../../styles/theme';
import { AppText, Card } from '../common';
import { FullWidth } from '../common/FullWidth';
import { MomentumChart } from '../momentum/MomentumChart';
import { momentumGeometry } from '../momentum/momentumGeometry';

const CHART_HEIGHT = 180;

export function ChukkerTotalsCard({ team, season }: { team: TeamIdentity; season: TeamSeason }): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
    const teams = buildSides(team, colors.outline, words);
    const bars = buildChukkerBars(season.chukkers, words);
    const selectedBar = bars.find(({ chukkerNumber }) => chukkerNumber === selectedNumber);
    return (
        <Card title={words.t('season.team.chukkers')}>
            <FullWidth>
                {(width) => (
                    <MomentumChart
                        teams={teams}
                        geometry={momentumGeometry({ teams, bars }, width, CHART_HEIGHT, colors)}
                        chosen={selectedNumber}
                        onChoose={(number) => setSelectedNumber(number === selectedNumber ? null : number)}
                    />
                )}
            </FullWidth>
            <AppText aria-live="polite" variant="small" tone={selectedBar ? 'text' : 'muted'}>
                {selectedBar?.spoken ?? words.t('season.team.chukkerHint')}
            </AppText>
        </Card>
    );
}
