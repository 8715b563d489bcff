import { SIDES, type Side } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { KnownName } from '../../db/store';
import { filterSuggestions } from '../suggestions/filterSuggestions';
import { SuggestionChips } from '../suggestions/SuggestionChips';
import { handicapText, type LineupForm } from './lineupValues';

interface PlayerSuggestionsProps {
    form: LineupForm;
    /** The row's path in the form. */
    path: `${Side}.${number}`;
    fieldLabel: string;
    knownPlayers: readonly KnownName[];
}

/** Earlier players who are in neither line-up yet. Selecting one fills in the name and the latest handicap. */
export function PlayerSuggestions({ form, path, fieldLabel, knownPlayers }: PlayerSuggestionsProps): ReactNode {
    const text = useWatch({ control: form.control, name: `${path}.name` });
    const [selectedName, setSelectedName] = useState<string | null>(null);
    if (text === selectedName) return null;

    const listedNames = SIDES.flatMap((side) => form.getValues(side)).map((row) => row.name);
    const selectPlayer = ({ name, handicap }: KnownName): void => {
        setSelectedName(name);
        form.setValue(`${path}.name`, name, { shouldValidate: true });
        if (handicap !== null) form.setValue(`${path}.handicap`, handicapText(handicap), { shouldValidate: true });
    };
    return (
        <SuggestionChips
            fieldLabel={fieldLabel}
            suggestions={filterSuggestions(knownPlayers, text, listedNames)}
            onSelect={selectPlayer}
        />
    );
}
