import { findPlayer, type Match, type Play } from '@campana/rules';
import type { Words } from '../../i18n/words';
import { shortName } from '../plays/playerChoices';

interface PenaltyDescription {
    /** "Penalty 3" or "Corner". */
    readonly title: string;
    /** The taker's short name, or the team's name if no taker is set. */
    readonly taker: string;
    readonly colorHex: string;
}

export function describePenalty(match: Match, { type, side, penalty, executorId }: Play, { t }: Words): PenaltyDescription {
    const team = match.teams[side ?? 'A'];
    const taker = findPlayer(match, executorId);
    return {
        title: t(type === 'corner' ? 'polo.play.corner' : `polo.penalty.${penalty ?? 'other'}`),
        taker: taker ? shortName(taker, team.players) : team.name,
        colorHex: team.colorHex,
    };
}
