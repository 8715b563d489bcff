import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { Stepper, type StepperProps } from '../common';
import { NUMBERS, stepNumber, type NumberName } from './numberText';

interface NumberStepperProps extends Omit<StepperProps, 'label' | 'unit' | 'onDecrease' | 'onIncrease'> {
    name: NumberName;
    value: string;
    onStep: (text: string) => void;
}

/** One of the clock's numbers, the same in a match's form and in Settings. */
export function NumberStepper({ name, value, onStep, ...rest }: NumberStepperProps): ReactNode {
    const { t } = useWords();
    const { unit } = NUMBERS[name];
    const step = (direction: -1 | 1): (() => void) | undefined => {
        const text = stepNumber(name, value, direction);
        return text === null ? undefined : () => onStep(text);
    };
    return (
        <Stepper
            label={t(`setup.numbers.${name}`)}
            unit={unit === 'count' ? undefined : t(`setup.units.${unit}`)}
            inputMode={unit === 'minutes' ? 'decimal' : 'numeric'}
            value={value}
            onDecrease={step(-1)}
            onIncrease={step(1)}
            {...rest}
        />
    );
}
