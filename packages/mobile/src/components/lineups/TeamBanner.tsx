import { teamHandicap, type Side, type Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';
import { handicapText, playerOf, type LineupForm } from './lineupValues';

interface TeamBannerProps extends Pick<Team, 'name' | 'colorHex'> {
    form: LineupForm;
    side: Side;
}

/** The team's name on its colour, with the handicap of its starters as typed so far. */
export function TeamBanner({ form, side, name, colorHex }: TeamBannerProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { total, isComplete } = teamHandicap(useWatch({ control: form.control, name: side }).map(playerOf));
    const caption = t(isComplete || total === null ? 'lineups.total' : 'lineups.partialTotal');
    const ink = inkOn(colorHex);
    return (
        <View style={[styles.banner, { backgroundColor: colorHex, borderColor: edgeOn(colorHex, colors.surface) }]}>
            <AppText
                role="heading"
                aria-level={2}
                variant={name.length > 24 ? 'smallStrong' : 'heading'}
                color={ink}
                style={styles.name}
            >
                {name}
            </AppText>
            <View accessible role="group" aria-label={`${caption}: ${total ?? t('lineups.unknown')}`} style={styles.total}>
                <AppText testID={`handicap-total-${side.toLowerCase()}`} variant="figure" color={ink}>
                    {handicapText(total) || '—'}
                </AppText>
                <AppText variant="captionStrong" color={ink}>
                    {caption}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        borderWidth: 1,
    },
    name: { flex: 1 },
    total: { alignItems: 'flex-end', maxWidth: '50%' },
});
