import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeBackupError } from '../../backup/describeBackupError';
import { planRestore, type RestorePlan } from '../../backup/planRestore';
import { useServices } from '../../services/services';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { InlineError, ListRow } from '../common';
import { TaskProgress } from '../export/TaskProgress';
import { useProgress } from '../export/useProgress';
import { RestoreSheet } from './RestoreSheet';
import { useStoppedClock } from './useStoppedClock';

export function RestoreRow(): ReactNode {
    const words = useWords();
    const { t } = words;
    const { library } = useCore();
    const { sharing } = useServices();
    const { percent, trackProgress } = useProgress();
    const ensureClockStopped = useStoppedClock();
    const [isBusy, setIsBusy] = useState(false);
    const [plan, setPlan] = useState<RestorePlan | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    const openFile = async (): Promise<void> => {
        setErrorMessage(null);
        setIsBusy(true);
        try {
            if (!(await ensureClockStopped())) return;
            const file = await sharing.pickFile();
            if (!file) return;
            await library.waitForWrites();
            setPlan(await trackProgress((onProgress) => planRestore(library.store, file, onProgress)));
        } catch (error) {
            setErrorMessage(`${describeBackupError(error, 'backup.errors.readFailed', words)} ${t('backup.errors.unchanged')}`);
        } finally {
            setIsBusy(false);
        }
    };

    return (
        <View>
            <ListRow
                icon="backup-restore"
                label={t('backup.restore.label')}
                detail={t('backup.restore.detail')}
                disabled={isBusy}
                onPress={openFile}
            />
            <TaskProgress label={t('backup.progress.check')} percent={percent} />
            <InlineError message={errorMessage} />
            {plan && <RestoreSheet plan={plan} onClose={() => setPlan(null)} />}
        </View>
    );
}
