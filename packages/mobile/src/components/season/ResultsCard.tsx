import { formatGoals, getOutcome, SIDES, type MatchDigest } from '@campana/rules';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { Card, Icon, Tap } from '../common';
import { OutcomeChip } from './OutcomeChip';
import { PagedRows } from './PagedRows';
import { formatResultCaption, ResultScore } from './ResultScore';

interface ResultsCardProps {
    matches: readonly MatchDigest[];
    /** Adds this team's outcome and the tournament to each row. */
    teamKey?: string;
}

const ResultRow = memo(function ResultRow({ match, teamKey }: { match: MatchDigest; teamKey?: string }): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    const teamSide = SIDES.find((side) => match.teams[side].key === teamKey);
    const outcome = teamSide && getOutcome({ match, side: teamSide });
    const caption = [formatResultCaption(match, words), teamSide && match.tournament].filter(Boolean).join(' · ');
    const scores = SIDES.map((side) => `${match.teams[side].name} ${formatGoals(match.score[side])}`);
    return (
        <Tap
            label={[outcome && words.t(`season.outcomes.${outcome}`), ...scores, caption].filter(Boolean).join(', ')}
            testID="result-row"
            onPress={() => router.navigate(matchHref(match.id, 'summary'))}
            style={[styles.row, { borderColor: colors.hairline }]}
        >
            {outcome && <OutcomeChip outcome={outcome} />}
            <ResultScore match={match} caption={caption} />
            <Icon name="chevron-right" size={20} color={colors.muted} />
        </Tap>
    );
});

export function ResultsCard({ matches, teamKey }: ResultsCardProps): ReactNode {
    const { t } = useWords();
    return (
        <Card title={t('season.results')}>
            <PagedRows rows={matches} initialCount={10} buttonLabel={t('season.showMore.results')}>
                {(visibleMatches) => (
                    <View>
                        {visibleMatches.map((match) => (
                            <ResultRow key={match.id} match={match} teamKey={teamKey} />
                        ))}
                    </View>
                )}
            </PagedRows>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
});
