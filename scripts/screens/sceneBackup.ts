import { BackupWriter } from '../../packages/mobile/src/backup/BackupWriter';
import { buildLongNameMatches, buildSampleMatches } from './sceneMatches';

/** Against the sample matches, this backup has identical, conflicting and new matches. */
export function buildBackupText(): string {
    const writer = new BackupWriter(Date.now());
    const finishedMatches = buildSampleMatches().filter(({ status }) => status === 'finished');
    for (const match of [...finishedMatches, ...buildLongNameMatches()]) writer.addMatch({ ...match, observations: '' });
    return writer.buildBackup().text;
}
