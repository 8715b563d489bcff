import { formatClock, formatScore, isBell, type Match, type Play } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePlay } from '../../i18n/describePlay';
import { minuteLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Icon, Tap } from '../common';
import { PLAY_ICONS } from './playIcons';
import type { PlayItem } from './playRows';

interface PlayRowProps {
    match: Match;
    item: PlayItem;
    onOpen: (play: Play) => void;
}

export function PlayRow({ match, item, onOpen }: PlayRowProps): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    const { play, running, isVoid, endsChukker } = item;
    const { title, detail, subject, side } = describePlay(match, play, words);
    const team = side && match.teams[side];
    const fill = team?.colorHex ?? colors.tint;
    const sentence = [team?.name !== subject && team?.name, detail].filter(Boolean).join(' · ');
    const marks = [play.manual && words.t('plays.manual'), isVoid && play.type === 'goal' && words.t('plays.notCounting')]
        .filter(Boolean)
        .join(' · ');
    const score = running && formatScore(running);
    return (
        <View style={[{ backgroundColor: colors.surface }, endsChukker && styles.last]}>
            <Tap
                testID="play-row"
                label={[minuteLabel(play), title, sentence, marks, score].filter(Boolean).join(', ')}
                accessibilityHint={isBell(play) ? undefined : words.t('plays.editHint')}
                onPress={() => onOpen(play)}
                style={[styles.row, { borderColor: colors.hairline }]}
            >
                <View style={styles.time}>
                    <AppText variant="smallStrong">{minuteLabel(play)}</AppText>
                    <AppText variant="small" tone="muted">
                        {formatClock(play.clockMs)}
                    </AppText>
                </View>
                <View style={[styles.disc, { backgroundColor: fill, borderColor: team ? edgeOn(fill, colors.surface) : fill }]}>
                    <Icon name={PLAY_ICONS[play.type]} size={18} color={inkOn(fill)} />
                </View>
                <View style={styles.words}>
                    <AppText variant="bodyStrong">{title}</AppText>
                    {sentence !== '' && (
                        <AppText variant="small" tone="muted">
                            {sentence}
                        </AppText>
                    )}
                    {marks !== '' && (
                        <AppText variant="captionStrong" tone="gold">
                            {marks}
                        </AppText>
                    )}
                </View>
                {score && <AppText variant="figure">{score}</AppText>}
            </Tap>
        </View>
    );
}

const styles = StyleSheet.create({
    last: { paddingBottom: space.xs, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 56,
        marginHorizontal: space.lg,
        paddingVertical: space.sm,
        borderTopWidth: 1,
    },
    time: { minWidth: 36 },
    disc: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 16 },
    words: { flex: 1 },
});
