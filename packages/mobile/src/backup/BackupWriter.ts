import type { Match } from '@campana/rules';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './backupFormat';
import { parseMatch } from './parseMatch';

const SEPARATOR = ',\n';
const FOOTER = '\n]}\n';

export interface Backup {
    readonly text: string;
    /** The stored matches that are not in `text`, because they are unreadable or invalid. */
    readonly skippedCount: number;
}

const omitDefaults = (_key: string, value: unknown): unknown => (value === null || value === false ? undefined : value);

/** Escapes U+FFFD, which `parseEnvelope` treats as a sign of a wrong encoding. */
const serializeMatch = (match: Match): string => JSON.stringify(match, omitDefaults).replaceAll('\uFFFD', '\\ufffd');

/** Builds a backup with one match per line. It applies the checks of a restore, so that its output is always accepted. */
export class BackupWriter {
    private readonly header: string;
    private readonly lines: string[] = [];
    private byteCount: number;
    private skippedCount = 0;

    constructor(exportedAt: number) {
        this.header = `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":${exportedAt},"matches":[\n`;
        this.byteCount = this.header.length + FOOTER.length;
    }

    get processedCount(): number {
        return this.lines.length + this.skippedCount;
    }

    addMatch(match: Match): void {
        let line: string;
        try {
            line = serializeMatch(parseMatch(match, this.lines.length));
        } catch (error) {
            if (!(error instanceof BackupError)) throw error;
            this.skipMatches(1);
            return;
        }
        this.byteCount += new TextEncoder().encode(line).length + SEPARATOR.length;
        if (this.byteCount > MAX_BACKUP_BYTES) throw new BackupError('backupTooLarge', { limit: MAX_BACKUP_MEGABYTES });
        this.lines.push(line);
    }

    skipMatches(count: number): void {
        this.skippedCount += count;
    }

    buildBackup(): Backup {
        if (this.lines.length === 0) throw new BackupError(this.skippedCount > 0 ? 'noReadableMatches' : 'noStoredMatches');
        return { text: this.header + this.lines.join(SEPARATOR) + FOOTER, skippedCount: this.skippedCount };
    }
}
