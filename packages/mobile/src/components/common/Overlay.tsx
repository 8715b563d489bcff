import { createContext, useContext, useEffect, useEffectEvent, useId, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Signal, useSignal } from '../../state/signal';
import { useAppTheme } from '../../styles/theme';

/** The open overlays' ids, the topmost last. */
const OverlaysContext = createContext(new Signal<readonly string[]>([]));

/** Takes its children out of reach of screen readers and the Tab key while an overlay covers them. */
export function Coverable({ id, children }: PropsWithChildren<{ id?: string }>): ReactNode {
    const isCovered = useSignal(useContext(OverlaysContext)).at(-1) !== id;
    return (
        <View aria-hidden={isCovered} {...{ inert: isCovered }} style={styles.fill}>
            {children}
        </View>
    );
}

interface OverlayProps extends PropsWithChildren {
    /** A tap outside. */
    onDismiss: () => void;
    /** Android's back button, where it should do something else. */
    onBack?: () => void;
}

/** A layer over the screens. It is no native modal, so the bell's flash still shows above it. */
export function Overlay({ onDismiss, onBack = onDismiss, children }: OverlayProps): ReactNode {
    const { colors } = useAppTheme();
    const overlays = useContext(OverlaysContext);
    const id = useId();
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });

    useEffect(() => {
        Keyboard.dismiss();
        overlays.set([...overlays.get(), id]);
        const back = Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => handleBack()) : null;
        return () => {
            back?.remove();
            overlays.set(overlays.get().filter((other) => other !== id));
        };
    }, [overlays, id]);

    return (
        <Portal>
            <Coverable id={id}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onDismiss}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                />
                {children}
            </Coverable>
        </Portal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
