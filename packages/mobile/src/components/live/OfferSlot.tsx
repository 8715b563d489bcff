import { openPenalty } from '@campana/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../state/settings';
import { EndingButtons, endingsOf } from './EndingButtons';
import type { LiveProps } from './liveProps';
import { Notice } from './Notice';
import { OpenPenaltyRow } from './OpenPenaltyRow';
import { useNotice } from './useNotice';

/** Holds notices, the open penalty and "Close now". It takes its height from the clock, never from the buttons. */
export function OfferSlot(props: LiveProps): ReactNode {
    const { match, clock, metrics } = props;
    const notice = useNotice(props);
    const endings = endingsOf(clock, useWords());
    const hasEndings = endings.length > 0;
    // A short screen fits two rows, so there the penalty waits until the notice is dismissed.
    const isFull = metrics.scoreSize === null && notice !== null && hasEndings;
    const penalty = isFull ? undefined : openPenalty(match);
    if (!notice && !penalty && !hasEndings) return null;
    return (
        <View style={{ gap: metrics.gap }}>
            {notice && <Notice {...notice} />}
            {penalty && <OpenPenaltyRow {...props} penalty={penalty} />}
            {hasEndings && <EndingButtons {...props} endings={endings} />}
        </View>
    );
}
