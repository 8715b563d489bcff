import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { board, size, space } from '../../styles/theme';
import { AppText } from './AppText';

interface SwitchRowProps {
    label: string;
    detail?: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the drawn one is too small for a thumb. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={detail}
            onPress={() => onChange(!value)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
            <View style={styles.words}>
                <AppText variant="bodyStrong">{label}</AppText>
                {detail !== undefined && (
                    <AppText variant="small" tone="muted">
                        {detail}
                    </AppText>
                )}
            </View>
            <View aria-hidden {...{ inert: true }} style={styles.drawn}>
                <Switch value={value} color={board.amber} />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: size.target },
    pressed: { opacity: 0.65 },
    words: { flex: 1 },
    drawn: { pointerEvents: 'none' },
});
