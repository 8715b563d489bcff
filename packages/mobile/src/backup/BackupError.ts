import type { IntegrityErrorCode } from './findIntegrityError';

export type BackupErrorCode =
    | 'noStoredMatches'
    | 'noReadableMatches'
    | 'backupTooLarge'
    | 'fileTooLarge'
    | 'empty'
    | 'truncated'
    | 'wrongEncoding'
    | 'foreign'
    | 'newerVersion'
    | 'invalidHeader'
    | 'invalidField'
    | 'overLimit'
    | 'duplicateMatch'
    | IntegrityErrorCode;

/** Identifies an entry of a backup's `matches`, which may be too damaged to have team names. */
export interface MatchReference {
    readonly index: number;
    readonly teamNames: { readonly a: string; readonly b: string } | null;
}

export interface BackupErrorDetails {
    readonly match?: MatchReference;
    /** A dotted path, such as "plays.3.clockMs". */
    readonly field?: string;
    readonly limit?: number;
}

/** A backup that cannot be written or restored, for a cause that the user is shown. */
export class BackupError extends Error {
    readonly code: BackupErrorCode;
    readonly details: BackupErrorDetails;

    constructor(code: BackupErrorCode, details: BackupErrorDetails = {}) {
        super(`Backup rejected with code ${code}: ${JSON.stringify(details)}`);
        this.code = code;
        this.details = details;
    }
}
