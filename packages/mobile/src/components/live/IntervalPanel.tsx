import { formatSeconds, type Chukker, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockState } from '../../state/clockState';
import { useWords } from '../../state/settings';
import { useStoppedSeconds } from '../../state/ticking';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, OnBoard } from '../common';
import { BAND_HEIGHT } from '../score/ProgressionBand';
import { ProgressionTable } from '../score/ProgressionTable';

const SMALLEST_COUNTDOWN = 28;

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

/** Between chukkers: the progression so far and, if more play follows, the interval's countdown. */
export function IntervalPanel({ match, clock, width, height }: IntervalPanelProps): ReactNode {
    const { zoom } = useAppTheme();
    const tableWidth = width - 2 * space.md - 2;
    const paddingVertical = height > BAND_HEIGHT + 100 ? space.md : 2;
    const tableHeight = BAND_HEIGHT * zoom + 2 * paddingVertical + 2;
    const hasTable = height >= tableHeight;
    const spare = hasTable ? height - tableHeight : height;
    const isPlayToCome = clock.offers.startNextChukker || clock.offers.addExtraChukker;
    return (
        <View style={styles.panel}>
            {hasTable && (
                <Card style={[styles.card, { height: tableHeight }]}>
                    <OnBoard>
                        <View style={{ width: tableWidth / zoom, transform: [{ scale: zoom }] }}>
                            <ProgressionTable match={match} width={tableWidth / zoom} compact testID="progression" />
                        </View>
                    </OnBoard>
                </Card>
            )}
            {isPlayToCome && match.intervalSeconds > 0 && spare >= SMALLEST_COUNTDOWN && (
                <Countdown chukker={clock.chukker} intervalSeconds={match.intervalSeconds} width={width} height={spare} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    card: { alignItems: 'center', justifyContent: 'center', padding: 0 },
    countdown: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
    label: { flexShrink: 1, textAlign: 'right' },
});
