import { matchTitle } from '../../i18n/matchWords';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { useWords } from '../../state/settings';

/** Returns a function that offers to pause a running clock, and resolves to true if no clock is running afterwards. */
export function useStoppedClock(): () => Promise<boolean> {
    const { timekeeper } = useCore();
    const { confirm, toast } = useDialogs();
    const words = useWords();
    const { t } = words;

    return async () => {
        const session = timekeeper.running();
        if (!session) return true;
        const isConfirmed = await confirm({
            title: t('backup.clockRunning.title'),
            message: t('backup.clockRunning.message', { match: matchTitle(session.saved.get(), words) }),
            label: t('backup.clockRunning.pause'),
        });
        if (!isConfirmed) return false;
        await timekeeper.run(session, [{ type: 'pause' }]);
        const isStopped = timekeeper.running() === undefined;
        if (!isStopped) toast({ message: t('common.saveFailed') });
        return isStopped;
    };
}
