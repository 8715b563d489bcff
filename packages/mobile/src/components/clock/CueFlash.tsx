import type { Tone } from '@campana/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { useCore } from '../../state/core';
import { board } from '../../styles/theme';

interface Flash {
    readonly keyframes: CSSAnimationKeyframes;
    readonly durationMs: number;
}

const ONE_STROKE = { from: { opacity: 0.9 }, to: { opacity: 0 } };
const TWO_STROKES = { from: { opacity: 0.9 }, '40%': { opacity: 0.1 }, '50%': { opacity: 0.9 }, to: { opacity: 0 } };

const FLASHES: Record<Tone, Flash> = {
    beep: { keyframes: ONE_STROKE, durationMs: 500 },
    firstBell: { keyframes: ONE_STROKE, durationMs: 800 },
    finalBell: { keyframes: TWO_STROKES, durationMs: 1400 },
};

/**
 * Shows every cue, since a phone never says that it is silenced: a pulse round the edge for a beep, the whole screen for a bell.
 * A bell's flash always runs to its end, which keeps them all to three a second.
 */
export function CueFlash(): ReactNode {
    const { cue } = useCore().timekeeper;
    const isMotionReduced = useReducedMotion();
    const [tone, setTone] = useState<Tone | null>(null);

    useEffect(
        () =>
            cue.subscribe(() => {
                const next = cue.get()?.tone ?? null;
                setTone((shown) => (shown === null || shown === 'beep' || next === 'finalBell' ? next : shown));
            }),
        [cue]
    );
    useEffect(() => {
        if (tone === null) return undefined;
        const timer = setTimeout(() => setTone(null), FLASHES[tone].durationMs);
        return () => clearTimeout(timer);
    }, [tone]);

    if (tone === null) return null;
    const { keyframes, durationMs } = FLASHES[tone];
    return (
        <Animated.View
            key={tone}
            testID={`flash-${tone}`}
            style={[
                styles.flash,
                tone === 'beep' ? styles.edge : styles.whole,
                isMotionReduced
                    ? styles.steady
                    : { animationName: keyframes, animationDuration: durationMs, animationFillMode: 'forwards' },
            ]}
        />
    );
}

const styles = StyleSheet.create({
    flash: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    edge: { borderWidth: 12, borderColor: board.amber },
    whole: { backgroundColor: board.amber },
    steady: { opacity: 0.45 },
});
