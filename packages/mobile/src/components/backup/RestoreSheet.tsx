import { useState, type ReactNode } from 'react';
import type { RestorePlan } from '../../backup/planRestore';
import { useCore } from '../../state/core';
import { useDialogs } from '../../state/dialogs';
import { resumeRecentMatch } from '../../state/resumeRecentMatch';
import { useWords } from '../../state/settings';
import { Button, InlineError, Sheet } from '../common';
import { TaskProgress } from '../export/TaskProgress';
import { useProgress } from '../export/useProgress';
import { ConflictList } from './ConflictList';
import { RestoreSummary } from './RestoreSummary';
import { useStoppedClock } from './useStoppedClock';

interface RestoreSheetProps {
    plan: RestorePlan;
    onClose: () => void;
}

export function RestoreSheet({ plan, onClose }: RestoreSheetProps): ReactNode {
    const { t } = useWords();
    const { library, timekeeper } = useCore();
    const { toast } = useDialogs();
    const { percent, trackProgress } = useProgress();
    const ensureClockStopped = useStoppedClock();
    const [replacedIds, setReplacedIds] = useState<ReadonlySet<string>>(new Set());
    const [hasFailed, setHasFailed] = useState(false);

    const isWriting = percent !== null;
    const hasConflicts = plan.conflicts.length > 0;
    const replacements = plan.conflicts.map(({ incoming }) => incoming).filter(({ id }) => replacedIds.has(id));
    const matches = [...plan.additions, ...replacements];

    const restoreMatches = async (): Promise<void> => {
        if (!(await ensureClockStopped())) return;
        setHasFailed(false);
        try {
            await trackProgress((onProgress) => library.restore(matches, onProgress));
        } catch {
            setHasFailed(true);
            return;
        }
        onClose();
        toast({ message: t('backup.review.restored', { count: matches.length }) });
        // The restore has succeeded either way: a failed read costs only the header's link to the match.
        await resumeRecentMatch(library, timekeeper).catch(() => undefined);
    };
    const closeIfIdle = (): void => {
        if (!isWriting) onClose();
    };

    const footer = (
        <>
            <TaskProgress label={t('backup.progress.restore')} percent={percent} />
            <InlineError message={hasFailed ? t('common.saveFailed') : null} />
            {matches.length > 0 ? (
                <Button
                    label={t('backup.review.confirm', { count: matches.length })}
                    caption={replacements.length > 0 ? t('backup.review.replacing', { count: replacements.length }) : undefined}
                    busy={isWriting}
                    onPress={restoreMatches}
                />
            ) : (
                <Button label={t(hasConflicts ? 'backup.review.keepEverything' : 'common.done')} onPress={closeIfIdle} />
            )}
        </>
    );

    return (
        <Sheet title={t('backup.review.title')} onClose={closeIfIdle} footer={footer}>
            <RestoreSummary plan={plan} />
            {hasConflicts && !isWriting && (
                <ConflictList conflicts={plan.conflicts} replacedIds={replacedIds} onChange={setReplacedIds} />
            )}
        </Sheet>
    );
}
