import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

interface TaskProgressProps {
    label: string;
    /** From 0 to 100. Null renders nothing. */
    percent: number | null;
}

export function TaskProgress({ label, percent }: TaskProgressProps): ReactNode {
    const { colors } = useAppTheme();
    if (percent === null) return null;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.progress}
        >
            <AppText variant="small" tone="muted">{`${label} · ${percent}%`}</AppText>
            <View style={[styles.track, { backgroundColor: colors.tint }]}>
                <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: space.xs, paddingVertical: space.xs },
    track: { height: 6, borderRadius: radius.sm },
});
