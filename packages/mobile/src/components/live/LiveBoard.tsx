import { findPlay } from '@campana/rules';
import { Redirect, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { homeHref } from '../../state/navigation';
import { board } from '../../styles/theme';
import type { ClockedMatch } from '../clock/ActiveMatch';
import { OnBoard } from '../common';
import { HandicapStartSheet } from '../handicap/HandicapStartSheet';
import { BOARD_MARGIN, boardMetrics } from './boardMetrics';
import { CorrectionSheet } from './CorrectionSheet';
import { EventSheet } from './EventSheet';
import { LiveHeader } from './LiveHeader';
import { LiveMenu } from './LiveMenu';
import { PhoneBoard } from './PhoneBoard';
import { ScorerSheet } from './ScorerSheet';
import { useLiveControls } from './useLiveControls';
import { WideBoard } from './WideBoard';

/** Picks the phone's layout or the big board, and holds Live's sheets. */
export function LiveBoard({ session, match, clock }: ClockedMatch): ReactNode {
    const { timekeeper } = useCore();
    const { toast } = useDialogs();
    const controls = useLiveControls(session, match);
    const { top, right, bottom, left } = useSafeAreaInsets();
    const window = useWindowDimensions();
    const width = window.width - left - right;
    const height = window.height - top - bottom;
    const metrics = useMemo(() => boardMetrics({ width, height }), [width, height]);

    const navigation = useNavigation();
    // From iOS 26 a swipe anywhere navigates back, so a thumb that slides on a goal button would leave Live.
    useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

    useFocusEffect(
        useCallback(() => {
            timekeeper.attend(session);
            // It would lie over the goal buttons.
            toast(null);
        }, [timekeeper, session, toast])
    );

    const { sheet } = controls;
    const goal = sheet?.kind === 'scorer' ? findPlay(match, sheet.goalId) : undefined;
    if (match.status === 'finished' && !goal) return <Redirect href={homeHref(match)} />;

    const props = { session, match, clock, controls, metrics };
    const sheetProps = { session, match, onClose: () => controls.showSheet(null) };
    return (
        <View
            style={[
                styles.screen,
                { paddingTop: top, paddingRight: right, paddingBottom: bottom + metrics.gap, paddingLeft: left },
            ]}
        >
            <OnBoard isBig={metrics.isBig} maxTextScale={metrics.maxTextScale}>
                <LiveHeader {...props} />
                <View style={styles.board}>{metrics.isWide ? <WideBoard {...props} /> : <PhoneBoard {...props} />}</View>
            </OnBoard>
            {sheet?.kind === 'menu' && <LiveMenu {...props} />}
            {sheet?.kind === 'correction' && <CorrectionSheet {...props} />}
            {sheet?.kind === 'handicapStart' && <HandicapStartSheet {...sheetProps} />}
            {sheet?.kind === 'event' && <EventSheet {...sheetProps} stamp={sheet.stamp} />}
            {goal && <ScorerSheet {...sheetProps} goal={goal} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: board.navy },
    board: { flex: 1, paddingHorizontal: BOARD_MARGIN },
});
