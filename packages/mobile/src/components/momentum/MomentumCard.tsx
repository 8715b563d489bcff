import { formatScore, runningScores, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePlay } from '../../i18n/describePlay';
import { minuteLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, TeamLabel } from '../common';
import { FullWidth } from '../common/FullWidth';
import { momentumOf } from './momentumBars';
import { MomentumChart } from './MomentumChart';
import { momentumGeometry } from './momentumGeometry';

interface MomentumCardProps {
    match: Match;
    /** The selected bar, if any. */
    chukkerNumber: number | undefined;
    onSelectChukker: (chukkerNumber: number | undefined) => void;
}

const CHART_HEIGHT = 200;

function ChukkerGoals({ match, chukkerNumber }: Pick<MomentumCardProps, 'match' | 'chukkerNumber'>): ReactNode {
    const words = useWords();
    const goals = match.plays.filter((play) => play.type === 'goal' && play.chukkerNumber === chukkerNumber);
    if (goals.length === 0) {
        return (
            <AppText variant="small" tone="muted">
                {words.t(chukkerNumber === undefined ? 'polo.momentum.hint' : 'polo.momentum.noGoals')}
            </AppText>
        );
    }
    const scores = runningScores(match);
    return goals.map((goal) => {
        const score = scores.get(goal.id);
        return (
            <View key={goal.id} accessible testID="chukker-goal" style={styles.goal}>
                <AppText variant="smallStrong" tone="muted" style={styles.minute}>
                    {minuteLabel(goal)}
                </AppText>
                {goal.side && (
                    <TeamLabel
                        team={{ ...match.teams[goal.side], name: describePlay(match, goal, words).detail }}
                        variant="body"
                        style={styles.scorer}
                    />
                )}
                <AppText variant="bodyStrong">{score && formatScore(score)}</AppText>
            </View>
        );
    });
}

/** The chart on screen, where tapping a bar lists that chukker's goals. */
export function MomentumCard({ match, chukkerNumber, onSelectChukker }: MomentumCardProps): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    const momentum = momentumOf(match, words);
    return (
        <Card title={words.t('polo.momentum.title')}>
            <FullWidth>
                {(width) => (
                    <MomentumChart
                        teams={momentum.teams}
                        geometry={momentumGeometry(momentum, width, CHART_HEIGHT, colors)}
                        chosen={chukkerNumber ?? null}
                        onChoose={(number) => onSelectChukker(number === chukkerNumber ? undefined : number)}
                    />
                )}
            </FullWidth>
            <View aria-live="polite" style={[styles.goals, { borderColor: colors.hairline }]}>
                <ChukkerGoals match={match} chukkerNumber={chukkerNumber} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    goals: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1 },
    goal: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    minute: { minWidth: 40 },
    scorer: { flex: 1 },
});
