import type { Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/dates';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { ListRow, Sheet } from '../common';

interface MatchOptionsSheetProps {
    match: Match;
    onDelete: (match: Match) => void;
    onClose: () => void;
}

export function MatchOptionsSheet({ match, onDelete, onClose }: MatchOptionsSheetProps): ReactNode {
    const words = useWords();
    const choose = (act: (match: Match) => void): void => {
        onClose();
        act(match);
    };
    return (
        <Sheet title={matchTitle(match, words)} subtitle={formatDay(match.date, words.language, 'medium')} onClose={onClose}>
            <ListRow
                icon="trash-can-outline"
                label={words.t('matches.delete.action')}
                isDestructive
                onPress={() => choose(onDelete)}
            />
        </Sheet>
    );
}
