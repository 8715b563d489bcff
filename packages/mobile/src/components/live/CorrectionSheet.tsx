import { SECOND_MS } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { space } from '../../styles/theme';
import { ClockDigits } from '../clock/ClockDigits';
import { AppText, Button, InlineError, Sheet } from '../common';
import type { LiveProps } from './liveProps';

const STEPS = [-10, -1, 1, 10];

/** Plus always gives the chukker more time to play, so a button keeps its meaning when a correction crosses the first bell. */
export function CorrectionSheet({ session, clock, controls }: LiveProps): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const close = (): void => controls.showSheet(null);
    const correct = (seconds: number): void => {
        const correction = { type: 'correctClock', byMs: -seconds * SECOND_MS } as const;
        void (clock.offers.reopenChukker ? run({ type: 'reopenChukker' }, correction) : run(correction));
    };
    return (
        <Sheet title={t('live.correct.title')} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
            {/* The sheet grows upwards, so an error here does not move the buttons between repeated taps. */}
            <InlineError message={failure?.message} />
            <ClockDigits clock={clock} fittedSize={72} centered />
            <View style={styles.steps}>
                {STEPS.map((seconds) => (
                    <Button
                        key={seconds}
                        kind="tonal"
                        label={`${seconds > 0 ? '+' : '−'}${Math.abs(seconds)}\u00a0s`}
                        aria-label={t(seconds > 0 ? 'live.correct.add' : 'live.correct.remove', { count: Math.abs(seconds) })}
                        disabled={seconds < 0 && !clock.offers.correctClock}
                        onPress={() => correct(seconds)}
                        style={styles.step}
                    />
                ))}
            </View>
            <AppText variant="small" tone="muted">
                {t('live.correct.help')}
            </AppText>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: 'row', gap: space.sm },
    step: { flex: 1, minHeight: 64, paddingHorizontal: 0 },
});
