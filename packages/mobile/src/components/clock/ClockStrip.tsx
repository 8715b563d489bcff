import { formatScore, scoreOf } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { board, size, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { OnBoard } from '../common/OnBoard';
import { ActiveMatch, type ClockedMatch } from './ActiveMatch';
import { ClockDigits } from './ClockDigits';

function Strip({ session, match, clock }: ClockedMatch): ReactNode {
    const { t } = useWords();
    const { top } = useSafeAreaInsets();
    const { run, failure } = useCommands(session);
    const { offers, chukker } = clock;
    const toggle = offers.pause ? 'pause' : 'start';
    return (
        <View style={[styles.strip, { paddingTop: top }]} testID="clock-strip">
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
                        onPress={() => run({ type: toggle })}
                        style={styles.toggle}
                    />
                ) : (
                    <AppText variant="bodyStrong">{t('live.phase.ended')}</AppText>
                )}
            </View>
            <InlineError message={failure?.message} />
        </View>
    );
}

/** Keeps the clock, Pause and "Close now" in reach above an open sheet. */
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
    middle: { flex: 1 },
    toggle: { minWidth: 104 },
});
