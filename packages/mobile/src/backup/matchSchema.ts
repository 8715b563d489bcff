import {
    END_REASONS,
    FORMATS,
    GOAL_CREDITS,
    isInRange,
    LAST_CHUKKER_GRACES,
    LIMITS,
    MODES,
    OFFICIAL_ROLES,
    OUTCOMES,
    PENALTIES,
    PHASES,
    PLAY_TYPES,
    POSITIONS,
    RANGES,
    SIDES,
    STATUSES,
    tidyName,
    type Match,
    type Range,
} from '@campana/rules';
import * as v from 'valibot';
import { dayOf, noonOf } from '../i18n/dates';

// The rules set no maximum for these. Both are far beyond any real match, and bound what a screen has to draw.
const MAX_CHUKKER_COUNT = 100;
const MAX_CLOCK_MS = 86_400_000;

const createRangeSchema = (range: Range): v.GenericSchema<number> =>
    v.pipe(
        v.number(),
        v.check((value) => isInRange(value, range))
    );

const integerSchema = v.pipe(v.number(), v.safeInteger());
const counterSchema = v.pipe(integerSchema, v.minValue(0));
const clockMsSchema = v.pipe(counterSchema, v.maxValue(MAX_CLOCK_MS));
const flagSchema = v.nullish(v.boolean(), false);
/** A match's id becomes a segment of a route. */
const idSchema = v.pipe(v.string(), v.regex(/^[\w:-]{1,80}$/));
const nameSchema = v.pipe(v.string(), v.transform(tidyName), v.maxLength(LIMITS.nameLength));
const requiredNameSchema = v.pipe(nameSchema, v.nonEmpty());
const dateSchema = v.pipe(
    v.string(),
    v.isoDate(),
    v.check((date) => dayOf(noonOf(date)) === date)
);

const playerSchema = v.object({
    id: idSchema,
    name: requiredNameSchema,
    handicap: v.nullish(createRangeSchema(RANGES.handicap), null),
    position: v.nullish(v.picklist(POSITIONS), null),
});

const teamSchema = v.object({
    id: idSchema,
    name: requiredNameSchema,
    colorHex: v.pipe(v.string(), v.toUpperCase(), v.regex(/^#[0-9A-F]{6}$/)),
    players: v.pipe(v.array(playerSchema), v.maxLength(POSITIONS.length + LIMITS.substitutes)),
});

const chukkerSchema = v.object({
    id: idSchema,
    number: counterSchema,
    isExtra: flagSchema,
    phase: v.picklist(PHASES),
    elapsedMs: clockMsSchema,
    runStartedAt: v.nullish(integerSchema, null),
    graceStartedAt: v.nullish(integerSchema, null),
    stoppedAt: v.nullish(integerSchema, null),
    extendedToMs: v.nullish(clockMsSchema, null),
    endedAtMs: v.nullish(clockMsSchema, null),
    endReason: v.nullish(v.picklist(END_REASONS), null),
});

const playSchema = v.object({
    id: idSchema,
    type: v.picklist(PLAY_TYPES),
    chukkerNumber: counterSchema,
    clockMs: clockMsSchema,
    side: v.nullish(v.picklist(SIDES), null),
    playerId: v.nullish(idSchema, null),
    executorId: v.nullish(idSchema, null),
    playerOutId: v.nullish(idSchema, null),
    position: v.nullish(v.picklist(POSITIONS), null),
    penalty: v.nullish(v.picklist(PENALTIES), null),
    outcome: v.nullish(v.picklist(OUTCOMES), null),
    credit: v.nullish(v.picklist(GOAL_CREDITS), null),
    text: v.nullish(v.pipe(v.string(), v.maxLength(LIMITS.noteLength)), null),
    foulId: v.nullish(idSchema, null),
    settled: v.nullish(v.object({ chukkerNumber: counterSchema, clockMs: clockMsSchema, entry: counterSchema }), null),
    entry: counterSchema,
    sequence: counterSchema,
    manual: flagSchema,
    createdAt: integerSchema,
});

/** Checks each field on its own, and restores the nulls and falses that a backup omits. */
export const matchSchema: v.GenericSchema<unknown, Match> = v.object({
    id: idSchema,
    createdAt: integerSchema,
    date: dateSchema,
    venue: nameSchema,
    tournament: nameSchema,
    mode: v.picklist(MODES),
    format: v.picklist(FORMATS),
    status: v.picklist(STATUSES),
    isAbandoned: flagSchema,
    chukkerCount: createRangeSchema(RANGES.chukkerCount),
    chukkerSeconds: createRangeSchema(RANGES.chukkerSeconds),
    graceSeconds: createRangeSchema(RANGES.graceSeconds),
    intervalSeconds: createRangeSchema(RANGES.intervalSeconds),
    lastChukkerGrace: v.picklist(LAST_CHUKKER_GRACES),
    handicapStart: v.object({ A: createRangeSchema(RANGES.handicapStart), B: createRangeSchema(RANGES.handicapStart) }),
    isStartTyped: flagSchema,
    playerOfMatchId: v.nullish(idSchema, null),
    officials: v.pipe(v.array(nameSchema), v.length(OFFICIAL_ROLES.length)),
    observations: v.pipe(v.string(), v.maxLength(LIMITS.observationsLength)),
    teams: v.object({ A: teamSchema, B: teamSchema }),
    chukkers: v.pipe(v.array(chukkerSchema), v.maxLength(MAX_CHUKKER_COUNT)),
    plays: v.array(playSchema),
});
