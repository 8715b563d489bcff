import type { ReactNode } from 'react';
import type { ClockState } from '../../state/clockState';
import { useClockReading } from '../../state/ticking';
import { AppText, type AppTextProps } from '../common/AppText';

interface ClockDigitsProps extends AppTextProps {
    clock: ClockState;
}

/** The clock as a piece of text that redraws alone. */
export function ClockDigits({ clock, ...text }: ClockDigitsProps): ReactNode {
    const reading = useClockReading(clock);
    return (
        <AppText variant="figure" tone={reading.isGrace ? 'gold' : 'text'} {...text}>
            {reading.text}
        </AppText>
    );
}
