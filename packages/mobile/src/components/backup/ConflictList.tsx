import { useState, type ReactNode } from 'react';
import type { Conflict } from '../../backup/planRestore';
import { useWords } from '../../state/settings';
import { Button, Segmented } from '../common';
import { ConflictRow } from './ConflictRow';

/** A sheet does not virtualise its content, and a file can hold thousands of conflicts. */
const PAGE_SIZE = 20;

interface ConflictListProps {
    conflicts: readonly Conflict[];
    /** The ids of the matches whose version in the file is selected. */
    replacedIds: ReadonlySet<string>;
    onChange: (replacedIds: ReadonlySet<string>) => void;
}

export function ConflictList({ conflicts, replacedIds, onChange }: ConflictListProps): ReactNode {
    const { t } = useWords();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

    const getCommonVersion = (): keyof Conflict | null => {
        if (replacedIds.size === 0) return 'stored';
        return replacedIds.size === conflicts.length ? 'incoming' : null;
    };
    const selectForAll = (version: keyof Conflict): void =>
        onChange(new Set(version === 'incoming' ? conflicts.map(({ incoming }) => incoming.id) : []));
    const selectVersion = (matchId: string, version: keyof Conflict): void => {
        const otherIds = [...replacedIds].filter((id) => id !== matchId);
        onChange(new Set(version === 'incoming' ? [...otherIds, matchId] : otherIds));
    };

    return (
        <>
            {conflicts.length > 1 && (
                <Segmented
                    label={t('backup.review.chooseForAll')}
                    segments={[
                        { value: 'stored', label: t('backup.review.keepAll') },
                        { value: 'incoming', label: t('backup.review.replaceAll') },
                    ]}
                    value={getCommonVersion()}
                    onChange={selectForAll}
                />
            )}
            {conflicts.slice(0, visibleCount).map((conflict) => (
                <ConflictRow
                    key={conflict.incoming.id}
                    conflict={conflict}
                    selectedVersion={replacedIds.has(conflict.incoming.id) ? 'incoming' : 'stored'}
                    onSelect={(version) => selectVersion(conflict.incoming.id, version)}
                />
            ))}
            {conflicts.length > visibleCount && (
                <Button kind="text" label={t('backup.review.showMore')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
            )}
        </>
    );
}
