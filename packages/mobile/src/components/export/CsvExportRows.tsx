import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { buildCsvRows, type CsvKind } from '../../export/buildCsvRows';
import { formatCsv } from '../../export/formatCsv';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { useShare } from '../../state/useShare';
import { InlineError, ListRow } from '../common';
import { TaskProgress } from './TaskProgress';
import { useProgress } from './useProgress';

const ROWS = [
    { kind: 'plays', icon: 'file-delimited-outline' },
    { kind: 'players', icon: 'table-account' },
] as const;

interface CsvExportRowsProps {
    /** Without the extension, and already safe as a file name. */
    fileName: string;
    matchIds: readonly string[];
}

export function CsvExportRows({ fileName, matchIds }: CsvExportRowsProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { library } = useCore();
    const { sharing } = useServices();
    const { share, hasFailed } = useShare();
    const { percent, trackProgress } = useProgress();

    const createFile = (kind: CsvKind): Promise<SharedFile> =>
        trackProgress(async (onProgress) => {
            await library.waitForWrites();
            const rows = await buildCsvRows(library.store, { kind, matchIds, words, onProgress });
            const text = formatCsv(rows, getLocales()[0].decimalSeparator);
            return sharing.makeTextFile(text, 'csv', `${fileName}_${t(`csv.${kind}.fileSuffix`)}`);
        });

    return (
        <View>
            {ROWS.map(({ kind, icon }) => (
                <ListRow
                    key={kind}
                    icon={icon}
                    label={t(`csv.${kind}.label`)}
                    detail={t(`csv.${kind}.detail`)}
                    onPress={() => share('csv', () => createFile(kind))}
                />
            ))}
            <TaskProgress label={t('csv.progress')} percent={percent} />
            <InlineError message={hasFailed ? t('csv.failed') : null} />
        </View>
    );
}
