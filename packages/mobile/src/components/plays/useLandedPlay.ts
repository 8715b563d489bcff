import { compareStamps, type Play } from '@campana/rules';
import { useState } from 'react';

function landedAmong(before: readonly Play[], after: readonly Play[]): Play | undefined {
    const earlier = new Map(before.map((play) => [play.id, play]));
    const lastKnown = after.findLastIndex((play) => earlier.has(play.id));
    return after.find((play, index) => {
        const old = earlier.get(play.id);
        return old ? compareStamps(old, play) !== 0 : play.manual || index < lastKnown;
    });
}

/** The latest play to be moved, added by hand or put back, as opposed to simply following the others. */
export function useLandedPlay(plays: readonly Play[]): Play | undefined {
    const [seen, setSeen] = useState<{ plays: readonly Play[]; landed?: Play }>({ plays });
    if (seen.plays !== plays) setSeen({ plays, landed: landedAmong(seen.plays, plays) ?? seen.landed });
    return seen.landed;
}
