import type { EnteredType } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../../state/settings';
import { radius, space, useAppTheme } from '../../../styles/theme';
import { AppText, Icon, Tap } from '../../common';
import { PLAY_ICONS } from '../playIcons';

/** Fits "Substitution", the longest label, at font scale 1. */
const MIN_TILE_WIDTH = 84;

interface KindGridProps {
    kinds: readonly EnteredType[];
    isLarge?: boolean;
    onChange: (kind: EnteredType) => void;
}

export function KindGrid({ kinds, isLarge, onChange }: KindGridProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.grid}>
            {kinds.map((kind) => {
                const ink = isLarge ? colors.onPrimary : colors.text;
                return (
                    <Tap
                        key={kind}
                        label={t(`polo.play.${kind}`)}
                        onPress={() => onChange(kind)}
                        style={[
                            styles.tile,
                            isLarge && styles.large,
                            { minWidth, backgroundColor: isLarge ? colors.primary : colors.tint },
                        ]}
                    >
                        <Icon name={PLAY_ICONS[kind]} size={isLarge ? 32 : 22} color={ink} />
                        <AppText variant={isLarge ? 'title' : 'smallStrong'} color={ink} centered>
                            {t(`polo.play.${kind}`)}
                        </AppText>
                    </Tap>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
        flexGrow: 1,
        flexBasis: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        minHeight: 64,
        padding: 2,
        borderRadius: radius.md,
    },
    large: { gap: space.xs, minHeight: 104, borderRadius: radius.lg },
});
