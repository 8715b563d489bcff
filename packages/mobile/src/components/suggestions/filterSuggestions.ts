import { nameKey } from '@campana/rules';
import { searchKeys } from '../../db/search';
import type { KnownName } from '../../db/store';

const MAX_SUGGESTION_COUNT = 24;

/** The `names` that contain every word of `text`, in their original order. Blank `text` matches all. */
export function filterSuggestions(names: readonly KnownName[], text: string, excludedNames: readonly string[]): KnownName[] {
    const wordKeys = searchKeys(text);
    const excludedKeys = excludedNames.map(nameKey);
    return names
        .filter(({ key }) => !excludedKeys.includes(key) && wordKeys.every((wordKey) => key.includes(wordKey)))
        .slice(0, MAX_SUGGESTION_COUNT);
}
