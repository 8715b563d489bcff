import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOARD_MARGIN } from './boardMetrics';
import { ChukkerStrip } from './ChukkerStrip';
import { ControlPad } from './ControlPad';
import type { LiveProps } from './liveProps';
import { OfferSlot } from './OfferSlot';
import { PhaseBanner } from './PhaseBanner';
import { Scores } from './Scores';
import { Stage } from './Stage';

/** The big board: the clock on the left, the scores and buttons on the right. */
export function WideBoard(props: LiveProps): ReactNode {
    const { match, clock, metrics } = props;
    const { gap } = metrics;
    return (
        <View style={styles.board}>
            <View style={{ width: metrics.faceWidth, gap }}>
                <ChukkerStrip count={match.chukkerCount} current={clock.chukker} />
                <PhaseBanner clock={clock} />
                <Stage {...props} />
                <OfferSlot {...props} />
            </View>
            <View style={[styles.right, { gap }]}>
                <Scores {...props} />
                <ControlPad {...props} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    board: { flex: 1, flexDirection: 'row', gap: BOARD_MARGIN },
    right: { flex: 1, justifyContent: 'flex-end' },
});
