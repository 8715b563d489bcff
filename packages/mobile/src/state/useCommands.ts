import { formatScore, isExtraTimeVoid, leaderOf, scoreOf, type Command, type Match } from '@campana/rules';
import { useCallback, useState } from 'react';
import { describeRefusal } from '../i18n/describeRefusal';
import { matchTitle } from '../i18n/matchWords';
import type { Words } from '../i18n/words';
import { useCore } from './core';
import { useDialogs, type Confirmation } from './dialogs';
import type { MatchSession } from './MatchSession';
import { useWords } from './settings';
import type { Timekeeper } from './Timekeeper';

export interface CommandFailure {
    readonly message: string;
    /** Set when only the write failed, so the same commands are worth running again. */
    readonly retry: readonly Command[] | null;
}

export interface Commands {
    /** Applies the commands, all or none. Resolves to the saved match, or to null with `failure` set. */
    readonly run: (...commands: Command[]) => Promise<Match | null>;
    readonly failure: CommandFailure | null;
    readonly clearFailure: () => void;
}

/** The match as it would be, if the commands untie a regular time that extra chukkers were played to settle. */
function untiedBy(timekeeper: Timekeeper, session: MatchSession, commands: readonly Command[]): Match | null {
    const match = session.accepted.get();
    if (match.chukkers.length <= match.chukkerCount || isExtraTimeVoid(match)) return null;
    const verdict = timekeeper.preview(session, commands);
    return verdict.ok && isExtraTimeVoid(verdict.match) ? verdict.match : null;
}

function newResultQuestion(match: Match, { t }: Words): Confirmation {
    const score = scoreOf(match);
    const message = t('plays.unties.message', { team: match.teams[leaderOf(score) ?? 'A'].name, score: formatScore(score) });
    return { title: t('plays.unties.title'), message, label: t('plays.unties.confirm') };
}

/** Only Live lists the unsaved goals, and a finished match leaves Live. */
function finishesWithUnsavedGoals(timekeeper: Timekeeper, session: MatchSession, commands: readonly Command[]): boolean {
    if (session.unsavedGoals.get().length === 0) return false;
    const verdict = timekeeper.preview(session, commands);
    return verdict.ok && verdict.match.status === 'finished';
}

const buildUnsavedGoalsQuestion = (count: number, { t }: Words): Confirmation => ({
    title: t('common.unsavedGoals.title', { count }),
    message: t('common.unsavedGoals.message'),
    label: t('common.unsavedGoals.finish'),
    isDestructive: true,
});

/** Runs commands on `session`. The caller shows `failure` inline. `onUnsaved` receives valid commands left unsaved. */
export function useCommands(session: MatchSession, onUnsaved?: (commands: readonly Command[]) => void): Commands {
    const { timekeeper } = useCore();
    const { confirm } = useDialogs();
    const words = useWords();
    const [failure, setFailure] = useState<CommandFailure | null>(null);

    const run = useCallback(
        async (...commands: Command[]): Promise<Match | null> => {
            const { t } = words;
            // Hides Retry while its write is pending, so that a double tap cannot apply the commands twice.
            setFailure((shown) => (shown?.retry?.[0] === commands[0] ? null : shown));
            if (finishesWithUnsavedGoals(timekeeper, session, commands)) {
                if (!(await confirm(buildUnsavedGoalsQuestion(session.unsavedGoals.get().length, words)))) {
                    onUnsaved?.(commands);
                    return null;
                }
            }
            const untied = untiedBy(timekeeper, session, commands);
            if (untied && !(await confirm(newResultQuestion(untied, words)))) return null;
            let result = await timekeeper.run(session, commands);
            if ('rival' in result) {
                const { rival } = result;
                const message = t('common.otherClock.message', { match: matchTitle(rival.saved.get(), words) });
                if (!(await confirm({ title: t('common.otherClock.title'), message, label: t('common.otherClock.pause') })))
                    return null;
                await timekeeper.run(rival, [{ type: 'pause' }]);
                result = await timekeeper.run(session, commands);
            }
            if (result.ok) {
                if (result.match.status === 'finished') session.unsavedGoals.set([]);
                setFailure(null);
                return result.match;
            }
            if ('unsaved' in result) onUnsaved?.(commands);
            setFailure(
                'refusal' in result
                    ? { message: describeRefusal(session.accepted.get(), result.refusal, words), retry: null }
                    : { message: t('common.saveFailed'), retry: commands }
            );
            return null;
        },
        [timekeeper, session, confirm, words, onUnsaved]
    );

    return { run, failure, clearFailure: useCallback(() => setFailure(null), []) };
}
