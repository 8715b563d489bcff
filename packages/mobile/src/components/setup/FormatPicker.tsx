import { FORMATS } from '@campana/rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWords } from '../../state/settings';
import { AppText, Segmented } from '../common';
import type { SetupValues } from './setupValues';

export function FormatPicker(): ReactNode {
    const { t } = useWords();
    const {
        field: { value, onChange },
    } = useController<SetupValues, 'format'>({ name: 'format' });
    const segments = FORMATS.map((format) => ({ value: format, label: t(`polo.format.${format}`), testID: `format-${format}` }));
    return (
        <>
            <Segmented label={t('setup.format.label')} segments={segments} value={value} onChange={onChange} />
            <AppText variant="small" tone="muted" centered>
                {t(`setup.format.${value}`)}
            </AppText>
        </>
    );
}
