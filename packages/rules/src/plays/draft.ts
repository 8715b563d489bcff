import { latestPlayMs } from '../clock/time';
import { LIMITS } from '../match/limits';
import { chukkerNumbered } from '../match/lookup';
import type { RefusalCode } from '../match/refusal';
import type { Match } from '../match/types';
import { NO_DETAILS, stampOf } from './order';
import type { EnteredType, Outcome, Penalty, PlayDetails, PlayDraft } from './types';

const MISSING = { side: 'teamMissing', position: 'positionMissing', playerId: 'playerMissing', text: 'textMissing' } as const;

interface Shape {
    readonly required: readonly (keyof typeof MISSING)[];
    readonly optional: readonly (keyof PlayDetails)[];
}

const PENALTY_SHAPE: Shape = { required: ['side'], optional: ['penalty', 'playerId', 'executorId', 'outcome'] };

/** The details that each kind of play carries. */
const SHAPES: Record<EnteredType, Shape> = {
    goal: { required: ['side'], optional: ['playerId', 'credit'] },
    foul: PENALTY_SHAPE,
    corner: PENALTY_SHAPE,
    throwIn: { required: ['side'], optional: ['playerId'] },
    accident: { required: [], optional: ['side', 'playerId', 'text'] },
    substitution: { required: ['side', 'position', 'playerId'], optional: [] },
    sentOff: { required: ['side', 'playerId'], optional: ['text'] },
    note: { required: ['text'], optional: [] },
};

/** Hits at goal wait for their outcome; the other penalties are seldom shots. */
export const defaultOutcome = (penalty: Penalty | null): Outcome =>
    penalty === 'p2' || penalty === 'p3' || penalty === 'p4' || penalty === 'p6' ? 'open' : 'noShot';

export type CleanDraft = Required<PlayDraft>;

function cleanPenalty(draft: CleanDraft): CleanDraft {
    const penalty = draft.type === 'corner' ? 'p6' : draft.penalty;
    if (penalty === 'p1') return { ...draft, executorId: null, outcome: 'scored' };
    const outcome = draft.outcome ?? defaultOutcome(penalty);
    return penalty === 'p6' ? { ...draft, type: 'corner', penalty, outcome, playerId: null } : { ...draft, outcome };
}

/** Keeps the details that the kind of play uses. Penalty 6 becomes a corner with no offender, and Penalty 1 a goal for no player. */
export function cleanDraft(draft: PlayDraft): CleanDraft {
    const { required, optional } = SHAPES[draft.type];
    const used = Object.fromEntries([...required, ...optional].map((key) => [key, draft[key] ?? null]));
    const details: PlayDetails = { ...NO_DETAILS, ...used };
    const clean: CleanDraft = {
        ...details,
        ...stampOf(draft),
        type: draft.type,
        playerId: details.credit || !details.side ? null : details.playerId,
        text: details.text?.trim() || null,
    };
    return clean.type === 'foul' || clean.type === 'corner' ? cleanPenalty(clean) : clean;
}

export function draftProblem(match: Match, draft: CleanDraft): RefusalCode | null {
    const chukker = chukkerNumbered(match, draft.chukkerNumber);
    if (!chukker) return 'noSuchChukker';
    if (!Number.isInteger(draft.clockMs) || draft.clockMs < 0 || draft.clockMs > latestPlayMs(match, chukker))
        return 'timeOutOfRange';
    if ((draft.text?.length ?? 0) > LIMITS.noteLength) return 'noteTooLong';
    const missing = SHAPES[draft.type].required.find((key) => draft[key] === null);
    return missing ? MISSING[missing] : null;
}
