import { formatScore, isBell, scoreOf, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Icon, Tap } from '../common';
import { statusWords } from '../matches/statusWords';

interface VersionOptionProps {
    title: string;
    /** Null if this version is unreadable. */
    match: Match | null;
    isSelected: boolean;
    onPress: () => void;
}

export function VersionOption({ title, match, isSelected, onPress }: VersionOptionProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { colors } = useAppTheme();
    const score = match ? formatScore(scoreOf(match)) : '—';
    const details = match
        ? [statusWords(match, words), t('backup.review.plays', { count: match.plays.filter((play) => !isBell(play)).length })]
        : [t('backup.review.unreadable')];
    const optionColors = isSelected
        ? { borderColor: colors.primary, backgroundColor: colors.tint }
        : { borderColor: colors.hairline };
    return (
        <Tap
            label={[title, score, ...details].join(', ')}
            selected={isSelected}
            onPress={onPress}
            style={[styles.option, optionColors]}
        >
            <AppText variant="smallStrong">{title}</AppText>
            <View style={styles.scoreRow}>
                <AppText variant="figure">{score}</AppText>
                <Icon name={isSelected ? 'check-circle' : 'radiobox-blank'} color={isSelected ? colors.primary : colors.outline} />
            </View>
            <AppText variant="small" tone="muted">
                {details.join('\n')}
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
    option: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md, borderWidth: 2 },
    scoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
