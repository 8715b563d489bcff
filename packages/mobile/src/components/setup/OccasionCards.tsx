import { OFFICIAL_ROLES } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { Card } from '../common';
import { DateField } from './DateField';
import { NameField } from './NameField';

/** What the record says of the occasion: where and when it was played, and who officiated. */
export function OccasionCards(): ReactNode {
    const { t } = useWords();
    return (
        <>
            <Card title={t('setup.details.title')}>
                <NameField name="tournament" next="venue" label={t('setup.details.tournament')} />
                <NameField name="venue" next="officials.0" label={t('setup.details.venue')} />
                <DateField />
            </Card>
            <Card title={t('setup.officials')}>
                {OFFICIAL_ROLES.map((role, index) => (
                    <NameField
                        key={index}
                        name={`officials.${index}`}
                        next={index + 1 < OFFICIAL_ROLES.length ? `officials.${index + 1}` : undefined}
                        label={t(`polo.official.${role}`) + (role === 'umpire' ? ` ${index + 1}` : '')}
                        testID={`official-${index + 1}`}
                    />
                ))}
            </Card>
        </>
    );
}
