import { computeMatchStats, SIDES } from '@campana/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildAward } from '../../record/lineupContent';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { size, space, useAppTheme } from '../../styles/theme';
import { AppText, Card, Icon, InlineError, Tap } from '../common';
import type { MatchProps } from '../shell/withMatch';
import { AwardSheet } from './AwardSheet';

/** The Player of the Match, and the way to name one. */
export function AwardCard({ session, match }: MatchProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { colors } = useAppTheme();
    const { run, failure } = useCommands(session);
    const [isPicking, setIsPicking] = useState(false);
    const hasPlayers = SIDES.some((side) => match.teams[side].players.length > 0);
    const award = buildAward(match, computeMatchStats(match), words);
    const hint = t(match.mode === 'pro' ? 'summary.player.ranked' : 'summary.player.optional');
    const name = award?.name ?? t(hasPlayers ? 'summary.player.choose' : 'summary.player.addPlayers');
    const detail = award?.detail ?? (hasPlayers ? hint : t('summary.player.noPlayers'));

    const pick = (playerId: string | null): void => {
        setIsPicking(false);
        void run({ type: 'setPlayerOfMatch', playerId });
    };

    return (
        <>
            <Tap
                label={`${t('record.playerOfMatch')}, ${name}, ${detail}`}
                onPress={() => (hasPlayers ? setIsPicking(true) : router.navigate(matchHref(match.id, 'lineups')))}
            >
                <Card style={styles.card}>
                    <View style={[styles.medal, { backgroundColor: colors.goldTint }]}>
                        <Icon name={award ? 'star' : 'star-outline'} size={28} color={colors.gold} />
                    </View>
                    <View style={styles.words}>
                        <AppText variant="overline" tone="muted">
                            {t('record.playerOfMatch')}
                        </AppText>
                        <AppText variant="heading">{name}</AppText>
                        <AppText variant="small" tone="muted">
                            {detail}
                        </AppText>
                    </View>
                    <Icon name="chevron-right" color={colors.muted} />
                </Card>
            </Tap>
            <InlineError message={failure?.message} />
            {isPicking && <AwardSheet match={match} onPick={pick} onClose={() => setIsPicking(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
    medal: {
        width: size.target,
        height: size.target,
        borderRadius: size.target / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    words: { flex: 1 },
});
