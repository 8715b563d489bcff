import { formatGoals, type Side, type Team } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { useBounceGuard } from '../../state/useBounceGuard';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board, radius, space } from '../../styles/theme';
import { figureWidthEm } from '../../styles/typography';
import { AppText, Tap } from '../common';
import type { BoardMetrics } from './boardMetrics';

interface GoalButtonProps {
    side: Side;
    team: Team;
    metrics: BoardMetrics;
    /** Given on a short screen, where the button shows the score. */
    goals: number | null;
    /** Between chukkers: the one just ended, which a late goal goes into. */
    endedChukker: number | null;
    onGoal: (side: Side) => void;
}

export const GoalButton = memo(function GoalButton({
    side,
    team,
    metrics,
    goals,
    endedChukker,
    onGoal,
}: GoalButtonProps): ReactNode {
    const { t } = useWords();
    const { isGuarded, startGuard } = useBounceGuard();
    const { goalHeight: height, goalWidth: width } = metrics;
    const late = endedChukker === null ? null : t('live.inChukker', { number: endedChukker });
    const ink = late ? board.chalk : inkOn(team.colorHex);
    const score = goals === null ? null : formatGoals(goals);
    const wordSize = score === null ? Math.min(height * 0.3, width * 0.25) : Math.min(28, height * 0.18);
    return (
        <Tap
            label={[t('live.goalFor', { side, team: team.name }), late].filter(Boolean).join(', ')}
            testID={`goal-${side.toLowerCase()}`}
            disabled={isGuarded}
            onPress={() => {
                onGoal(side);
                startGuard();
            }}
            style={[
                styles.button,
                { height, borderColor: edgeOn(team.colorHex, board.navy) },
                !late && { backgroundColor: team.colorHex },
            ]}
        >
            {score !== null && (
                <View style={styles.scorePlate}>
                    <AppText
                        variant="figure"
                        fittedSize={Math.min((height - wordSize * 1.2 - 30) / 1.1, (width * 0.8) / figureWidthEm(score))}
                        testID={`score-${side.toLowerCase()}`}
                        style={styles.score}
                    >
                        {score}
                    </AppText>
                </View>
            )}
            <AppText variant="figure" color={ink} fittedSize={wordSize} centered>
                {t('live.goal')}
                {late && score !== null && ` · C${endedChukker}`}
            </AppText>
            <AppText
                variant={height > 150 && width > 150 ? 'heading' : 'smallStrong'}
                color={ink}
                numberOfLines={score === null && !late ? 2 : 1}
                centered
            >
                {team.name}
            </AppText>
            {late && score === null && (
                <AppText variant="small" tone="muted" centered>
                    {late}
                </AppText>
            )}
        </Tap>
    );
});

const styles = StyleSheet.create({
    button: { flex: 1, justifyContent: 'center', padding: space.xs, borderWidth: 2, borderRadius: radius.lg },
    scorePlate: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md - 1,
        backgroundColor: board.panel,
    },
    score: { position: 'absolute', paddingBottom: '3%' },
});
