import type { Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { typography } from '../../styles/typography';
import { AppText, type AppTextProps } from './AppText';
import { Swatch } from './Swatch';

interface TeamLabelProps extends Pick<AppTextProps, 'variant' | 'tone' | 'numberOfLines'> {
    team: Pick<Team, 'name' | 'colorHex'>;
    style?: StyleProp<ViewStyle>;
}

/** A team's colour never stands without its name. */
export function TeamLabel({ team, variant = 'bodyStrong', style, ...text }: TeamLabelProps): ReactNode {
    const { fontSize } = typography[variant];
    return (
        <View style={[styles.label, { gap: fontSize / 2 }, style]}>
            <Swatch color={team.colorHex} size={fontSize - 2} />
            <AppText variant={variant} style={styles.name} {...text}>
                {team.name}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
    name: { flexShrink: 1, minWidth: 0 },
});
