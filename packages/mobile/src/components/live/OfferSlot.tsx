import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../state/settings';
import { EndingButtons, endingsOf } from './EndingButtons';
import type { LiveProps } from './liveProps';
import { Notice } from './Notice';
import { useNotice } from './useNotice';

/** The one place for "Close now", other offers and notices. It takes its room from the clock, never from the buttons. */
export function OfferSlot(props: LiveProps): ReactNode {
    const notice = useNotice(props);
    const endings = endingsOf(props.clock, useWords());
    if (!notice && endings.length === 0) return null;
    return (
        <View style={{ gap: props.metrics.gap }}>
            {notice && <Notice {...notice} />}
            {endings.length > 0 && <EndingButtons {...props} endings={endings} />}
        </View>
    );
}
