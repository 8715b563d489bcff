import { formatClock, type ClockCommand } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Words } from '../../i18n/words';
import type { ClockState } from '../../state/clockState';
import { useBellGuard } from '../clock/useBellGuard';
import { Button, type ButtonProps } from '../common';
import type { LiveProps } from './liveProps';

export interface Ending extends Pick<ButtonProps, 'label' | 'caption' | 'icon'> {
    command: ClockCommand;
}

/** The ways to end this chukker, or to put its ending right, the likeliest first. */
export function endingsOf({ offers, closingPlay }: ClockState, { t }: Words): Ending[] {
    const endings: (Ending | false | undefined)[] = [
        closingPlay && {
            command: { type: 'closeAtPlay' },
            label: t('live.closeAt', { time: formatClock(closingPlay.clockMs) }),
            caption: t(`polo.play.${closingPlay.type}`),
        },
        offers.closeNow && { command: { type: 'closeNow' }, label: t('live.closeNow'), icon: 'bell' },
        offers.playGrace && { command: { type: 'playGrace' }, label: t('live.playGrace') },
        offers.addPenaltyTime && { command: { type: 'addPenaltyTime' }, label: t('live.penaltyTime'), icon: 'timer-plus-outline' },
        offers.addExtraChukker && { command: { type: 'finishMatch' }, label: t('live.endAsDraw') },
    ];
    return endings.flatMap((ending) => ending || []);
}

export function EndingButtons({ endings, clock, controls, metrics }: LiveProps & { endings: readonly Ending[] }): ReactNode {
    const isJustAfterBell = useBellGuard(clock.chukker);
    const isClosing = clock.offers.closeNow;
    const isAlone = endings.length === 1;
    return (
        <View style={[styles.row, { gap: metrics.gap }]}>
            {endings.map(({ command, icon, ...words }, index) => (
                <Button
                    key={command.type}
                    {...words}
                    icon={isAlone ? icon : undefined}
                    kind={isClosing && index === 0 ? 'accent' : 'tonal'}
                    size={endings.length > 2 ? 'small' : isAlone && isClosing ? 'large' : 'regular'}
                    guarded={isJustAfterBell}
                    onPress={() => controls.run(command)}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', minHeight: 56 },
    button: { flex: 1 },
});
