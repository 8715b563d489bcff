import type { TextKey, Words } from '../i18n/words';
import { BackupError, type MatchReference } from './BackupError';

function describeMatch({ index, teamNames }: MatchReference, { t }: Words): string {
    const number = index + 1;
    return teamNames
        ? t('backup.errors.namedMatch', { number, title: t('polo.versus', teamNames) })
        : t('backup.errors.numberedMatch', { number });
}

/** `fallbackKey` is the message for anything but a `BackupError`, such as a file system error. */
export function describeBackupError(error: unknown, fallbackKey: TextKey, words: Words): string {
    if (!(error instanceof BackupError)) return words.t(fallbackKey);
    const { match, ...values } = error.details;
    return words.t(`backup.errors.${error.code}`, { ...values, match: match ? describeMatch(match, words) : '' });
}
