import type { Position, Side } from '@campana/rules';
import type { PenaltyEntry } from './playEntry';

/** `time` is the time played. An own goal's `side` is the team that it counts for. */
export type RecordedPlay = { time: string } & (
    | { type: 'goal' | 'accident' | 'sentOff'; side: Side; player: string }
    | { type: 'ownGoal'; side: Side }
    | { type: 'throwIn'; side: Side; player?: string }
    | { type: 'substitution'; side: Side; position: Position; player: string }
    | ({ type: 'penalty' } & PenaltyEntry)
    | { type: 'openPenaltyScored' }
    | { type: 'note'; text: string }
);

export const PLAYS_BY_CHUKKER: RecordedPlay[][] = [
    [
        { time: '0:02', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '0:48', type: 'goal', side: 'A', player: 'A1' },
        { time: '0:55', type: 'throwIn', side: 'B', player: 'B4' },
        { time: '1:40', type: 'penalty', side: 'B', penalty: '4', offender: 'A2', taker: 'B3', outcome: 'Missed' },
        { time: '2:25', type: 'penalty', side: 'A', penalty: '2', offender: 'B1', taker: 'A3', outcome: 'Scored' },
        { time: '2:40', type: 'throwIn', side: 'A', player: 'A2' },
        { time: '3:30', type: 'penalty', side: 'B', penalty: '5a', offender: 'A4' },
        { time: '4:10', type: 'goal', side: 'B', player: 'B2' },
        { time: '4:20', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '5:15', type: 'penalty', side: 'A', penalty: '6', taker: 'A4', outcome: 'Missed' },
        { time: '6:05', type: 'goal', side: 'A', player: 'A2' },
        { time: '6:12', type: 'throwIn', side: 'B' },
        { time: '6:50', type: 'penalty', side: 'B', penalty: '3', offender: 'A1', taker: 'B3', outcome: 'Scored' },
        { time: '6:58', type: 'throwIn', side: 'A', player: 'A3' },
    ],
    [
        { time: '0:03', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '0:50', type: 'goal', side: 'B', player: 'B1' },
        { time: '1:00', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '1:45', type: 'goal', side: 'B', player: 'B1' },
        { time: '1:55', type: 'throwIn', side: 'A', player: 'A4' },
        { time: '2:35', type: 'penalty', side: 'A', penalty: '3', offender: 'B4', taker: 'A3', outcome: 'Missed' },
        { time: '3:20', type: 'accident', side: 'B', player: 'B2' },
        { time: '4:05', type: 'penalty', side: 'A', penalty: '1', offender: 'B3' },
        { time: '4:15', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '5:10', type: 'penalty', side: 'B', penalty: '5b', offender: 'A3' },
        { time: '5:50', type: 'penalty', side: 'B', penalty: '6', taker: 'B4', outcome: 'Scored' },
        { time: '6:00', type: 'throwIn', side: 'A' },
        { time: '6:40', type: 'goal', side: 'A', player: 'A1' },
        { time: '6:50', type: 'throwIn', side: 'B', player: 'B2' },
    ],
    [
        { time: '0:02', type: 'throwIn', side: 'A', player: 'A2' },
        { time: '0:40', type: 'penalty', side: 'A', penalty: '4', offender: 'B2', taker: 'A4', outcome: 'Scored' },
        { time: '0:55', type: 'throwIn', side: 'B', player: 'B4' },
        { time: '1:50', type: 'ownGoal', side: 'B' },
        { time: '2:00', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '2:45', type: 'substitution', side: 'A', position: 2, player: 'A5' },
        { time: '3:25', type: 'goal', side: 'A', player: 'A5' },
        { time: '3:35', type: 'throwIn', side: 'A', player: 'A5' },
        { time: '4:30', type: 'penalty', side: 'B', penalty: '2', offender: 'A5', taker: 'B3', outcome: 'Scored' },
        { time: '4:45', type: 'throwIn', side: 'B', player: 'B1' },
        { time: '5:30', type: 'goal', side: 'B', player: 'B3' },
        { time: '5:40', type: 'throwIn', side: 'A', player: 'A4' },
        { time: '6:20', type: 'penalty', side: 'A', penalty: '5a', offender: 'B4' },
        { time: '7:12', type: 'penalty', side: 'A', penalty: '2', offender: 'B4', taker: 'A3' },
    ],
    [
        { time: '0:02', type: 'openPenaltyScored' },
        { time: '0:15', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '1:05', type: 'goal', side: 'A', player: 'A3' },
        { time: '1:15', type: 'throwIn', side: 'A', player: 'A1' },
        { time: '1:58', type: 'goal', side: 'A', player: 'A3' },
        { time: '2:08', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '2:50', type: 'penalty', side: 'A', penalty: '3', offender: 'B2', taker: 'A3', outcome: 'Scored' },
        { time: '2:55', type: 'sentOff', side: 'B', player: 'B2' },
        { time: '3:00', type: 'substitution', side: 'B', position: 2, player: 'B5' },
        { time: '3:10', type: 'throwIn', side: 'B', player: 'B5' },
        { time: '4:20', type: 'goal', side: 'B', player: 'B5' },
        { time: '4:30', type: 'throwIn', side: 'B' },
        { time: '5:25', type: 'penalty', side: 'B', penalty: '4', offender: 'A4', taker: 'B4', outcome: 'Missed' },
        { time: '6:15', type: 'penalty', side: 'B', penalty: '6', taker: 'B4', outcome: 'Missed' },
        { time: '6:45', type: 'penalty', side: 'A', penalty: '5b', offender: 'B1' },
    ],
    [
        { time: '0:03', type: 'throwIn', side: 'B', player: 'B4' },
        { time: '0:45', type: 'note', text: 'Light rain' },
        { time: '1:20', type: 'goal', side: 'B', player: 'B1' },
        { time: '1:30', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '2:10', type: 'penalty', side: 'B', penalty: '3', offender: 'A1', taker: 'B3', outcome: 'Missed' },
        { time: '2:55', type: 'goal', side: 'A', player: 'A1' },
        { time: '3:05', type: 'throwIn', side: 'A', player: 'A5' },
        { time: '3:50', type: 'penalty', side: 'A', penalty: '4', offender: 'B5', taker: 'A4', outcome: 'Missed' },
        { time: '4:35', type: 'goal', side: 'B', player: 'B4' },
        { time: '4:45', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '5:30', type: 'penalty', side: 'B', penalty: '2', offender: 'A3', taker: 'B3', outcome: 'Scored' },
        { time: '5:45', type: 'throwIn', side: 'A', player: 'A4' },
        { time: '6:20', type: 'penalty', side: 'A', penalty: '6', taker: 'A4', outcome: 'Scored' },
        { time: '6:35', type: 'throwIn', side: 'B', player: 'B1' },
        { time: '6:55', type: 'penalty', side: 'B', penalty: '5a', offender: 'A5' },
    ],
    [
        { time: '0:02', type: 'throwIn', side: 'A', player: 'A3' },
        { time: '0:35', type: 'penalty', side: 'A', penalty: '5b', offender: 'B3' },
        { time: '1:10', type: 'goal', side: 'A', player: 'A5' },
        { time: '1:20', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '1:55', type: 'goal', side: 'B', player: 'B3' },
        { time: '2:05', type: 'throwIn', side: 'B', player: 'B4' },
        { time: '2:40', type: 'penalty', side: 'B', penalty: '4', offender: 'A1', taker: 'B4', outcome: 'Scored' },
        { time: '2:55', type: 'throwIn', side: 'A', player: 'A1' },
        { time: '3:30', type: 'penalty', side: 'A', penalty: '2', offender: 'B1', taker: 'A3', outcome: 'Scored' },
        { time: '3:45', type: 'throwIn', side: 'B', player: 'B5' },
        { time: '4:25', type: 'penalty', side: 'B', penalty: '3', offender: 'A4', taker: 'B3', outcome: 'Missed' },
        { time: '5:05', type: 'penalty', side: 'A', penalty: '6', taker: 'A4', outcome: 'Missed' },
        { time: '5:45', type: 'goal', side: 'A', player: 'A1' },
        { time: '5:55', type: 'throwIn', side: 'B', player: 'B3' },
        { time: '6:30', type: 'goal', side: 'B', player: 'B1' },
        { time: '6:40', type: 'throwIn', side: 'A', player: 'A3' },
    ],
];

