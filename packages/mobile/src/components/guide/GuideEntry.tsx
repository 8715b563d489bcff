import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { AppText } from '../common';

interface GuideEntryProps extends PropsWithChildren {
    name: string;
    meaning: string;
}

/** A term and its meaning. `children` is an optional control at the end of the row. */
export function GuideEntry({ name, meaning, children }: GuideEntryProps): ReactNode {
    return (
        <View style={styles.entry}>
            <View accessible style={styles.text}>
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText tone="muted">{meaning}</AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1 },
});
