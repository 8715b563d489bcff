import { memo, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { useBounceGuard } from '../../state/useBounceGuard';
import { useBellGuard } from '../clock/useBellGuard';
import { Button, type ButtonProps } from '../common';
import type { LiveProps } from './liveProps';
import type { LiveControls } from './useLiveControls';

/** In order of precedence: the first that the match allows is the way forward. */
const MOVES = [
    { type: 'pause', label: 'live.pause', icon: 'pause' },
    { type: 'start', label: 'live.start', icon: 'play' },
    { type: 'startNextChukker', label: 'live.startChukker', icon: 'play' },
    { type: 'addExtraChukker', label: 'live.extraChukker', icon: 'star' },
    { type: 'finishMatch', label: 'live.finishMatch', icon: 'flag-checkered' },
] as const;

/** The share of the row that is left beside PRO Mode's Event button. */
const PRO_WIDTH_RATIO = 0.6;
const PADDING_WIDTH = 24;
const ICON_WIDTH = 34;
const AVERAGE_CHARACTER_WIDTH = { large: 10, regular: 9.5 };

/** Large if `label` fits `width` in one line, and regular if it fits in two. The icon is dropped first. */
function fitLabel(label: string, width: number): { size: ButtonProps['size']; hasIcon: boolean } {
    const textWidth = width - PADDING_WIDTH;
    const spareWidth = textWidth - label.length * AVERAGE_CHARACTER_WIDTH.large;
    if (spareWidth >= 0) return { size: 'large', hasIcon: spareWidth >= ICON_WIDTH };
    const fitsTwoLines = label.length * AVERAGE_CHARACTER_WIDTH.regular <= 2 * textWidth;
    return { size: fitsTwoLines ? 'regular' : 'small', hasIcon: false };
}

interface MainButtonProps extends Pick<LiveProps, 'clock' | 'metrics'>, Pick<LiveControls, 'run'> {
    isBesideEventButton: boolean;
}

export const MainButton = memo(function MainButton({ clock, metrics, run, isBesideEventButton }: MainButtonProps): ReactNode {
    const { t } = useWords();
    const { chukker, offers } = clock;
    const isJustAfterBell = useBellGuard(chukker);
    const { isGuarded, startGuard } = useBounceGuard();
    const move = MOVES.find(({ type }) => offers[type]);
    if (!move) return null;
    const label = t(move.label, { number: chukker.number + 1 });
    const { size, hasIcon } = fitLabel(label, 2 * metrics.goalWidth * (isBesideEventButton ? PRO_WIDTH_RATIO : 1));
    return (
        <Button
            testID="clock-toggle"
            label={label}
            icon={hasIcon ? move.icon : undefined}
            kind={move.type === 'pause' ? 'primary' : 'accent'}
            size={size}
            guarded={isGuarded || (chukker.phase === 'ended' && isJustAfterBell)}
            onPress={() => {
                void run({ type: move.type });
                startGuard();
            }}
            style={{ flex: 3 }}
        />
    );
});
