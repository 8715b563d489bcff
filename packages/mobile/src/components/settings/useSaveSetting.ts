import { useState } from 'react';
import type { AppSettings } from '../../db/settings';
import { useChangeSettings, useWords } from '../../state/settings';

interface SaveSetting {
    readonly save: (change: Partial<AppSettings>) => Promise<boolean>;
    /** Set while the latest change could not be saved, to show beside its control. */
    readonly error: string | undefined;
}

export function useSaveSetting(): SaveSetting {
    const { t } = useWords();
    const changeSettings = useChangeSettings();
    const [hasFailed, setHasFailed] = useState(false);
    const save = async (change: Partial<AppSettings>): Promise<boolean> => {
        const isSaved = await changeSettings(change);
        setHasFailed(!isSaved);
        return isSaved;
    };
    return { save, error: hasFailed ? t('common.saveFailed') : undefined };
}
