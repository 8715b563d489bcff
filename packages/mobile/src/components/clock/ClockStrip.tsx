import { formatScore, isClockRunning, scoreOf } from '@campana/rules';
import { useGlobalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { useBounceGuard } from '../../state/useBounceGuard';
import { useCommands } from '../../state/useCommands';
import { board, size, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { OnBoard } from '../common/OnBoard';
import { ActiveMatch, type ClockedMatch } from './ActiveMatch';
import { ClockDigits } from './ClockDigits';

function Strip({ session, match, clock }: ClockedMatch): ReactNode {
    const words = useWords();
    const { t } = words;
    const { top, right, left } = useSafeAreaInsets();
    const { run, failure } = useCommands(session);
    const { isGuarded, startGuard } = useBounceGuard();
    const isMatchOnScreen = useGlobalSearchParams().id === session.id;
    // Read once, so that the strip stays after its own Pause button is pressed.
    const [wasRunningAtMount] = useState(() => isClockRunning(session.accepted.get()));
    if (!isMatchOnScreen && !wasRunningAtMount) return null;

    const { offers, chukker } = clock;
    const toggle = offers.pause ? 'pause' : 'start';
    return (
        <View style={[styles.strip, { paddingTop: top, paddingRight: right, paddingLeft: left }]} testID="clock-strip">
            <View style={styles.row}>
                <ClockDigits clock={clock} fittedSize={38} />
                <View style={styles.middle}>
                    {offers.closeNow ? (
                        <Button kind="accent" size="small" label={t('live.closeNow')} onPress={() => run({ type: 'closeNow' })} />
                    ) : (
                        <AppText tone="muted" numberOfLines={1}>
                            C{chukker.number} · {formatScore(scoreOf(match))}
                        </AppText>
                    )}
                </View>
                {offers[toggle] ? (
                    <Button
                        size="small"
                        icon={offers.pause ? 'pause' : 'play'}
                        label={t(`live.${toggle}`)}
                        guarded={isGuarded}
                        onPress={() => {
                            void run({ type: toggle });
                            startGuard();
                        }}
                        style={styles.toggle}
                    />
                ) : (
                    <AppText variant="bodyStrong">{t('live.phase.ended')}</AppText>
                )}
            </View>
            {!isMatchOnScreen && (
                <AppText variant="smallStrong" tone="gold" numberOfLines={1} style={styles.note}>
                    {matchTitle(match, words)}
                </AppText>
            )}
            {failure && (
                <View style={styles.note}>
                    <InlineError message={failure.message} />
                </View>
            )}
        </View>
    );
}

/** Keeps the clock, Pause and "Close now" in reach above an open sheet. A stopped clock shows on its own match's screens only. */
export function ClockStrip(): ReactNode {
    return (
        <OnBoard>
            <ActiveMatch show={Strip} />
        </OnBoard>
    );
}

const styles = StyleSheet.create({
    strip: { backgroundColor: board.navy },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: space.sm,
        width: '100%',
        maxWidth: size.column,
        minHeight: 64,
        paddingHorizontal: space.lg,
    },
    note: { alignSelf: 'center', width: '100%', maxWidth: size.column, paddingHorizontal: space.lg, paddingBottom: space.sm },
    middle: { flex: 1 },
    toggle: { minWidth: 104 },
});
