import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBounceGuard } from '../../state/useBounceGuard';
import { OverlaysContext } from '../common/Overlay';

/** Blocks touches just after an overlay opens or closes, when a double tap would hit a control that has only just appeared. */
export function BounceBlocker(): ReactNode {
    const overlays = useContext(OverlaysContext);
    const { isGuarded, startGuard } = useBounceGuard();
    useEffect(() => overlays.subscribe(startGuard), [overlays, startGuard]);
    return isGuarded && <View aria-hidden collapsable={false} testID="bounce-blocker" style={StyleSheet.absoluteFill} />;
}
