import { formatClock, formatSeconds, type Phase } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Words } from '../../i18n/words';
import type { ClockState } from '../../state/clockState';
import { useSettings, useWords } from '../../state/settings';
import { useStoppedSeconds } from '../../state/ticking';
import { inkOn } from '../../styles/teamColors';
import { board, radius, space, useAppTheme } from '../../styles/theme';
import { PHASE_ICONS } from '../clock/phaseIcons';
import { AppText, Icon } from '../common';

const INSIST_AFTER_SECONDS = 60;

const FILLS: Record<Phase, string> = {
    notStarted: board.line,
    running: board.green,
    paused: board.chalk,
    grace: board.amber,
    ended: board.line,
};

const FADE = { transitionProperty: 'backgroundColor', transitionDuration: 200 } as const;
const THROB = {
    animationName: { to: { transform: [{ scale: 0.95 }] } },
    animationDuration: 600,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
} as const;

interface PhaseBannerProps {
    clock: ClockState;
}

/** The rule that decides how this chukker ends, where it is not the usual one. */
function ruleOf({ chukker, bells, scoreDecidesGrace }: ClockState, { t }: Words): string | null {
    if (chukker.phase === 'ended') return null;
    if (chukker.isExtra) return t('live.banner.goldenGoal');
    if (!scoreDecidesGrace) return null;
    return t(bells.firstMs === null ? 'live.banner.firstBellIsFinal' : 'live.banner.playsOnIfTied');
}

function endingOf({ chukker, offers }: ClockState, { t }: Words): string | null {
    const time = formatClock(chukker.elapsedMs);
    if (offers.addExtraChukker) return t('live.banner.tied');
    if (chukker.endReason === 'goldenGoal') return t('polo.endReason.goldenGoal');
    if (chukker.endReason === 'closedAtPlay') return t('live.banner.closedAt', { time });
    return chukker.endReason === 'manual' ? t('live.banner.earlyAt', { time }) : null;
}

function Banner({ clock, detail, isInsistent }: PhaseBannerProps & { detail: string | null; isInsistent?: boolean }): ReactNode {
    const words = useWords();
    const isMotionReduced = useReducedMotion();
    const { zoom } = useAppTheme();
    const { phase } = clock.chukker;
    const fill = isInsistent ? board.red : FILLS[phase];
    const ink = inkOn(fill);
    const rule = ruleOf(clock, words);
    return (
        <Animated.View
            testID="phase"
            style={[
                styles.banner,
                { minHeight: 42 * zoom, backgroundColor: fill },
                !isMotionReduced && FADE,
                !isMotionReduced && isInsistent && THROB,
            ]}
        >
            <View style={styles.line}>
                <Icon name={PHASE_ICONS[phase]} size={20} color={ink} />
                <AppText variant="heading" color={ink} numberOfLines={1} style={styles.text}>
                    {[words.t(`live.phase.${phase}`), detail].filter(Boolean).join(' · ')}
                </AppText>
            </View>
            {rule !== null && (
                <AppText variant="small" color={ink} centered>
                    {rule}
                </AppText>
            )}
        </Animated.View>
    );
}

/** A clock left stopped spoils a chukker, so after a minute the banner turns red and throbs. */
function PausedBanner({ clock }: PhaseBannerProps): ReactNode {
    const { t } = useWords();
    const seconds = useStoppedSeconds(clock.chukker);
    const detail = t('live.banner.stoppedFor', { time: formatSeconds(seconds) });
    return <Banner clock={clock} detail={detail} isInsistent={seconds >= INSIST_AFTER_SECONDS} />;
}

export const PhaseBanner = memo(function PhaseBanner({ clock }: PhaseBannerProps): ReactNode {
    const words = useWords();
    const { sound } = useSettings();
    return (
        <View style={styles.row}>
            {clock.chukker.phase === 'paused' ? (
                <PausedBanner clock={clock} />
            ) : (
                <Banner clock={clock} detail={endingOf(clock, words)} />
            )}
            {!sound && (
                <View role="img" accessible aria-label={words.t('live.sound.off')} style={styles.muted}>
                    <Icon name="volume-off" color={board.amber} />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    banner: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.md,
    },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    muted: { justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md, backgroundColor: board.line },
});
