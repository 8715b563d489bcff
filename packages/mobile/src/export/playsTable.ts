import { countingPlays, findPlay, findPlayer, scoreAfter, SECOND_MS, type Match } from '@campana/rules';
import { describePlay } from '../i18n/describePlay';
import type { Words } from '../i18n/words';
import type { CsvTable } from './csvTable';
import type { CsvRow } from './formatCsv';

/** The time and the score take two columns each, because a spreadsheet reads "3:10" as an hour and "3-2" as a date. */
function buildPlayRows(match: Match, words: Words): CsvRow[] {
    const { t } = words;
    let score = match.handicapStart;
    return countingPlays(match).map((play) => {
        score = scoreAfter(score, play);
        const { side, detail } = describePlay(match, play, words);
        const elapsedSeconds = Math.floor(play.clockMs / SECOND_MS);
        const penalty = play.penalty ?? findPlay(match, play.foulId)?.penalty ?? null;
        return [
            play.chukkerNumber,
            Math.floor(elapsedSeconds / 60),
            elapsedSeconds % 60,
            t(`polo.play.${play.type}`),
            side && match.teams[side].name,
            findPlayer(match, play.playerId)?.name ?? null,
            penalty && t(`polo.penalty.${penalty}`),
            findPlayer(match, play.executorId)?.name ?? null,
            play.outcome && t(`polo.outcome.${play.outcome}`),
            score.A,
            score.B,
            detail,
        ];
    });
}

export const playsTable: CsvTable = {
    headings: [
        'csv.headings.chukker',
        'csv.headings.minutes',
        'csv.headings.seconds',
        'csv.headings.play',
        'csv.headings.team',
        'csv.headings.player',
        'csv.headings.penalty',
        'csv.headings.taker',
        'csv.headings.outcome',
        'csv.headings.scoreA',
        'csv.headings.scoreB',
        'csv.headings.detail',
    ],
    buildRows: buildPlayRows,
};
