import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { useBellGuard } from '../clock/useBellGuard';
import { Button } from '../common';
import type { LiveProps } from './liveProps';

/** In order of precedence: the first that the match allows is the way forward. */
const MOVES = [
    { type: 'pause', label: 'live.pause', icon: 'pause' },
    { type: 'start', label: 'live.start', icon: 'play' },
    { type: 'startNextChukker', label: 'live.startChukker', icon: 'play' },
    { type: 'addExtraChukker', label: 'live.extraChukker', icon: 'star' },
    { type: 'finishMatch', label: 'live.finishMatch', icon: 'flag-checkered' },
] as const;

export function MainButton({ clock, controls, metrics }: LiveProps): ReactNode {
    const { t } = useWords();
    const { chukker, offers } = clock;
    const isJustAfterBell = useBellGuard(chukker);
    const move = MOVES.find(({ type }) => offers[type]);
    if (!move) return null;
    const label = t(move.label, { number: chukker.number + 1 });
    return (
        <Button
            testID="clock-toggle"
            label={label}
            icon={move.icon}
            kind={move.type === 'pause' ? 'primary' : 'accent'}
            size={label.length > 20 && metrics.goalWidth < 220 ? 'regular' : 'large'}
            guarded={chukker.phase === 'ended' && isJustAfterBell}
            onPress={() => controls.run({ type: move.type })}
            style={{ flex: 3 }}
        />
    );
}
