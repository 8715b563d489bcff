import type { ReactNode } from 'react';
import { createFullBackup } from '../../backup/createBackup';
import { dayOf } from '../../i18n/dates';
import { useWords } from '../../state/settings';
import { AppText, Card } from '../common';
import { BackupRow } from './BackupRow';
import { RestoreRow } from './RestoreRow';

export function BackupCard(): ReactNode {
    const { t } = useWords();
    return (
        <Card title={t('backup.title')}>
            <AppText variant="small" tone="muted">
                {t('backup.hint')}
            </AppText>
            <BackupRow
                label={t('backup.all.label')}
                detail={t('backup.all.detail')}
                getFileName={(exportedAt) => t('backup.fileName', { date: dayOf(new Date(exportedAt)) })}
                createBackup={createFullBackup}
            />
            <RestoreRow />
        </Card>
    );
}
