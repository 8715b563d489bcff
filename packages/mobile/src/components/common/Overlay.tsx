import { createContext, useContext, useDeferredValue, useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { moveScreenReaderFocus } from '../../services/screenReader';
import { Signal, useSignal } from '../../state/signal';
import { useAppTheme } from '../../styles/theme';
import { GuardedPortal } from '../shell/GuardedPortal';
import { getLastPressedControl } from './Tap';

/** The open overlays' ids, the topmost last. */
export const OverlaysContext = createContext(new Signal<readonly string[]>([]));

/** Hides its children from screen readers and the Tab key while an overlay covers them, then restores the focus. */
export function Coverable({ id, children }: PropsWithChildren<{ id?: string }>): ReactNode {
    const isCovered = useSignal(useContext(OverlaysContext)).at(-1) !== id;

    useEffect(() => {
        if (!isCovered) return undefined;
        const opener = getLastPressedControl();
        return () => moveScreenReaderFocus(opener);
    }, [isCovered]);

    return (
        // A collapsable view exists natively only while `aria-hidden`, so each overlay would detach and reattach every screen.
        <View collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }} style={styles.fill}>
            {children}
        </View>
    );
}

/** With `isDeferred`, mounts `children` in a later, interruptible render. */
function DeferrableMount({ isDeferred, children }: PropsWithChildren<{ isDeferred: boolean }>): ReactNode {
    const isMounted = useDeferredValue(true, !isDeferred);
    return isMounted && children;
}

interface OverlayProps extends PropsWithChildren {
    /** A tap outside. */
    onDismiss: () => void;
    /** Android's back button, where it should do something else. */
    onBack?: () => void;
    isDeferred?: boolean;
}

/** A layer over the screens. It is no native modal, so the bell's flash still shows above it. */
export function Overlay({ onDismiss, onBack = onDismiss, isDeferred = false, children }: OverlayProps): ReactNode {
    const { colors } = useAppTheme();
    const overlays = useContext(OverlaysContext);
    const id = useId();
    useBackButton(onBack);

    useEffect(() => {
        Keyboard.dismiss();
        overlays.set([...overlays.get(), id]);
        return () => overlays.set(overlays.get().filter((other) => other !== id));
    }, [overlays, id]);

    return (
        <GuardedPortal>
            <DeferrableMount isDeferred={isDeferred}>
                <Coverable id={id}>
                    <Pressable
                        aria-hidden
                        accessible={false}
                        tabIndex={-1}
                        onPress={onDismiss}
                        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                    />
                    {children}
                </Coverable>
            </DeferrableMount>
        </GuardedPortal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
