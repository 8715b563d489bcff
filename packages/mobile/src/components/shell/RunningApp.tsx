import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RecoveryScreen } from '../../screens/RecoveryScreen';
import { CoreContext, type Core } from '../../state/core';
import { useSignal } from '../../state/signal';
import { board } from '../../styles/theme';
import { ClockLifecycle } from '../clock/ClockLifecycle';
import { CueFlash } from '../clock/CueFlash';
import { BounceBlocker } from './BounceBlocker';
import { DialogHost } from './DialogHost';
import { Presentation } from './Presentation';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: board.navy } };

/** The screens, with the clock and its flash above them all. */
export function RunningApp({ core }: { core: Core }): ReactNode {
    const { language, appearance } = useSignal(core.settings);
    return (
        <CoreContext value={core}>
            <Presentation language={language} appearance={appearance}>
                <GestureHandlerRootView>
                    <DialogHost>
                        <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={RecoveryScreen} />
                        <ClockLifecycle />
                    </DialogHost>
                    <BounceBlocker />
                    <CueFlash />
                </GestureHandlerRootView>
            </Presentation>
        </CoreContext>
    );
}
