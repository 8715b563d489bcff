import { createMatch, LIMITS, type Match, type MatchSetup } from '@campana/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SetupForm } from '../components/setup/SetupForm';
import { blankSetup } from '../components/setup/setupValues';
import { dayOf } from '../i18n/dates';
import type { TextKey } from '../i18n/words';
import { useCore } from '../state/core';
import { matchHref } from '../state/navigation';
import { useWords } from '../state/settings';

export function NewMatchScreen(): ReactNode {
    const { t } = useWords();
    const { library, timekeeper, settings } = useCore();
    const [initial] = useState(() => blankSetup(settings.get(), dayOf(new Date(timekeeper.now()))));
    const [problem, setProblem] = useState<TextKey>();

    const create = async (setup: MatchSetup): Promise<Match | null> => {
        const verdict = createMatch(setup, timekeeper.context());
        if (!verdict.ok) {
            setProblem(`refusals.${verdict.refusal.code}`);
            return null;
        }
        try {
            await library.add(verdict.match);
            return verdict.match;
        } catch {
            setProblem('common.saveFailed');
            return null;
        }
    };

    return (
        <SetupForm
            title={t('setup.title')}
            parent="/"
            initial={initial}
            action={{ label: t('common.screens.lineups'), trailingIcon: 'arrow-right' }}
            error={problem && t(problem, LIMITS)}
            save={create}
            onSaved={({ id }) => router.replace(matchHref(id, 'lineups'))}
        />
    );
}
