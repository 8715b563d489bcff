import type { Play } from '../plays/types';
import type { Match } from './types';

export type RefusalCode =
    | 'notNow'
    | 'invalidSetup'
    | 'clockLocked'
    | 'nameTooLong'
    | 'invalidHandicap'
    | 'invalidStart'
    | 'tooManySubstitutes'
    | 'lineupIncomplete'
    | 'observationsTooLong'
    | 'noSuchPlayer'
    | 'noSuchPlay'
    | 'noSuchChukker'
    | 'timeOutOfRange'
    | 'outsideGrace'
    | 'bellIsFixed'
    | 'teamMissing'
    | 'playerMissing'
    | 'positionMissing'
    | 'textMissing'
    | 'noteTooLong'
    | 'tooManyPlays'
    | 'extraTimeDoesNotCount'
    | 'goldenGoalNotLast'
    | 'secondGoldenGoal'
    | 'tiedToPenalty'
    | 'playerNotInTeam'
    | 'playerSentOff'
    | 'playerNotOnField'
    | 'playerAlreadyOnField';

export interface Refusal {
    readonly code: RefusalCode;
    /** The play that stands in the way, where there is one. */
    readonly play?: Play;
}

export type Verdict = { readonly ok: true; readonly match: Match } | { readonly ok: false; readonly refusal: Refusal };

export const accept = (match: Match): Verdict => ({ ok: true, match });

export const refuse = (code: RefusalCode, play?: Play): Verdict => ({ ok: false, refusal: { code, play } });
