import type { ReactNode } from 'react';
import { useCore } from '../../state/core';
import { useSettings, useWords } from '../../state/settings';
import { AppText, Button, Card, InlineError, SwitchRow } from '../common';
import { NumberSetting } from './NumberSetting';
import { useSaveSetting } from './useSaveSetting';

export function SoundCard(): ReactNode {
    const { t } = useWords();
    const { timekeeper } = useCore();
    const settings = useSettings();
    const { save, error } = useSaveSetting();
    return (
        <Card title={t('settings.bells')}>
            <SwitchRow
                label={t('settings.sound.label')}
                detail={t(settings.sound ? 'settings.sound.detail' : 'live.sound.isOff')}
                value={settings.sound}
                onChange={(sound) => save({ sound })}
            />
            <InlineError message={error} />
            <NumberSetting name="beepSeconds" />
            <Button kind="tonal" icon="bell-ring" label={t('live.sound.test')} onPress={() => timekeeper.ring('firstBell')} />
            <AppText variant="small" tone="muted" centered>
                {t('live.sound.warning')}
            </AppText>
        </Card>
    );
}
