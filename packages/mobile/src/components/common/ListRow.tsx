import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

export interface ListRowProps extends Omit<TapProps, 'children' | 'style'> {
    icon: IconName;
    detail?: string;
    /** Shows a chevron: the row opens another screen. */
    leadsOn?: boolean;
    isDestructive?: boolean;
}

/** A row of a menu or of Settings. */
export function ListRow({ icon, label, detail, leadsOn, isDestructive, ...rest }: ListRowProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Tap label={label} accessibilityHint={detail} style={styles.row} {...rest}>
            <Icon name={icon} color={isDestructive ? colors.error : colors.muted} />
            <View style={styles.words}>
                <AppText variant="bodyStrong" tone={isDestructive ? 'error' : 'text'}>
                    {label}
                </AppText>
                {detail !== undefined && (
                    <AppText variant="small" tone="muted">
                        {detail}
                    </AppText>
                )}
            </View>
            {leadsOn && <Icon name="chevron-right" color={colors.muted} />}
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.lg,
        minHeight: size.target + space.xs,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
});
