import { RANGES } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { Button, ChoiceGrid, Sheet } from '../common';
import { handicapText } from './lineupValues';

const { min, max } = RANGES.handicap;
const CHOICES = Array.from({ length: max - min + 1 }, (_, step) => ({ value: min + step, label: handicapText(min + step) }));

interface HandicapSheetProps {
    player: string;
    value: number | null;
    onChoose: (handicap: number | null) => void;
    onClose: () => void;
}

export function HandicapSheet({ player, value, onChoose, onClose }: HandicapSheetProps): ReactNode {
    const { t } = useWords();
    const choose = (handicap: number | null): void => {
        onChoose(handicap);
        onClose();
    };
    return (
        <Sheet title={t('lineups.handicap')} subtitle={player} onClose={onClose}>
            <ChoiceGrid label={t('lineups.handicap')} choices={CHOICES} columns={5} value={value} onChange={choose} />
            <Button kind="tonal" label={t('lineups.unknown')} onPress={() => choose(null)} />
        </Sheet>
    );
}
