import { formatSeconds, progressionText, type Chukker, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockState } from '../../state/clockState';
import { useWords } from '../../state/settings';
import { useStoppedSeconds } from '../../state/ticking';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, OnBoard } from '../common';
import { BAND_HEIGHT } from '../score/ProgressionBand';
import { ProgressionTable } from '../score/ProgressionTable';
import { WinnerLine } from './WinnerLine';

const MIN_COUNTDOWN_HEIGHT = 28;
const PROGRESSION_TEXT_HEIGHT = 42;

interface CountdownProps {
    chukker: Chukker;
    intervalSeconds: number;
    width: number;
    height: number;
}

function Countdown({ chukker, intervalSeconds, width, height }: CountdownProps): ReactNode {
    const { t } = useWords();
    const left = intervalSeconds - useStoppedSeconds(chukker);
    const isOver = left < 0;
    return (
        <View role="timer" accessible style={styles.countdown}>
            <AppText variant="overline" tone={isOver ? 'gold' : 'muted'} style={styles.label}>
                {t(isOver ? 'live.caption.intervalOver' : 'live.caption.interval')}
            </AppText>
            <AppText
                testID="interval"
                variant="figure"
                tone={isOver ? 'gold' : 'text'}
                fittedSize={Math.max(23, Math.min(width / 4, height * 0.5))}
            >
                {isOver ? `+${formatSeconds(-left)}` : formatSeconds(left)}
            </AppText>
        </View>
    );
}

interface IntervalPanelProps {
    match: Match;
    clock: ClockState;
    width: number;
    height: number;
}

/** Between chukkers: the progression so far, then the interval's countdown or, after the last bell, the winner. */
export function IntervalPanel({ match, clock, width, height }: IntervalPanelProps): ReactNode {
    const { zoom } = useAppTheme();
    const tableWidth = width - 2 * space.md - 2;
    const paddingVertical = height > BAND_HEIGHT + 100 ? space.md : 2;
    const tableHeight = BAND_HEIGHT * zoom + 2 * paddingVertical + 2;
    const hasTable = height >= tableHeight;
    const countdownHeight = height - (hasTable ? tableHeight : PROGRESSION_TEXT_HEIGHT);
    const hasSecondRow = countdownHeight >= MIN_COUNTDOWN_HEIGHT;
    const isPlayToCome = clock.offers.startNextChukker || clock.offers.addExtraChukker;
    return (
        <View style={styles.panel}>
            {hasTable ? (
                <Card style={[styles.card, { height: tableHeight }]}>
                    <OnBoard>
                        <View style={{ width: tableWidth / zoom, transform: [{ scale: zoom }] }}>
                            <ProgressionTable match={match} width={tableWidth / zoom} compact testID="progression" />
                        </View>
                    </OnBoard>
                </Card>
            ) : (
                <View style={styles.progressionText}>
                    <AppText variant="bodyStrong" fittedSize={16} numberOfLines={2} centered>
                        {progressionText(match)}
                    </AppText>
                </View>
            )}
            {hasSecondRow && !isPlayToCome && <WinnerLine match={match} />}
            {hasSecondRow && isPlayToCome && match.intervalSeconds > 0 && (
                <Countdown chukker={clock.chukker} intervalSeconds={match.intervalSeconds} width={width} height={countdownHeight} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    card: { alignItems: 'center', justifyContent: 'center', padding: 0 },
    progressionText: { height: PROGRESSION_TEXT_HEIGHT, justifyContent: 'center' },
    countdown: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
    label: { flexShrink: 1, textAlign: 'right' },
});
