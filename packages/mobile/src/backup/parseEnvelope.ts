import * as v from 'valibot';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const envelopeSchema = v.object({
    version: v.literal(BACKUP_VERSION),
    exportedAt: v.pipe(v.number(), v.safeInteger()),
    matches: v.array(v.unknown()),
});

/** The top level of a backup, whose `matches` are not yet validated. */
export type Envelope = v.InferOutput<typeof envelopeSchema>;

const JSON_OBJECT_START = /^\{\s*("|$)/;
/** How `BACKUP_FORMAT` appears when a UTF-16 file is decoded as UTF-8. */
const UTF16_FORMAT = [...BACKUP_FORMAT].join('\0');

function parseJson(text: string): unknown {
    // `trim` also removes a byte-order mark.
    const json = text.trim();
    if (json === '') throw new BackupError('empty');
    try {
        return JSON.parse(json);
    } catch {
        if (json.includes(UTF16_FORMAT)) throw new BackupError('wrongEncoding');
        const resemblesBackup = JSON_OBJECT_START.test(json) || json.includes(BACKUP_FORMAT);
        throw new BackupError(resemblesBackup ? 'truncated' : 'foreign');
    }
}

/** Throws a `BackupError` unless `text` is a complete backup of a supported version. */
export function parseEnvelope(text: string): Envelope {
    const content = parseJson(text);
    if (!v.is(formatSchema, content)) throw new BackupError('foreign');
    if (v.is(newerVersionSchema, content)) throw new BackupError('newerVersion');
    // A backup escapes U+FFFD, so a literal one replaces bytes that were not UTF-8.
    if (text.includes('\uFFFD')) throw new BackupError('wrongEncoding');
    const result = v.safeParse(envelopeSchema, content);
    if (!result.success) throw new BackupError('invalidHeader', { field: v.getDotPath(result.issues[0]) ?? '' });
    return result.output;
}
