import { LIMITS, tidyName } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KnownName } from '../../db/store';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { TextField, type TextFieldProps } from '../common';
import { filterSuggestions } from '../suggestions/filterSuggestions';
import { SuggestionChips } from '../suggestions/SuggestionChips';
import type { NamePath, SetupValues } from './setupValues';
import { useReturnKey, type TypedPath } from './useReturnKey';

export interface NameFieldProps extends Pick<TextFieldProps, 'label' | 'testID'> {
    name: NamePath;
    next?: TypedPath;
    /** A further rule, which returns its error. */
    check?: (values: SetupValues) => string | undefined;
    /** Another field whose rule depends on this one. */
    affects?: NamePath;
    knownNames: readonly KnownName[] | undefined;
    /** Names that other fields already hold, and that are therefore not suggested. */
    excludedNames?: readonly string[];
    onSelectSuggestion?: (suggestion: KnownName) => void;
    /** A control beside the text input. */
    accessory?: ReactNode;
}

export function NameField(props: NameFieldProps): ReactNode {
    const { name, next, check, affects, knownNames = [], excludedNames = [], onSelectSuggestion, accessory, ...inputProps } = props;
    const { t } = useWords();
    const validateName = (text: string, values: SetupValues): string | undefined => {
        const { length } = tidyName(text);
        return length > LIMITS.nameLength ? t('setup.tooLong', { limit: LIMITS.nameLength, length }) : check?.(values);
    };
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<SetupValues, NamePath>({ name, rules: { validate: validateName, deps: affects } });
    const returnKey = useReturnKey(next);
    // The initial value or the last selected suggestion. Neither needs further suggestions.
    const [acceptedValue, setAcceptedValue] = useState(value);
    const isAccepted = value !== '' && value === acceptedValue;

    const selectSuggestion = (suggestion: KnownName): void => {
        onChange(suggestion.name);
        setAcceptedValue(suggestion.name);
        onSelectSuggestion?.(suggestion);
    };

    return (
        <View>
            <View style={styles.row}>
                <TextField
                    ref={ref}
                    value={value}
                    onChangeText={onChange}
                    onBlur={onBlur}
                    error={fieldState.error?.message}
                    autoCapitalize="words"
                    autoCorrect={false}
                    autoComplete="off"
                    containerStyle={styles.input}
                    {...returnKey}
                    {...inputProps}
                />
                {accessory}
            </View>
            <SuggestionChips
                fieldLabel={inputProps.label}
                suggestions={isAccepted ? [] : filterSuggestions(knownNames, value, excludedNames)}
                onSelect={selectSuggestion}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    input: { flex: 1 },
});
