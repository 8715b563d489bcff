import { OFFICIAL_ROLES } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWords } from '../../state/settings';
import { useKnownNames } from '../../state/useKnownNames';
import { Card } from '../common';
import { DateField } from './DateField';
import { NameField } from './NameField';
import type { SetupValues } from './setupValues';

function OfficialsCard(): ReactNode {
    const { t } = useWords();
    const knownOfficials = useKnownNames('official').data;
    const officials = useWatch<SetupValues, 'officials'>({ name: 'officials' });
    // Blank fields would all show the same suggestions, so only the first one does.
    const hasSuggestions = (index: number): boolean => officials[index] !== '' || index === officials.indexOf('');
    return (
        <Card title={t('setup.officials')}>
            {OFFICIAL_ROLES.map((role, index) => (
                <NameField
                    key={index}
                    name={`officials.${index}`}
                    next={index + 1 < OFFICIAL_ROLES.length ? `officials.${index + 1}` : undefined}
                    label={t(`polo.official.${role}`) + (role === 'umpire' ? ` ${index + 1}` : '')}
                    testID={`official-${index + 1}`}
                    knownNames={hasSuggestions(index) ? knownOfficials : undefined}
                    excludedNames={officials}
                />
            ))}
        </Card>
    );
}

/** What the record says of the occasion: where and when it was played, and who officiated. */
export function OccasionCards(): ReactNode {
    const { t } = useWords();
    const knownTournaments = useKnownNames('tournament').data;
    const knownVenues = useKnownNames('venue').data;
    return (
        <>
            <Card title={t('setup.details.title')}>
                <NameField name="tournament" next="venue" label={t('setup.details.tournament')} knownNames={knownTournaments} />
                <NameField name="venue" next="officials.0" label={t('setup.details.venue')} knownNames={knownVenues} />
                <DateField />
            </Card>
            <OfficialsCard />
        </>
    );
}
