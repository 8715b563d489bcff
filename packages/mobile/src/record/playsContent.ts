import { chukkerRecords, findPlay, formatClock, formatScore, isBell, type Match, type Play, type PlayRecord } from '@campana/rules';
import { describePlay, type PlayWords } from '../i18n/describePlay';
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

/** A goal's line starts with its scorer: the running score already marks it as a goal. */
function getLineText(match: Match, play: Play, { title, detail }: PlayWords, { t }: Words): Pick<PlayLine, 'title' | 'detail'> {
    if (play.type === 'bellFinal') return { title: `${title}, ${formatClock(play.clockMs)}`, detail };
    if (play.type !== 'goal') return { title, detail };
    const penalty = findPlay(match, play.foulId)?.penalty;
    return { title: detail, detail: penalty ? t(`polo.penalty.${penalty}`) : '' };
}

function buildPlayLine(match: Match, { play, score }: PlayRecord, words: Words): PlayLine {
    const description = describePlay(match, play, words);
    const { side } = description;
    return {
        id: play.id,
        kind: play.type === 'goal' ? 'goal' : isBell(play) ? 'bell' : 'other',
        minute: minuteLabel(play),
        color: side && match.teams[side].colorHex,
        ...getLineText(match, play, description, words),
        score: score ? formatScore(score) : '',
    };
}

export const playsContent = (match: Match, words: Words): ChukkerContent[] =>
    chukkerRecords(match).map(({ number, score, plays }) => ({
        title: chukkerName(match, number, words),
        score: score ? formatScore(score) : words.t('record.notCounted'),
        lines: plays.map((play) => buildPlayLine(match, play, words)),
    }));
