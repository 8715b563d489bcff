import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Backup } from '../../backup/BackupWriter';
import { describeBackupError } from '../../backup/describeBackupError';
import type { MatchStore, ProgressListener } from '../../db/store';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { useShare } from '../../state/useShare';
import { InlineError, ListRow } from '../common';
import { TaskProgress } from '../export/TaskProgress';
import { useProgress } from '../export/useProgress';
import { useStoppedClock } from './useStoppedClock';

interface BackupRowProps {
    label: string;
    detail: string;
    /** Returns the name without its extension. */
    getFileName: (exportedAt: number) => string;
    createBackup: (store: MatchStore, exportedAt: number, onProgress: ProgressListener) => Promise<Backup>;
}

export function BackupRow({ label, detail, getFileName, createBackup }: BackupRowProps): ReactNode {
    const words = useWords();
    const { library } = useCore();
    const { sharing, clock } = useServices();
    const { share, hasFailed, error } = useShare();
    const { percent, trackProgress } = useProgress();
    const ensureClockStopped = useStoppedClock();
    const [skippedCount, setSkippedCount] = useState(0);

    const createFile = async (onProgress: ProgressListener): Promise<SharedFile> => {
        await library.waitForWrites();
        const exportedAt = clock.now();
        const backup = await createBackup(library.store, exportedAt, onProgress);
        setSkippedCount(backup.skippedCount);
        return sharing.makeTextFile(backup.text, 'json', getFileName(exportedAt));
    };
    const shareBackup = async (): Promise<void> => {
        if (await ensureClockStopped()) await share('json', () => trackProgress(createFile));
    };

    const skippedMessage = skippedCount > 0 ? words.t('backup.skipped', { count: skippedCount }) : null;
    return (
        <View>
            <ListRow icon="export-variant" label={label} detail={detail} onPress={shareBackup} />
            <TaskProgress label={words.t('backup.progress.backup')} percent={percent} />
            <InlineError message={hasFailed ? describeBackupError(error, 'backup.errors.backupFailed', words) : skippedMessage} />
        </View>
    );
}
