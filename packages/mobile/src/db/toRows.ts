import {
    currentChukker,
    isClockRunning,
    nameKey,
    SIDES,
    type Chukker,
    type ClockSettings,
    type Match,
    type Outcome,
    type Play,
} from '@campana/rules';
import type { Row } from './connection';
import type { AppSettings } from './settings';

/** A row that belongs to a match. Its id is unique within that match only. */
export type ChildRow = Row & { readonly match_id: string; readonly id: string };

const CONVERTED: Record<Outcome, number | null> = { scored: 1, missed: 0, open: null, noShot: null };

const clockColumns = (clock: ClockSettings): Row => ({
    chukker_count: clock.chukkerCount,
    chukker_seconds: clock.chukkerSeconds,
    grace_seconds: clock.graceSeconds,
    interval_seconds: clock.intervalSeconds,
    last_chukker_grace: clock.lastChukkerGrace,
});

export const matchRow = (match: Match): Row => ({
    id: match.id,
    created_at: match.createdAt,
    date: match.date,
    venue: match.venue,
    venue_key: nameKey(match.venue),
    tournament: match.tournament,
    tournament_key: nameKey(match.tournament),
    mode: match.mode,
    format: match.format,
    status: match.status,
    is_abandoned: Number(match.isAbandoned),
    is_clock_running: Number(isClockRunning(match)),
    ...clockColumns(match),
    current_chukker: currentChukker(match)?.number ?? 0,
    is_start_typed: Number(match.isStartTyped),
    player_of_match_id: match.playerOfMatchId,
    officials: JSON.stringify(match.officials),
    observations: match.observations,
});

export const teamRows = (match: Match): ChildRow[] =>
    SIDES.map((side) => {
        const { id, name, colorHex } = match.teams[side];
        return {
            match_id: match.id,
            id,
            side,
            name,
            name_key: nameKey(name),
            color_hex: colorHex,
            handicap_start: match.handicapStart[side],
        };
    });

export function playerRows(match: Match): ChildRow[] {
    const sentOffIds = match.plays.filter((play) => play.type === 'sentOff').map((play) => play.playerId);
    return SIDES.flatMap((side) =>
        match.teams[side].players.map((player, index) => ({
            match_id: match.id,
            id: player.id,
            team_id: match.teams[side].id,
            sort_order: index,
            name: player.name,
            handicap: player.handicap,
            position: player.position,
            is_starter: Number(player.position !== null),
            sent_off: Number(sentOffIds.includes(player.id)),
        }))
    );
}

export const chukkerRow = (match: Match, chukker: Chukker): ChildRow => ({
    match_id: match.id,
    id: chukker.id,
    number: chukker.number,
    is_extra: Number(chukker.isExtra),
    phase: chukker.phase,
    elapsed_ms: chukker.elapsedMs,
    run_started_at: chukker.runStartedAt,
    grace_started_at: chukker.graceStartedAt,
    stopped_at: chukker.stoppedAt,
    extended_to_ms: chukker.extendedToMs,
    ended_at_ms: chukker.endedAtMs,
    end_reason: chukker.endReason,
});

export const eventRow = (match: Match, play: Play): ChildRow => ({
    match_id: match.id,
    id: play.id,
    chukker_number: play.chukkerNumber,
    clock_ms: play.clockMs,
    type: play.type,
    team_id: play.side && match.teams[play.side].id,
    player_id: play.playerId,
    executor_id: play.executorId,
    player_out_id: play.playerOutId,
    position: play.position,
    penalty: play.penalty,
    outcome: play.outcome,
    converted: play.outcome && CONVERTED[play.outcome],
    credit: play.credit,
    text: play.text,
    foul_id: play.foulId,
    settled_chukker_number: play.settled?.chukkerNumber ?? null,
    settled_clock_ms: play.settled?.clockMs ?? null,
    settled_entry: play.settled?.entry ?? null,
    entry: play.entry,
    sequence: play.sequence,
    manual: Number(play.manual),
    created_at: play.createdAt,
});

export const settingsRow = (settings: AppSettings): Row => ({
    id: 1,
    language: settings.language,
    appearance: settings.appearance,
    sound: Number(settings.sound),
    beep_seconds: settings.beepSeconds,
    keep_awake: Number(settings.keepAwake),
    mode: settings.mode,
    ...clockColumns(settings),
});
