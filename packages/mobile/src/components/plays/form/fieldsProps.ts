import type { EnteredType, Match, Play, PlayDetails, Stamp } from '@campana/rules';

/** What has been chosen so far. A detail that is undefined has not been asked yet; null was left empty on purpose. */
export interface Answers extends Partial<PlayDetails> {
    /** A substitute who is not in the line-up. */
    readonly unlistedName?: string;
}

/** A time, and for a play already logged, its place among the plays of that time. */
export type Moment = Stamp & Partial<Pick<Play, 'id' | 'sequence'>>;

export interface FieldsProps {
    match: Match;
    type: EnteredType;
    moment: Moment;
    /** When a penalty was hit, which can be long after its whistle. */
    shotMoment: Moment;
    answers: Answers;
    onAnswer: (answers: Answers) => void;
}
