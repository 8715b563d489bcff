import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboard } from '../../hooks/useKeyboard';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { ClockStrip } from '../clock/ClockStrip';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface SheetProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    onClose: () => void;
    /** Shows a back arrow, for a sheet with steps. Android's back button follows it. */
    onBack?: () => void;
    footer?: ReactNode;
    /** Takes the whole height, so that choices stay where they are as more of a form appears. */
    isTall?: boolean;
    /** Lets the screen underneath paint its own update first. */
    isDeferred?: boolean;
}

/**
 * Open for as long as it is mounted, under the running clock and its controls.
 * It draws through a portal, one render late: a text field's state must live in a component among its children.
 */
export function Sheet({ title, subtitle, onClose, onBack, footer, isTall, isDeferred, children }: SheetProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const keyboard = useKeyboard();
    const safeAreaStyle = {
        width: useWindowDimensions().width - insets.left - insets.right,
        marginLeft: insets.left,
        marginRight: insets.right,
        paddingBottom: keyboard.isOpen ? 0 : insets.bottom,
    };
    return (
        <Overlay onDismiss={onClose} onBack={onBack} isDeferred={isDeferred}>
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View style={{ minHeight: insets.top + space.sm }}>{!keyboard.needsCompactLayout && <ClockStrip />}</View>
                <View
                    role="dialog"
                    aria-label={title}
                    // VoiceOver's escape gesture bubbles through native parents only.
                    collapsable={false}
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        isTall && styles.tall,
                        safeAreaStyle,
                        { backgroundColor: colors.surface, borderColor: colors.hairline },
                    ]}
                >
                    <View style={[styles.header, !onBack && styles.indented, keyboard.needsCompactLayout && styles.hidden]}>
                        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
                        <View style={styles.titles}>
                            <OverlayTitle title={title} style={styles.title} />
                            {subtitle !== undefined && (
                                <AppText tone="muted" numberOfLines={1} style={styles.title}>
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    </View>
                    <FormScrollView alwaysBounceVertical={false}>
                        <View style={[styles.content, { paddingBottom: footer ? space.sm : space.lg }]}>{children}</View>
                    </FormScrollView>
                    {footer && <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>}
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
        maxWidth: size.column,
        borderWidth: 1,
        borderBottomWidth: 0,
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
        paddingVertical: space.sm,
    },
    title: { flexShrink: 1 },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md, borderTopWidth: 1 },
    hidden: { display: 'none' },
});
