import {
    bySide,
    goalOfPenalty,
    goalToReuse,
    nameKey,
    restorationOf,
    type Command,
    type Match,
    type Play,
    type PlayDraft,
    type Side,
} from '@campana/rules';
import { namePlay } from '../../../i18n/describePlay';
import { useCore } from '../../../state/core';
import { useDialogs } from '../../../state/dialogs';
import type { MatchSession } from '../../../state/MatchSession';
import { useWords } from '../../../state/settings';
import { useCommands, type Commands } from '../../../state/useCommands';
import { useGoalReuseQuestion } from './useGoalReuseQuestion';

export interface PlayEntry {
    readonly draft: PlayDraft;
    /** The play being edited, if it is not a new one. */
    readonly play?: Play;
    readonly manual?: boolean;
    readonly unlistedName?: string;
}

export interface PlayChanges extends Omit<Commands, 'run'> {
    readonly save: (entry: PlayEntry) => Promise<boolean>;
    readonly remove: (play: Play) => Promise<boolean>;
}

/** Puts a substitute in the line-up, unless the team already has someone of that name. */
function enlist(match: Match, side: Side, name: string, newId: string): { playerId: string; commands: Command[] } {
    const listed = match.teams[side].players.find((player) => nameKey(player.name) === nameKey(name));
    if (listed) return { playerId: listed.id, commands: [] };
    const newcomer = { id: newId, name, handicap: null, position: null };
    const lineups = bySide((team) => [...match.teams[team].players, ...(team === side ? [newcomer] : [])]);
    return { playerId: newId, commands: [{ type: 'setLineups', lineups }] };
}

/** For a penalty that `entry` marks as scored, a logged goal that may be its goal. */
function findReusableGoal(match: Match, { draft, play }: PlayEntry): Play | undefined {
    const isPenalty = draft.type === 'foul' || draft.type === 'corner';
    const needsGoal = isPenalty && (draft.outcome === 'scored' || draft.penalty === 'p1') && play?.outcome !== 'scored';
    return needsGoal && draft.side ? goalToReuse(match, draft.side, draft, play?.id) : undefined;
}

/** Saves and deletes plays, first asking whatever keeps a goal from counting twice or being lost. */
export function usePlayChanges(session: MatchSession): PlayChanges {
    const words = useWords();
    const { t } = words;
    const { timekeeper } = useCore();
    const { ask, toast } = useDialogs();
    const askGoalReuse = useGoalReuseQuestion();
    const { run, ...outcome } = useCommands(session);

    const save = async (entry: PlayEntry): Promise<boolean> => {
        const { play, manual, unlistedName = '' } = entry;
        const match = session.accepted.get();
        const goal = await askGoalReuse(match, findReusableGoal(match, entry));
        if (!goal) return false;
        const { type, side, playerId } = entry.draft;
        const isUnlisted = type === 'substitution' && !playerId && unlistedName.trim() !== '';
        const enlisted =
            isUnlisted && side ? enlist(match, side, unlistedName, timekeeper.context().newId()) : { playerId, commands: [] };
        const draft = { ...entry.draft, playerId: enlisted.playerId };
        const command: Command = play
            ? { type: 'editPlay', playId: play.id, draft, ...goal }
            : { type: 'addPlay', draft, manual, ...goal };
        return (await run(...enlisted.commands, command)) !== null;
    };

    const remove = async (play: Play): Promise<boolean> => {
        const keepGoal =
            goalOfPenalty(session.accepted.get(), play.id) &&
            (await ask({
                title: t('plays.deleteScored.title'),
                message: t('plays.deleteScored.message'),
                answers: [
                    { value: true, label: t('plays.deleteScored.keep') },
                    { value: false, label: t('plays.deleteScored.both'), isDestructive: true },
                ],
            }));
        const before = session.accepted.get();
        const after = keepGoal !== null && (await run({ type: 'deletePlay', playId: play.id, keepGoal }));
        if (!after) return false;
        const offerUndo = (message: string): void => {
            const onPress = async (): Promise<void> => {
                if (!(await run({ type: 'restorePlays', ...restorationOf(before, after) }))) offerUndo(t('common.saveFailed'));
            };
            toast({ message, action: { label: t('common.undo'), onPress } });
        };
        offerUndo(t('plays.deleted', { play: namePlay(before, play, words) }));
        return true;
    };

    return { ...outcome, save, remove };
}
