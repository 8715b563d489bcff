import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles/theme';
import { AppText, SectionTitle } from '../../common';

interface FieldProps extends PropsWithChildren {
    title: string;
    aside?: string;
}

export function Field({ title, aside, children }: FieldProps): ReactNode {
    return (
        <View style={styles.field}>
            <View style={styles.heading}>
                <SectionTitle style={styles.title}>{title}</SectionTitle>
                {aside !== undefined && (
                    <AppText variant="small" tone="muted" numberOfLines={1} style={styles.aside}>
                        {aside}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
    title: { flexShrink: 1 },
    aside: { flex: 1, textAlign: 'right' },
});
