import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import type { TournamentContent } from '../../stats/tournamentContent';
import { IconButton, Sheet } from '../common';
import { CsvExportRows } from '../export/CsvExportRows';

export function TournamentMenu({ content }: { content: TournamentContent }): ReactNode {
    const { t } = useWords();
    const [isOpen, setIsOpen] = useState(false);
    const { periodLabel, fileName, matches } = content;
    const subtitle = `${periodLabel} · ${t('season.matchCount', { count: matches.length })}`;
    return (
        <>
            <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={t('common.more')} subtitle={subtitle} onClose={() => setIsOpen(false)}>
                    <CsvExportRows fileName={fileName} matchIds={matches.map(({ id }) => id)} />
                </Sheet>
            )}
        </>
    );
}
