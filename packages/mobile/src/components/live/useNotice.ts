import { formatClock, isStartMissing } from '@campana/rules';
import { namePlay } from '../../i18n/describePlay';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { useChangeSettings, useSettings, useWords } from '../../state/settings';
import { useSignal } from '../../state/signal';
import type { LiveProps } from './liveProps';
import type { NoticeProps } from './Notice';

/** The most pressing thing that Live has to tell, if there is one. */
export function useNotice({ session, match, clock, controls }: LiveProps): NoticeProps | null {
    const words = useWords();
    const { t } = words;
    const { timekeeper } = useCore();
    const { toast } = useDialogs();
    const { sound } = useSettings();
    const changeSettings = useChangeSettings();
    const isBehind = useSignal(session.isBehind);
    const missedBell = useSignal(session.missedBell);
    const { failure, undonePlay } = controls;

    const enableSound = async (): Promise<void> => {
        if (!(await changeSettings({ sound: true }))) toast({ message: t('common.saveFailed') });
    };

    if (failure) {
        const { message, retry } = failure;
        const action = retry ? { label: t('common.retry'), onPress: () => controls.run(...retry) } : undefined;
        return { message, isError: true, action, onDismiss: controls.clearFailure };
    }
    if (isBehind)
        return {
            message: t('live.bellUnsaved'),
            isError: true,
            action: { label: t('common.retry'), onPress: () => timekeeper.tick() },
        };
    if (undonePlay) {
        const action = { label: t('common.redo'), icon: 'redo', onPress: controls.redo } as const;
        return {
            message: t('live.undone', { play: namePlay(match, undonePlay, words) }),
            action,
            onDismiss: controls.clearRedoStack,
        };
    }
    if (missedBell) {
        const message = t(`live.missed.${missedBell.type === 'bell1' ? 'bell1' : 'bellFinal'}`, {
            time: formatClock(missedBell.clockMs),
        });
        return { message, onDismiss: () => session.missedBell.set(null) };
    }
    const { phase } = clock.chukker;
    if ((phase === 'notStarted' || phase === 'ended') && isStartMissing(match)) {
        const action = { label: t('handicap.set'), onPress: () => controls.showSheet({ kind: 'handicapStart' }) };
        return { message: t('handicap.missingNotice'), action };
    }
    if (phase !== 'notStarted') return null;
    return sound
        ? {
              message: t('live.sound.warning'),
              action: { label: t('live.sound.test'), onPress: () => timekeeper.ring('firstBell') },
          }
        : {
              message: t('live.sound.isOff'),
              action: { label: t('live.sound.turnOn'), onPress: enableSound },
          };
}
