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
const ICON_AND_PADDING_WIDTH = 58;
const AVERAGE_CHARACTER_WIDTH = { large: 10, regular: 7.5 };

/** Large if `label` fits `width` in one line, regular if it fits in two. */
function selectSize(label: string, width: number): NonNullable<ButtonProps['size']> {
    const widthPerCharacter = (width - ICON_AND_PADDING_WIDTH) / label.length;
    if (widthPerCharacter >= AVERAGE_CHARACTER_WIDTH.large) return 'large';
    return 2 * widthPerCharacter >= AVERAGE_CHARACTER_WIDTH.regular ? 'regular' : 'small';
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
    const size = selectSize(label, 2 * metrics.goalWidth * (isBesideEventButton ? PRO_WIDTH_RATIO : 1));
    return (
        <Button
            testID="clock-toggle"
            label={label}
            icon={size === 'large' ? move.icon : undefined}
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
