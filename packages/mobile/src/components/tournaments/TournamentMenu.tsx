import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import type { TournamentContent } from '../../stats/tournamentContent';
import { Sheet } from '../common';
import { CsvExportRows } from '../export/CsvExportRows';

interface TournamentMenuProps {
    content: TournamentContent;
    onClose: () => void;
}

export function TournamentMenu({ content, onClose }: TournamentMenuProps): ReactNode {
    const { t } = useWords();
    const { periodLabel, fileName, matches } = content;
    const subtitle = `${periodLabel} · ${t('season.matchCount', { count: matches.length })}`;
    return (
        <Sheet title={t('common.more')} subtitle={subtitle} onClose={onClose}>
            <CsvExportRows fileName={fileName} matchIds={matches.map(({ id }) => id)} />
        </Sheet>
    );
}
