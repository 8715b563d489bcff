import { bellTimes, currentChukker, isClockRunning, readClock, type Chukker, type ClockReading, type Match } from '@campana/rules';
import { useIsFocused } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { useTicking } from '../../state/ticking';
import { board, radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';
import { statusWords } from './statusWords';

interface StatusBadgeProps {
    match: Match;
}

/** Redraws alone, and stands still while another screen covers the list. */
function BadgeClock({ match, chukker }: StatusBadgeProps & { chukker: Chukker }): ReactNode {
    const isFocused = useIsFocused();
    const read = useCallback(
        (now: number): ClockReading => {
            const reading = readClock(chukker, bellTimes(match, chukker), now);
            return isFocused ? reading : { ...reading, changesInMs: null };
        },
        [match, chukker, isFocused]
    );
    return ` · ${useTicking(read).text}`;
}

export function StatusBadge({ match }: StatusBadgeProps): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    const chukker = currentChukker(match);
    const paint = (): [fill: string, ink: string] => {
        if (isClockRunning(match)) return [board.amber, board.navy];
        if (match.status === 'setup') return [colors.goldTint, colors.gold];
        return match.isAbandoned ? [colors.errorTint, colors.error] : [colors.tint, colors.primary];
    };
    const [fill, ink] = paint();
    return (
        <View style={[styles.badge, { backgroundColor: fill }]}>
            <AppText variant="captionStrong" color={ink} style={styles.words}>
                {statusWords(match, words)}
                {match.status === 'live' && chukker && <BadgeClock match={match} chukker={chukker} />}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
    words: { fontVariant: ['tabular-nums'] },
});
