import { lastEntered } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { namePlay } from '../../i18n/describePlay';
import { useWords } from '../../state/settings';
import { useBounceGuard } from '../../state/useBounceGuard';
import { size, space, useAppTheme } from '../../styles/theme';
import { AppText, Button, Tap } from '../common';
import type { LiveProps } from './liveProps';

/** Names what Undo would take back. After a goal it also offers the scorer, without getting in the way. */
export function LastPlayRow({ match, controls }: LiveProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { zoom } = useAppTheme();
    const { isGuarded, startGuard } = useBounceGuard();
    const play = lastEntered(match);
    const name = play ? namePlay(match, play, words) : t('live.noPlays');
    const offersScorer =
        play?.type === 'goal' && play.foulId === null && play.side !== null && match.teams[play.side].players.length > 0;
    const scorerLabel = t(play?.playerId || play?.credit ? 'live.scorer.change' : 'live.scorer.add');
    const nameText = (
        <AppText variant="small" tone="muted" numberOfLines={offersScorer ? 1 : 2} testID="last-play">
            {name}
        </AppText>
    );
    return (
        <View style={[styles.row, { height: size.target * zoom }]}>
            {offersScorer ? (
                <Tap
                    label={scorerLabel}
                    onPress={() => controls.showSheet({ kind: 'scorer', goalId: play.id })}
                    style={styles.name}
                >
                    {nameText}
                    <AppText variant="smallStrong" tone="gold">
                        {scorerLabel}
                    </AppText>
                </Tap>
            ) : (
                <View style={styles.name}>{nameText}</View>
            )}
            <Button
                testID="undo"
                kind="outlined"
                size="small"
                icon="undo"
                label={t('common.undo')}
                aria-label={play ? t('live.undoNamed', { play: name }) : t('common.undo')}
                disabled={!play}
                guarded={isGuarded}
                onPress={() => {
                    startGuard();
                    void controls.undo();
                }}
                style={styles.undo}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    name: { flex: 1, justifyContent: 'center' },
    undo: { paddingHorizontal: space.lg },
});
