import { chukkerRecords, formatClock, formatScore, isBell, type Match, type PlayRecord } from '@campana/rules';
import { describePlay } from '../i18n/describePlay';
import { chukkerName, minuteLabel } from '../i18n/matchWords';
import type { Words } from '../i18n/words';

export interface PlayLine {
    readonly id: string;
    readonly kind: 'goal' | 'bell' | 'other';
    readonly minute: string;
    /** The shirt of the team that the play is about. */
    readonly color: string | null;
    readonly title: string;
    readonly detail: string;
    readonly score: string;
}

export interface ChukkerContent {
    readonly title: string;
    readonly score: string;
    readonly lines: readonly PlayLine[];
}

function playLine(match: Match, { play, score }: PlayRecord, words: Words): PlayLine {
    const { title, detail, side } = describePlay(match, play, words);
    return {
        id: play.id,
        kind: play.type === 'goal' ? 'goal' : isBell(play) ? 'bell' : 'other',
        minute: minuteLabel(play),
        color: side && match.teams[side].colorHex,
        title: play.type === 'bellFinal' ? `${title}, ${formatClock(play.clockMs)}` : title,
        detail,
        score: score ? formatScore(score) : '',
    };
}

export const playsContent = (match: Match, words: Words): ChukkerContent[] =>
    chukkerRecords(match).map(({ number, score, plays }) => ({
        title: chukkerName(match, number, words),
        score: score ? formatScore(score) : words.t('record.notCounted'),
        lines: plays.map((play) => playLine(match, play, words)),
    }));

const CHARACTERS_A_LINE = 36;

const heightOf = ({ title, detail, score }: PlayLine): number =>
    0.3 + Math.ceil(`${title} · ${detail}${score}`.length / CHARACTERS_A_LINE);

/** Read down the first and then down the second. They come out about equally tall. */
export function inTwoColumns(lines: readonly PlayLine[]): (readonly PlayLine[])[] {
    const heights = lines.map(heightOf);
    let room = heights.reduce((sum, height) => sum + height, 0.1) / 2;
    const inFirst = heights.filter((height) => (room -= height) > -height / 2).length;
    return [lines.slice(0, inFirst), lines.slice(inFirst)];
}
