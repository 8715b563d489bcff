import type { MatchDigest } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import type { Words } from '../../i18n/words';
import { AppText } from '../common';
import { TeamScoreRows } from '../score/TeamScoreRows';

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
            <TeamScoreRows teams={match.teams} score={match.score} winner={match.winner} />
        </View>
    );
}

const styles = StyleSheet.create({
    result: { flex: 1 },
});
