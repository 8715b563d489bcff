import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockState } from '../../state/clockState';
import { useSettings, useWords } from '../../state/settings';
import { useClockReading } from '../../state/ticking';
import { figureWidthEm } from '../../styles/typography';
import { AppText, LINE_HEIGHT } from '../common';

const CAPTION_HEIGHT = 26;
/** The part of a line that the figures fill. The rest of it is trimmed, so they can be as tall as the room. */
const FIGURE_HEIGHT_EM = 0.84;

interface ClockFaceProps {
    clock: ClockState;
    width: number;
    height: number;
}

export const ClockFace = memo(function ClockFace({ clock, width, height }: ClockFaceProps): ReactNode {
    const { t } = useWords();
    const { beepSeconds } = useSettings();
    const { text, isGrace, secondsToBell } = useClockReading(clock);
    const size = Math.max(
        32,
        Math.floor(Math.min((width * 0.96) / figureWidthEm(text), (height - CAPTION_HEIGHT) / FIGURE_HEIGHT_EM))
    );
    const trim = ((LINE_HEIGHT - FIGURE_HEIGHT_EM) * size) / 2;
    const isLastSeconds = secondsToBell <= Math.max(beepSeconds, 10);
    const caption = isGrace
        ? t('live.caption.finalBellIn', { seconds: secondsToBell })
        : t(clock.bells.firstMs === null ? 'live.caption.toFinalBell' : 'live.caption.toFirstBell');
    return (
        <View role="timer" accessible style={styles.face}>
            <AppText
                testID="clock"
                variant="figure"
                tone={isGrace || isLastSeconds ? 'gold' : 'text'}
                fittedSize={size}
                centered
                style={{ marginTop: -trim * 1.45, marginBottom: -trim * 0.55 }}
            >
                {text}
            </AppText>
            <AppText tone="muted" fittedSize={Math.max(16, Math.min(28, height / 18))} centered>
                {caption}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    face: { pointerEvents: 'none' },
});
