import type { Match } from '@campana/rules';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { matchTitle } from '../../i18n/matchWords';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { useWords } from '../../state/settings';

interface MatchDeleting {
    /** Of a match that cannot be read, only the id is known. */
    readonly askToDelete: (match: Match | Pick<Match, 'id'>) => Promise<void>;
    readonly failure: string | null;
}

export function useDeleteMatch(): MatchDeleting {
    const words = useWords();
    const { library } = useCore();
    const { confirm } = useDialogs();
    const [hasFailed, setHasFailed] = useState(false);

    useFocusEffect(useCallback(() => setHasFailed(false), []));

    const askToDelete = useCallback<MatchDeleting['askToDelete']>(
        async (match) => {
            const { t } = words;
            const message =
                'teams' in match
                    ? t('matches.delete.message', { match: matchTitle(match, words) })
                    : t('matches.delete.unreadable');
            const isSure = await confirm({
                title: t('matches.delete.title'),
                message,
                label: t('common.delete'),
                isDestructive: true,
            });
            setHasFailed(false);
            if (isSure) await library.delete(match.id).catch(() => setHasFailed(true));
        },
        [words, library, confirm]
    );

    return { askToDelete, failure: hasFailed ? words.t('matches.delete.failed') : null };
}
