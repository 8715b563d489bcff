import type { Match } from '@campana/rules';
import { statusWords } from '../components/matches/statusWords';
import type { MatchStore, ProgressListener } from '../db/store';
import type { TextKey, Words } from '../i18n/words';
import type { CsvRow } from './formatCsv';
import { playersTable } from './playersTable';
import { playsTable } from './playsTable';

const TABLES = { plays: playsTable, players: playersTable };

export type CsvKind = keyof typeof TABLES;

const MATCH_HEADINGS: readonly TextKey[] = [
    'csv.headings.date',
    'csv.headings.tournament',
    'csv.headings.venue',
    'csv.headings.teamA',
    'csv.headings.teamB',
    'csv.headings.status',
];

const buildMatchCells = (match: Match, words: Words): CsvRow => [
    match.date,
    match.tournament,
    match.venue,
    match.teams.A.name,
    match.teams.B.name,
    statusWords(match, words),
];

interface CsvRequest {
    readonly kind: CsvKind;
    readonly matchIds: readonly string[];
    readonly words: Words;
    readonly onProgress?: ProgressListener;
}

/** Returns the heading row, then the rows of each match in the order of `matchIds`. */
export async function buildCsvRows(store: MatchStore, { kind, matchIds, words, onProgress }: CsvRequest): Promise<CsvRow[]> {
    const { headings, buildRows } = TABLES[kind];
    const rows: CsvRow[] = [[...MATCH_HEADINGS, ...headings].map((key) => words.t(key))];
    for (const [index, id] of matchIds.entries()) {
        const match = await store.load(id);
        if (!match) throw new Error(`No stored match has id ${id}`);
        const matchCells = buildMatchCells(match, words);
        rows.push(...buildRows(match, words).map((row) => [...matchCells, ...row]));
        onProgress?.((index + 1) / matchIds.length);
    }
    return rows;
}
