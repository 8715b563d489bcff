import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasure } from '../../hooks/useMeasure';
import { ClockFace } from './ClockFace';
import { IntervalPanel } from './IntervalPanel';
import type { LiveProps } from './liveProps';

/** Until the first layout: about what the smallest phone has. */
const LIKELY_HEIGHT = 180;

/** The room that the controls leave: the clock while a chukker is on, and the progression after it. */
export function Stage({ match, clock, metrics }: LiveProps): ReactNode {
    const [size, onLayout] = useMeasure();
    const room = { width: metrics.faceWidth, height: size?.height ?? LIKELY_HEIGHT };
    return (
        <View onLayout={onLayout} style={styles.stage}>
            {clock.chukker.phase === 'ended' ? (
                <IntervalPanel match={match} clock={clock} {...room} />
            ) : (
                <ClockFace clock={clock} {...room} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
