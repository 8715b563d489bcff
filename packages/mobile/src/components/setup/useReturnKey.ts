import { useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ClockNumber } from './numberText';
import type { NamePath, SetupValues } from './setupValues';

export type TypedPath = NamePath | ClockNumber;

/** Return moves on to the next field, and from the last one puts the keyboard away. */
export function useReturnKey(next?: TypedPath): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    const { setFocus } = useFormContext<SetupValues>();
    if (next === undefined) return { returnKeyType: 'done' };
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) };
}
