import { LIMITS, tidyName } from '@campana/rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWords } from '../../state/settings';
import { TextField, type TextFieldProps } from '../common';
import type { NamePath, SetupValues } from './setupValues';
import { useReturnKey, type TypedPath } from './useReturnKey';

interface NameFieldProps extends Pick<TextFieldProps, 'label' | 'testID' | 'containerStyle'> {
    name: NamePath;
    next?: TypedPath;
    /** A further rule, which returns its error. */
    check?: (values: SetupValues) => string | undefined;
    /** Another field whose rule depends on this one. */
    affects?: NamePath;
}

export function NameField({ name, next, check, affects, ...rest }: NameFieldProps): ReactNode {
    const { t } = useWords();
    const validate = (text: string, values: SetupValues): string | undefined => {
        const { length } = tidyName(text);
        return length > LIMITS.nameLength ? t('setup.tooLong', { limit: LIMITS.nameLength, length }) : check?.(values);
    };
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<SetupValues, NamePath>({ name, rules: { validate, deps: affects } });
    const returnKey = useReturnKey(next);
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            {...returnKey}
            {...rest}
        />
    );
}
