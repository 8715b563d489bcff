/** Entry N takes a database from version N to version N + 1. An entry that has been released never changes. */
export const MIGRATIONS: readonly string[] = [
    `
    CREATE TABLE matches (
        id TEXT NOT NULL PRIMARY KEY,
        created_at INTEGER NOT NULL,
        date TEXT NOT NULL,
        venue TEXT NOT NULL,
        venue_key TEXT NOT NULL,
        tournament TEXT NOT NULL,
        tournament_key TEXT NOT NULL,
        mode TEXT NOT NULL,
        format TEXT NOT NULL,
        status TEXT NOT NULL,
        is_abandoned INTEGER NOT NULL,
        is_clock_running INTEGER NOT NULL,
        chukker_count INTEGER NOT NULL,
        chukker_seconds INTEGER NOT NULL,
        grace_seconds INTEGER NOT NULL,
        interval_seconds INTEGER NOT NULL,
        last_chukker_grace TEXT NOT NULL,
        current_chukker INTEGER NOT NULL,
        is_start_typed INTEGER NOT NULL,
        player_of_match_id TEXT,
        officials TEXT NOT NULL,
        observations TEXT NOT NULL
    );
    CREATE INDEX matches_by_date ON matches (date, created_at, id);
    CREATE INDEX matches_by_status ON matches (status, date, created_at, id);
    CREATE INDEX matches_by_clock ON matches (is_clock_running, date, created_at, id);
    CREATE INDEX matches_by_tournament ON matches (tournament_key, date, created_at, id);

    CREATE TABLE teams (
        match_id TEXT NOT NULL REFERENCES matches (id),
        id TEXT NOT NULL,
        side TEXT NOT NULL,
        name TEXT NOT NULL,
        name_key TEXT NOT NULL,
        color_hex TEXT NOT NULL,
        handicap_start REAL NOT NULL,
        PRIMARY KEY (match_id, id)
    );
    CREATE INDEX teams_by_name ON teams (name_key, match_id);

    CREATE TABLE players (
        match_id TEXT NOT NULL REFERENCES matches (id),
        id TEXT NOT NULL,
        team_id TEXT NOT NULL,
        sort_order INTEGER NOT NULL,
        name TEXT NOT NULL,
        handicap INTEGER,
        position INTEGER,
        is_starter INTEGER NOT NULL,
        sent_off INTEGER NOT NULL,
        PRIMARY KEY (match_id, id)
    );

    CREATE TABLE chukkers (
        match_id TEXT NOT NULL REFERENCES matches (id),
        id TEXT NOT NULL,
        number INTEGER NOT NULL,
        is_extra INTEGER NOT NULL,
        phase TEXT NOT NULL,
        elapsed_ms INTEGER NOT NULL,
        run_started_at INTEGER,
        grace_started_at INTEGER,
        stopped_at INTEGER,
        extended_to_ms INTEGER,
        ended_at_ms INTEGER,
        end_reason TEXT,
        PRIMARY KEY (match_id, id)
    );

    CREATE TABLE events (
        match_id TEXT NOT NULL REFERENCES matches (id),
        id TEXT NOT NULL,
        chukker_number INTEGER NOT NULL,
        clock_ms INTEGER NOT NULL,
        type TEXT NOT NULL,
        team_id TEXT,
        player_id TEXT,
        executor_id TEXT,
        player_out_id TEXT,
        position INTEGER,
        penalty TEXT,
        outcome TEXT,
        converted INTEGER,
        credit TEXT,
        text TEXT,
        foul_id TEXT,
        settled_chukker_number INTEGER,
        settled_clock_ms INTEGER,
        settled_entry INTEGER,
        entry INTEGER NOT NULL,
        sequence INTEGER NOT NULL,
        manual INTEGER NOT NULL,
        created_at INTEGER NOT NULL,
        PRIMARY KEY (match_id, id)
    );
    CREATE INDEX goals_by_match ON events (match_id) WHERE type = 'goal';

    CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        language TEXT NOT NULL,
        appearance TEXT NOT NULL,
        sound INTEGER NOT NULL,
        beep_seconds INTEGER NOT NULL,
        keep_awake INTEGER NOT NULL,
        mode TEXT NOT NULL,
        chukker_count INTEGER NOT NULL,
        chukker_seconds INTEGER NOT NULL,
        grace_seconds INTEGER NOT NULL,
        interval_seconds INTEGER NOT NULL,
        last_chukker_grace TEXT NOT NULL
    );
    `,
];
