import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChukkerStrip } from './ChukkerStrip';
import { ControlPad } from './ControlPad';
import type { LiveProps } from './liveProps';
import { OfferSlot } from './OfferSlot';
import { PhaseBanner } from './PhaseBanner';
import { Scores } from './Scores';
import { Stage } from './Stage';

export function PhoneBoard(props: LiveProps): ReactNode {
    const { match, clock, metrics } = props;
    const isEnded = clock.chukker.phase === 'ended';
    return (
        <View style={{ flex: 1, gap: metrics.gap }}>
            <ChukkerStrip count={match.chukkerCount} current={clock.chukker} />
            <PhaseBanner clock={clock} />
            {isEnded && <Scores {...props} />}
            <Stage {...props} />
            <OfferSlot {...props} />
            {!isEnded && <Scores {...props} />}
            <ControlPad {...props} />
        </View>
    );
}
