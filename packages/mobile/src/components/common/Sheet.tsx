import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { ClockStrip } from '../clock/ClockStrip';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    onClose: () => void;
    /** Shows a back arrow, for a sheet with steps. Android's back button follows it. */
    onBack?: () => void;
    footer?: ReactNode;
    /** Takes the whole height, so that choices stay where they are as more of a form appears. */
    isTall?: boolean;
}

/**
 * Open for as long as it is mounted, under the running clock and its controls.
 * It draws through a portal, one render late: a text field's state must live in a component among its children.
 */
export function Sheet({ title, subtitle, onClose, onBack, footer, isTall, children }: SheetProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <Overlay onDismiss={onClose} onBack={onBack}>
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View style={{ minHeight: insets.top + space.sm }}>
                    <ClockStrip />
                </View>
                <View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    style={[styles.sheet, isTall && styles.tall, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
                >
                    <View style={[styles.header, !onBack && styles.indented]}>
                        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
                        <View style={styles.titles}>
                            <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
                                {title}
                            </AppText>
                            {subtitle !== undefined && (
                                <AppText tone="muted" numberOfLines={1} style={styles.title}>
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    </View>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: size.column,
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
    },
    tall: { flexBasis: 820 },
    header: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
    indented: { paddingLeft: space.lg },
    titles: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: space.sm,
        paddingVertical: space.xs,
    },
    title: { flexShrink: 1 },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
