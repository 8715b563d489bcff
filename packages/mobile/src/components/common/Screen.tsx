import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboard } from '../../hooks/useKeyboard';
import { board, size, space, useAppTheme } from '../../styles/theme';
import { ClockPill } from '../clock/ClockPill';
import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';
import { OnBoard } from './OnBoard';

/** Below this width, a title, the clock and the actions do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 480;

interface ScreenProps extends HeaderProps, PropsWithChildren {
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** More of the navy header, under its bar. */
    hero?: ReactNode;
    /** The main actions, fixed above the keyboard and the home bar. */
    footer?: ReactNode;
    /** False where the children scroll by themselves, as a list does. */
    scrolls?: boolean;
    /** Leaves room for `Columns` in a wide window. */
    wide?: boolean;
}

/** The frame of every screen but Live: navy header with the running clock, a centred column, and a footer. */
export function Screen({ title, parent, actions, hero, footer, scrolls = true, wide, children }: ScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const keyboard = useKeyboard();
    const isFocused = useIsFocused();
    const { width } = useWindowDimensions();
    const hasClockRow = actions !== undefined && width < MIN_SINGLE_ROW_WIDTH;
    const column = [styles.column, { maxWidth: wide ? size.twoColumns : size.column }];
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };
    // The tab bar and the keyboard each cover the home bar.
    const bottomInset = parent === undefined || keyboard.isOpen ? 0 : insets.bottom;
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
            <OnBoard>
                <View style={[styles.top, sides, { paddingTop: insets.top }]}>
                    <View style={column}>
                        <Header title={title} parent={parent}>
                            {isFocused && !hasClockRow && <ClockPill />}
                            {actions}
                        </Header>
                        {isFocused && hasClockRow && <ClockPill isFullWidth />}
                        {hero}
                    </View>
                </View>
            </OnBoard>
            {scrolls ? (
                <FormScrollView contentContainerStyle={[sides, !footer && { paddingBottom: bottomInset }]}>
                    <View style={[column, styles.content]}>{children}</View>
                </FormScrollView>
            ) : (
                <View style={[styles.fill, sides]}>
                    <View style={[styles.fill, column]}>{children}</View>
                </View>
            )}
            {footer && (
                <View
                    style={[
                        styles.footer,
                        keyboard.needsCompactLayout && styles.hidden,
                        sides,
                        { paddingBottom: bottomInset, backgroundColor: colors.surface, borderColor: colors.hairline },
                    ]}
                >
                    <View style={[column, styles.footerContent]}>{footer}</View>
                </View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    top: { backgroundColor: board.navy },
    column: { width: '100%', alignSelf: 'center' },
    content: { gap: space.md, padding: space.md },
    footer: { borderTopWidth: 1 },
    hidden: { display: 'none' },
    footerContent: { gap: space.sm, maxWidth: size.column, padding: space.md },
});
