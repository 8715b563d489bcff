import { progressionOf, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { chukkerName } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { FilterChips } from './FilterChips';

interface PeriodPickerProps {
    match: Match;
    /** Undefined selects the whole match. */
    chukkerNumber: number | undefined;
    onChange: (chukkerNumber: number | undefined) => void;
}

export function PeriodPicker({ match, chukkerNumber, onChange }: PeriodPickerProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const options = [
        { value: undefined, text: t('stats.period.match'), label: t('stats.period.wholeMatch') },
        ...progressionOf(match).map(({ chukkerNumber: value }) => ({
            value,
            text: `C${value}`,
            label: chukkerName(match, value, words),
        })),
    ];
    return <FilterChips groupLabel={t('stats.period.label')} options={options} selectedValue={chukkerNumber} onChange={onChange} />;
}
