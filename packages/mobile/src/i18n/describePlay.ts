import { chukkerNumbered, findPlay, findPlayer, opponentOf, type Match, type Play, type Side } from '@campana/rules';
import { minuteLabel } from './matchWords';
import type { TextKey, Words } from './words';

export interface PlayWords {
    /** "Foul · Penalty 3" */
    readonly title: string;
    /** "By Bruno Peña, taken by Mateo Quiroga, missed". May be empty. */
    readonly detail: string;
    /** The player or team that the play is about; empty for a bell or a note. */
    readonly subject: string;
    /** The subject's side, which for a foul is the offender's. */
    readonly side: Side | null;
}

type Part = string | false | null | undefined;

const joined = (parts: readonly Part[], separator: string): string => parts.filter(Boolean).join(separator);

/** A play in plain words, for every place that shows one. */
export function describePlay(match: Match, play: Play, { t }: Words): PlayWords {
    const side = play.type === 'foul' && play.side ? opponentOf(play.side) : play.side;
    const team = side ? match.teams[side].name : '';
    const naming = (key: TextKey, playerId: string | null): Part => {
        const player = findPlayer(match, playerId);
        return player && t(key, { name: player.name });
    };
    const subject = (play.type !== 'corner' && findPlayer(match, play.playerId)?.name) || team;
    const shot = (): Part[] => [
        naming('polo.detail.takenBy', play.executorId),
        play.outcome && play.outcome !== 'noShot' && play.penalty !== 'p1' && t(`polo.detail.${play.outcome}`),
    ];

    const details = (): Part[] => {
        switch (play.type) {
            case 'goal':
                return [play.credit ? t(`polo.detail.${play.credit}`, { name: team }) : subject];
            case 'foul':
                return [t('polo.detail.by', { name: subject }), ...shot()];
            case 'corner':
                return [t('polo.detail.to', { name: team }), ...shot()];
            case 'throwIn':
                return [t('polo.detail.wonBy', { name: subject })];
            case 'substitution':
                return [naming('polo.detail.comesOn', play.playerId), naming('polo.detail.goesOff', play.playerOutId)];
            case 'bellFinal': {
                const reason = chukkerNumbered(match, play.chukkerNumber)?.endReason;
                return [reason && reason !== 'finalBell' && t(`polo.endReason.${reason}`)];
            }
            case 'accident':
            case 'sentOff':
            case 'note':
            case 'bell1':
                return [subject, play.text];
        }
    };

    const penalty = play.type === 'foul' ? play.penalty : findPlay(match, play.foulId)?.penalty;
    const position = play.position !== null && t('polo.position', { position: play.position });
    const title = joined([t(`polo.play.${play.type}`), penalty && t(`polo.penalty.${penalty}`), position], ' · ');
    return { title, detail: joined(details(), ', '), subject, side };
}

/** "C4 3' Goal, Los Aromos" */
export const namePlay = (match: Match, play: Play, words: Words): string =>
    joined([`${minuteLabel(play)} ${words.t(`polo.play.${play.type}`)}`, describePlay(match, play, words).subject], ', ');
