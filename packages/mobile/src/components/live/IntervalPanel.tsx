import { formatSeconds, type Chukker, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockState } from '../../state/clockState';
import { useWords } from '../../state/settings';
import { useStoppedSeconds } from '../../state/ticking';
import { space } from '../../styles/theme';
import { AppText, Card } from '../common';
import { BAND_HEIGHT } from '../score/ProgressionBand';
import { ProgressionTable } from '../score/ProgressionTable';

const SMALLEST_COUNTDOWN = 32;

interface CountdownProps {
    chukker: Chukker;
    intervalSeconds: number;
    height: number;
}

function Countdown({ chukker, intervalSeconds, height }: CountdownProps): ReactNode {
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
                fittedSize={Math.max(26, Math.min(96, height * 0.5))}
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
    const paddingVertical = height > BAND_HEIGHT + 100 ? space.md : 2;
    const tableHeight = BAND_HEIGHT + 2 * paddingVertical + 2;
    const hasTable = height >= tableHeight;
    const spare = hasTable ? height - tableHeight : height;
    const isPlayToCome = clock.offers.startNextChukker || clock.offers.addExtraChukker;
    return (
        <View style={styles.panel}>
            {hasTable && (
                <Card style={[styles.card, { paddingVertical }]}>
                    <ProgressionTable match={match} width={width - 2 * space.md - 2} compact testID="progression" />
                </Card>
            )}
            {isPlayToCome && match.intervalSeconds > 0 && spare >= SMALLEST_COUNTDOWN && (
                <Countdown chukker={clock.chukker} intervalSeconds={match.intervalSeconds} height={spare} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    card: { paddingHorizontal: space.md },
    countdown: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
    label: { flexShrink: 1, textAlign: 'right' },
});
