import {
    bySide,
    comparePlays,
    END_REASONS,
    FORMATS,
    GOAL_CREDITS,
    LAST_CHUKKER_GRACES,
    MODES,
    OUTCOMES,
    PENALTIES,
    PHASES,
    PLAY_TYPES,
    POSITIONS,
    SIDES,
    STATUSES,
    type BySide,
    type Chukker,
    type ClockSettings,
    type Match,
    type Play,
    type Player,
    type Side,
    type Team,
} from '@campana/rules';
import type { RowReader } from './rowReader';
import { APPEARANCES, LANGUAGES, type AppSettings } from './settings';

/** One match's rows, with its players and chukkers in order. */
export interface MatchRows {
    readonly match: RowReader;
    readonly teams: RowReader[];
    readonly players: RowReader[];
    readonly chukkers: RowReader[];
    readonly events: RowReader[];
}

const clockFrom = (row: RowReader): ClockSettings => ({
    chukkerCount: row.number('chukker_count'),
    chukkerSeconds: row.number('chukker_seconds'),
    graceSeconds: row.number('grace_seconds'),
    intervalSeconds: row.number('interval_seconds'),
    lastChukkerGrace: row.oneOf('last_chukker_grace', LAST_CHUKKER_GRACES),
});

const playerFrom = (row: RowReader): Player => ({
    id: row.text('id'),
    name: row.text('name'),
    handicap: row.numberOrNull('handicap'),
    position: row.oneOfOrNull('position', POSITIONS),
});

const teamFrom = (row: RowReader, players: readonly RowReader[]): Team => ({
    id: row.text('id'),
    name: row.text('name'),
    colorHex: row.color('color_hex'),
    players: players.filter((player) => player.text('team_id') === row.text('id')).map(playerFrom),
});

const chukkerFrom = (row: RowReader): Chukker => ({
    id: row.text('id'),
    number: row.number('number'),
    isExtra: row.flag('is_extra'),
    phase: row.oneOf('phase', PHASES),
    elapsedMs: row.number('elapsed_ms'),
    runStartedAt: row.numberOrNull('run_started_at'),
    graceStartedAt: row.numberOrNull('grace_started_at'),
    stoppedAt: row.numberOrNull('stopped_at'),
    extendedToMs: row.numberOrNull('extended_to_ms'),
    endedAtMs: row.numberOrNull('ended_at_ms'),
    endReason: row.oneOfOrNull('end_reason', END_REASONS),
});

function settledFrom(row: RowReader): Play['settled'] {
    const entry = row.numberOrNull('settled_entry');
    if (entry === null) return null;
    return { chukkerNumber: row.number('settled_chukker_number'), clockMs: row.number('settled_clock_ms'), entry };
}

function playFrom(row: RowReader, teams: BySide<Team>): Play {
    const teamId = row.oneOfOrNull('team_id', [teams.A.id, teams.B.id]);
    return {
        id: row.text('id'),
        chukkerNumber: row.number('chukker_number'),
        clockMs: row.number('clock_ms'),
        type: row.oneOf('type', PLAY_TYPES),
        side: SIDES.find((side) => teams[side].id === teamId) ?? null,
        playerId: row.textOrNull('player_id'),
        executorId: row.textOrNull('executor_id'),
        playerOutId: row.textOrNull('player_out_id'),
        position: row.oneOfOrNull('position', POSITIONS),
        penalty: row.oneOfOrNull('penalty', PENALTIES),
        outcome: row.oneOfOrNull('outcome', OUTCOMES),
        credit: row.oneOfOrNull('credit', GOAL_CREDITS),
        text: row.textOrNull('text'),
        foulId: row.textOrNull('foul_id'),
        settled: settledFrom(row),
        entry: row.number('entry'),
        sequence: row.number('sequence'),
        manual: row.flag('manual'),
        createdAt: row.number('created_at'),
    };
}

function teamRowOf(rows: MatchRows, side: Side): RowReader {
    const row = rows.teams.find((team) => team.oneOf('side', SIDES) === side);
    if (!row) throw new Error(`Team ${side} is missing`);
    return row;
}

function assertWhole({ status, teams, chukkers, plays }: Match, rows: MatchRows): void {
    if (teams.A.players.length + teams.B.players.length !== rows.players.length) throw new Error('A player has no team');
    const hasEveryChukker =
        chukkers.length === rows.match.number('current_chukker') &&
        (chukkers.length > 0 || (status !== 'live' && status !== 'between')) &&
        chukkers.every((chukker, index) => chukker.number === index + 1) &&
        plays.every((play) => chukkers[play.chukkerNumber - 1]);
    if (!hasEveryChukker) throw new Error('A chukker is missing');
}

/** Throws if the rows make no sense. */
export function matchFrom(rows: MatchRows): Match {
    const row = rows.match;
    const teams = bySide((side) => teamFrom(teamRowOf(rows, side), rows.players));
    const match: Match = {
        id: row.text('id'),
        createdAt: row.number('created_at'),
        date: row.day('date'),
        venue: row.text('venue'),
        tournament: row.text('tournament'),
        mode: row.oneOf('mode', MODES),
        format: row.oneOf('format', FORMATS),
        status: row.oneOf('status', STATUSES),
        isAbandoned: row.flag('is_abandoned'),
        ...clockFrom(row),
        handicapStart: bySide((side) => teamRowOf(rows, side).number('handicap_start')),
        isStartTyped: row.flag('is_start_typed'),
        playerOfMatchId: row.textOrNull('player_of_match_id'),
        officials: row.textList('officials'),
        observations: row.text('observations'),
        teams,
        chukkers: rows.chukkers.map(chukkerFrom),
        plays: rows.events.map((event) => playFrom(event, teams)).sort(comparePlays),
    };
    assertWhole(match, rows);
    return match;
}

export const settingsFrom = (row: RowReader): AppSettings => ({
    language: row.oneOf('language', LANGUAGES),
    appearance: row.oneOf('appearance', APPEARANCES),
    sound: row.flag('sound'),
    beepSeconds: row.number('beep_seconds'),
    keepAwake: row.flag('keep_awake'),
    mode: row.oneOf('mode', MODES),
    ...clockFrom(row),
});
