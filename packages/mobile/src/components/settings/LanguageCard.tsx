import type { ReactNode } from 'react';
import { LANGUAGES, type Language } from '../../db/settings';
import { useWords } from '../../state/settings';
import { Card, InlineError, Segmented } from '../common';
import { useSaveSetting } from './useSaveSetting';

// Each in its own language, so that it can be found from the other.
const NAMES: Record<Language, string> = { es: 'Español', en: 'English' };
const SEGMENTS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));

export function LanguageCard(): ReactNode {
    const { t, language } = useWords();
    const { save, error } = useSaveSetting();
    return (
        <Card title={t('settings.language')}>
            <Segmented
                label={t('settings.language')}
                segments={SEGMENTS}
                value={language}
                onChange={(value) => save({ language: value })}
            />
            <InlineError message={error} />
        </Card>
    );
}
