import type { MatchDigest, Period } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { FilterChips } from '../stats/FilterChips';

interface YearPickerProps {
    periods: readonly Period<MatchDigest>[];
    /** Null selects all time. */
    selectedLabel: string | null;
    onChange: (label: string | null) => void;
}

export function YearPicker({ periods, selectedLabel, onChange }: YearPickerProps): ReactNode {
    const { t } = useWords();
    const options = [
        { value: null, text: t('season.period.allTime') },
        ...periods.map(({ label }) => ({ value: label, text: label })),
    ];
    return (
        <FilterChips groupLabel={t('season.period.label')} options={options} selectedValue={selectedLabel} onChange={onChange} />
    );
}
