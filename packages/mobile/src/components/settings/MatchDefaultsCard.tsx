import type { ReactNode } from 'react';
import { useSettings, useWords } from '../../state/settings';
import { AppText, Card, InlineError } from '../common';
import { LastChukkerPicker } from '../setup/LastChukkerPicker';
import { ModePicker } from '../setup/ModePicker';
import { CLOCK_NUMBERS } from '../setup/numberText';
import { NumberSetting } from './NumberSetting';
import { useSaveSetting } from './useSaveSetting';

export function MatchDefaultsCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const modeSetting = useSaveSetting();
    const graceSetting = useSaveSetting();
    return (
        <Card title={t('settings.defaults.title')}>
            <AppText variant="small" tone="muted">
                {t('settings.defaults.detail')}
            </AppText>
            <ModePicker testID="setting-mode" value={settings.mode} onChange={(mode) => modeSetting.save({ mode })} />
            <InlineError message={modeSetting.error} />
            {CLOCK_NUMBERS.map((name) => (
                <NumberSetting key={name} name={name} />
            ))}
            <LastChukkerPicker
                value={settings.lastChukkerGrace}
                onChange={(lastChukkerGrace) => graceSetting.save({ lastChukkerGrace })}
            />
            <InlineError message={graceSetting.error} />
        </Card>
    );
}
