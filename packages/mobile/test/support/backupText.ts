import type { Match } from '@campana/rules';
import { THROW_IN_AT } from '@campana/rules/test/matchDriver';
import { BackupWriter } from '../../src/backup/BackupWriter';

export function buildBackupText(matches: readonly Match[], exportedAt = THROW_IN_AT) {
    const writer = new BackupWriter(exportedAt);
    for (const match of matches) writer.addMatch(match);
    return writer.buildBackup().text;
}
