import type { ReactNode } from 'react';
import { useSettings, useWords } from '../../state/settings';
import { AppText, Card, InlineError } from '../common';
import { ModePicker } from '../setup/ModePicker';
import { CLOCK_NUMBERS } from '../setup/numberText';
import { NumberSetting } from './NumberSetting';
import { useSaveSetting } from './useSaveSetting';

export function MatchDefaultsCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const { save, error } = useSaveSetting();
    return (
        <Card title={t('settings.defaults.title')}>
            <AppText variant="small" tone="muted">
                {t('settings.defaults.detail')}
            </AppText>
            <ModePicker testID="setting-mode" value={settings.mode} onChange={(mode) => save({ mode })} />
            <InlineError message={error} />
            {CLOCK_NUMBERS.map((name) => (
                <NumberSetting key={name} name={name} />
            ))}
        </Card>
    );
}
