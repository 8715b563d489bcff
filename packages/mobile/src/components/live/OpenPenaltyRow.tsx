import { goalToReuse, openPenalty, stampAt, type Play } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { edgeOn } from '../../styles/teamColors';
import { board, radius, space } from '../../styles/theme';
import { useBellGuard } from '../clock/useBellGuard';
import { AppText, Button } from '../common';
import { useGoalReuseQuestion } from '../plays/form/useGoalReuseQuestion';
import { describePenalty } from './describePenalty';
import type { LiveProps } from './liveProps';

const SETTLED_OUTCOMES = ['scored', 'missed', 'noShot'] as const;

/** Settles the open penalty in one tap. */
export function OpenPenaltyRow({ session, match, clock, controls, penalty }: LiveProps & { penalty: Play }): ReactNode {
    const words = useWords();
    const { timekeeper } = useCore();
    const askGoalReuse = useGoalReuseQuestion();
    // At a final bell this row moves to where "Close now" was.
    const isJustAfterBell = useBellGuard(clock.chukker);
    const { title, taker, colorHex } = describePenalty(match, penalty, words);

    const settlePenalty = async (outcome: (typeof SETTLED_OUTCOMES)[number]): Promise<void> => {
        const shotStamp = stampAt(match, timekeeper.now());
        const candidate =
            outcome === 'scored' && penalty.side ? goalToReuse(match, penalty.side, shotStamp, penalty.id) : undefined;
        const reuse = await askGoalReuse(match, candidate);
        // The second tap of a double tap finds the penalty already settled.
        const isStillOpen = openPenalty(session.accepted.get())?.id === penalty.id;
        if (reuse && isStillOpen) await controls.run({ type: 'settlePenalty', playId: penalty.id, outcome, ...reuse });
    };

    return (
        <View role="group" aria-label={`${title}, ${taker}`} testID="open-penalty" style={styles.row}>
            <View style={[styles.teamColor, { backgroundColor: colorHex, borderColor: edgeOn(colorHex, board.panel) }]} />
            <View style={styles.description}>
                <AppText variant="captionStrong" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="small" tone="muted" numberOfLines={1}>
                    {taker}
                </AppText>
            </View>
            {SETTLED_OUTCOMES.map((outcome) => (
                <Button
                    key={outcome}
                    kind={outcome === 'scored' ? 'primary' : 'tonal'}
                    size="small"
                    label={words.t(`polo.outcome.${outcome}`)}
                    guarded={isJustAfterBell}
                    onPress={() => settlePenalty(outcome)}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        padding: space.xs,
        borderRadius: radius.lg,
        backgroundColor: board.panel,
    },
    teamColor: { width: 6, height: 36, marginLeft: space.xs, borderWidth: 1, borderRadius: 3 },
    description: { flexGrow: 2, flexShrink: 1, flexBasis: 72 },
    button: { flexGrow: 1, borderRadius: radius.md },
});
