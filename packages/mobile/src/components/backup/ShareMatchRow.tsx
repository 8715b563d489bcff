import { recordFileName, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { createMatchBackup } from '../../backup/createBackup';
import { useWords } from '../../state/settings';
import { BackupRow } from './BackupRow';

interface ShareMatchRowProps {
    /** May lack plays, as a list's matches do: the backup reloads it by id. */
    match: Match;
}

export function ShareMatchRow({ match }: ShareMatchRowProps): ReactNode {
    const { t } = useWords();
    return (
        <BackupRow
            label={t('backup.single.label')}
            detail={t('backup.single.detail')}
            getFileName={() => recordFileName(match)}
            createBackup={(store, exportedAt) => createMatchBackup(store, match.id, exportedAt)}
        />
    );
}
