import { formatGoals, SIDES, type MatchDigest } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import type { Words } from '../../i18n/words';
import { space } from '../../styles/theme';
import { AppText, TeamLabel } from '../common';

/** "3 Jan 2027 · Golden goal". */
export function formatResultCaption({ date, hasGoldenGoal }: MatchDigest, { t, language }: Words): string {
    const day = formatDay(date, language, 'medium');
    return hasGoldenGoal ? `${day} · ${t('polo.endReason.goldenGoal')}` : day;
}

/** Both teams and their goals, on screen and in a picture. */
export function ResultScore({ match, caption }: { match: MatchDigest; caption: string }): ReactNode {
    return (
        <View style={styles.result}>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
                {caption}
            </AppText>
            {SIDES.map((side) => {
                const hasLost = match.winner !== null && match.winner !== side;
                const tone = hasLost ? 'muted' : 'text';
                return (
                    <View key={side} style={styles.team}>
                        <TeamLabel
                            team={match.teams[side]}
                            variant={hasLost ? 'body' : 'bodyStrong'}
                            tone={tone}
                            numberOfLines={2}
                        />
                        <AppText variant="figure" tone={tone}>
                            {formatGoals(match.score[side])}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    result: { flex: 1 },
    team: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
});
