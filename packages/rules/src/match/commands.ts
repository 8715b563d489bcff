import { catchUp } from '../clock/bells';
import { addChukker } from '../clock/chukker';
import { applyClockCommand, moveFinalBell, type ClockCommand } from '../clock/commands';
import { addPlay, editPlay, settlePenalty, type AddPlay, type EditPlay, type SettlePenalty } from '../plays/enter';
import { playerConflicts, withOutgoingPlayers } from '../plays/field';
import { isBell } from '../plays/order';
import { deletePlay, restorePlays, undo, type DeletePlay, type RestorePlays } from '../plays/remove';
import type { Stamp } from '../plays/types';
import { judgeExtraTime } from '../score/goldenGoal';
import { LIMITS } from './limits';
import { hasFullLineups, setLineups } from './lineups';
import { findPlayer } from './lookup';
import { accept, refuse, type Refusal, type Verdict } from './refusal';
import { editSetup, setHandicapStart } from './setup';
import type { BySide } from './sides';
import type { CommandContext, Match, MatchSetup, Player, Score } from './types';

export type Command =
    | ClockCommand
    | { readonly type: 'editSetup'; readonly setup: MatchSetup }
    | { readonly type: 'setLineups'; readonly lineups: BySide<readonly Player[]> }
    | { readonly type: 'setHandicapStart'; readonly start: Score | null }
    | { readonly type: 'beginMatch' }
    | { readonly type: 'setObservations'; readonly text: string }
    | { readonly type: 'setPlayerOfMatch'; readonly playerId: string | null }
    | { readonly type: 'moveFinalBell'; readonly to: Stamp }
    | ({ readonly type: 'addPlay' } & AddPlay)
    | ({ readonly type: 'editPlay' } & EditPlay)
    | ({ readonly type: 'settlePenalty' } & SettlePenalty)
    | ({ readonly type: 'deletePlay' } & DeletePlay)
    | ({ readonly type: 'restorePlays' } & RestorePlays)
    | { readonly type: 'undo' };

function carryOut(match: Match, command: Command, context: CommandContext): Verdict {
    switch (command.type) {
        case 'editSetup':
            return editSetup(match, command.setup);
        case 'setLineups':
            return setLineups(match, command.lineups);
        case 'setHandicapStart':
            return setHandicapStart(match, command.start);
        case 'beginMatch':
            return match.status === 'setup' ? accept(addChukker(match, context.newId())) : refuse('notNow');
        case 'setObservations':
            if (command.text.length > LIMITS.observationsLength) return refuse('observationsTooLong');
            return accept({ ...match, observations: command.text });
        case 'setPlayerOfMatch':
            if (command.playerId !== null && !findPlayer(match, command.playerId)) return refuse('noSuchPlayer');
            return accept({ ...match, playerOfMatchId: command.playerId });
        case 'moveFinalBell':
            return moveFinalBell(match, command.to, context.now);
        case 'addPlay':
            return addPlay(match, command, context);
        case 'editPlay':
            return editPlay(match, command, context);
        case 'settlePenalty':
            return settlePenalty(match, command, context);
        case 'deletePlay':
            return deletePlay(match, command);
        case 'restorePlays':
            return restorePlays(match, command);
        case 'undo':
            return undo(match);
        default:
            return applyClockCommand(match, command, context);
    }
}

/** What no command may bring about, whichever part of the match it changes. */
function brokenRule(before: Match, after: Match): Refusal | undefined {
    if (after.mode === 'pro' && after.status !== 'setup' && !hasFullLineups(after)) return { code: 'lineupIncomplete' };
    if (after.plays.length > LIMITS.plays && after.plays.filter((play) => !isBell(play)).length > LIMITS.plays) {
        return { code: 'tooManyPlays' };
    }
    if (after.plays === before.plays && after.teams === before.teams) return undefined;
    const conflicts = playerConflicts(after);
    if (conflicts.length === 0) return undefined;
    // A match that became PRO may hold substitutes' goals from before; those must not block other changes.
    const known = playerConflicts({ ...before, mode: after.mode });
    return conflicts.find(({ code, play }) => !known.some((old) => old.code === code && old.play.id === play.id));
}

/** The one way that a match changes. The commands apply in order, all or none, after any bell that has fallen due. */
export function applyCommands(match: Match, commands: readonly Command[], context: CommandContext): Verdict {
    const before = catchUp(match, context.now);
    let after = before;
    for (const command of commands) {
        const verdict = carryOut(after, command, context);
        if (!verdict.ok) return verdict;
        after = withOutgoingPlayers(verdict.match);
    }
    const refusal = brokenRule(before, after);
    if (refusal) return { ok: false, refusal };
    const judged = judgeExtraTime(before, after, context.now);
    return judged.ok ? accept(catchUp(judged.match, context.now)) : judged;
}
