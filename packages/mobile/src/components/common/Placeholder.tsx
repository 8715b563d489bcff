import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { board, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PlaceholderProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message: string;
}

/** A screen's empty or error state. The children are the buttons that say what to do next. */
export function Placeholder({ icon, title, message, children }: PlaceholderProps): ReactNode {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
            <View style={styles.badge}>
                <Icon name={icon} size={44} color={board.amber} />
            </View>
            <AppText role="heading" aria-level={2} variant="title" centered>
                {title}
            </AppText>
            <AppText tone="muted" centered style={styles.message}>
                {message}
            </AppText>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
    badge: { padding: 22, marginBottom: space.md, borderRadius: 44, backgroundColor: board.panel },
    message: { maxWidth: 320 },
    actions: { gap: space.sm, minWidth: 200, marginTop: space.lg },
});
