import { nameKey, SIDES } from '@campana/rules';
import { useCallback } from 'react';
import { LANGUAGES } from '../db/settings';
import type { KnownName, MatchStore, NameKind } from '../db/store';
import { wordsIn } from '../i18n/words';
import { useStoreQuery, type StoreQueryState } from './useStoreQuery';

/** True for "Team A" and the other names that set-up gives to a team left unnamed. They identify no real team. */
export const isDefaultTeamName = (name: string): boolean =>
    LANGUAGES.some((language) =>
        SIDES.some((side) => nameKey(wordsIn(language).t('setup.teams.name', { side })) === nameKey(name))
    );

async function listRealNames(store: MatchStore, kind: NameKind): Promise<KnownName[]> {
    const names = await store.listNames(kind);
    return kind === 'team' ? names.filter(({ name }) => !isDefaultTeamName(name)) : names;
}

/** The names of `kind` in the stored matches, most recently used first. */
export const useKnownNames = (kind: NameKind): StoreQueryState<KnownName[]> =>
    useStoreQuery(useCallback((store) => listRealNames(store, kind), [kind]));
