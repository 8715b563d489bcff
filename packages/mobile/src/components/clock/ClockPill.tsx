import { formatScore, scoreOf } from '@campana/rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chukkerName, matchTitle } from '../../i18n/matchWords';
import { returnToLive } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { board, radius, size, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { ActiveMatch, type ClockedMatch } from './ActiveMatch';
import { ClockDigits } from './ClockDigits';
import { PHASE_ICONS } from './phaseIcons';

function Pill({ match, clock, children }: PropsWithChildren<ClockedMatch>): ReactNode {
    const words = useWords();
    const { phase, number } = clock.chukker;
    const score = formatScore(scoreOf(match));
    const spoken = [chukkerName(match, number, words), words.t(`live.phase.${phase}`), score].join(', ');
    return (
        <Tap
            label={words.t('live.backToLive', { clock: spoken })}
            testID="clock-pill"
            onPress={() => returnToLive(match.id)}
            style={styles.target}
        >
            <View style={styles.pill}>
                <Icon name={PHASE_ICONS[phase]} size={14} color={board.amber} />
                <AppText variant="figure" tone="muted" fittedSize={15}>
                    C{number}
                </AppText>
                {phase !== 'ended' && <ClockDigits clock={clock} fittedSize={19} />}
                <AppText variant="figure" tone="muted" fittedSize={15}>
                    {score}
                </AppText>
                {children}
            </View>
        </Tap>
    );
}

function FullWidthPill(props: ClockedMatch): ReactNode {
    const words = useWords();
    return (
        <Pill {...props}>
            <AppText variant="small" numberOfLines={1} style={styles.teams}>
                {matchTitle(props.match, words)}
            </AppText>
            <Icon name="chevron-right" size={18} color={board.dimChalk} />
        </Pill>
    );
}

/** The small clock in every header away from Live, which leads back to it. */
export function ClockPill({ isFullWidth }: { isFullWidth?: boolean }): ReactNode {
    return <ActiveMatch show={isFullWidth ? FullWidthPill : Pill} />;
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', minHeight: size.target, paddingHorizontal: space.md },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 34,
        paddingHorizontal: space.sm,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: board.line,
        backgroundColor: board.panel,
    },
    teams: { flex: 1, textAlign: 'right' },
});
