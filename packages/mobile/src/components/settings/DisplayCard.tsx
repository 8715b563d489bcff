import type { ReactNode } from 'react';
import { APPEARANCES } from '../../db/settings';
import { useSettings, useWords } from '../../state/settings';
import { Card, InlineError, Segmented, SwitchRow } from '../common';
import { useSaveSetting } from './useSaveSetting';

export function DisplayCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const { save, error } = useSaveSetting();
    return (
        <Card title={t('settings.screen')}>
            <Segmented
                label={t('settings.appearance.label')}
                segments={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
                value={settings.appearance}
                onChange={(appearance) => save({ appearance })}
            />
            <SwitchRow
                label={t('settings.keepAwake.label')}
                detail={t('settings.keepAwake.detail')}
                value={settings.keepAwake}
                onChange={(keepAwake) => save({ keepAwake })}
            />
            <InlineError message={error} />
        </Card>
    );
}