/** The column order of the expected figures, which were tallied without the app's code and include the test's three corrections. */
export const STAT_KEYS = [
    'goals',
    'fieldGoals',
    'penaltyGoals',
    'penalties',
    'foulsCommitted',
    'throwInsWon',
    'corners',
    'longestStreak',
];

export const EXPECTED_TEAM_STATS = {
    A: ['17', '10', '7', '6/10 · 60%', '11', '18', '3', '4'],
    B: ['14', '9', '5', '5/10 · 50%', '11', '18', '2', '3'],
};

export const EXPECTED_CHUKKER_4_STATS = {
    A: ['4', '2', '2', '2/2 · 100%', '1', '2', '0', '4'],
    B: ['1', '1', '0', '0/2 · 0%', '2', '3', '1', '1'],
};

export const EXPECTED_PLAYER_STATS = {
    A1: ['5', '5', '0', '—', '3', '2', '0', '1'],
    A2: ['0', '0', '0', '—', '1', '2', '0', '0'],
    A3: ['6', '2', '4', '4/5 · 80%', '2', '8', '0', '4'],
    A4: ['3', '1', '2', '2/5 · 40%', '3', '3', '3', '1'],
    A5: ['2', '2', '0', '—', '2', '2', '0', '1'],
    B1: ['4', '4', '0', '—', '3', '2', '0', '2'],
    B2: ['1', '1', '0', '—', '2', '1', '0', '1'],
    B3: ['5', '2', '3', '3/6 · 50%', '2', '7', '0', '2'],
    B4: ['2', '0', '2', '2/4 · 50%', '3', '4', '2', '1'],
    B5: ['1', '1', '0', '—', '1', '2', '0', '1'],
};

export const EXPECTED_PROGRESSION = ['3–2', '6–5', '8–8', '12–9', '14–11', '17–14'];
