import { currentChukker, formatGoals, scoreOf, SIDES, type Match, type Side } from '@campana/rules';
import { useEffect } from 'react';
import { chukkerName } from '../../i18n/matchWords';
import type { Words } from '../../i18n/words';
import { announceMessage } from '../../services/screenReader';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { useSignal, type Signal } from '../../state/signal';

/** Returns null for a change that is not announced. */
type DescribeChange = (before: Match, after: Match, words: Words) => string | null;

const countGoals = (match: Match, side: Side): number => scoreOf(match)[side] - match.handicapStart[side];

/** "Los Aromos 3, Tres Lagunas 2" */
function describeScore(match: Match): string {
    const score = scoreOf(match);
    return SIDES.map((side) => `${match.teams[side].name} ${formatGoals(score[side])}`).join(', ');
}

function describeScoreChange(before: Match, after: Match, { t }: Words): string | null {
    if (before.plays === after.plays) return null;
    const [side, otherSide] = SIDES.filter((candidate) => countGoals(before, candidate) !== countGoals(after, candidate));
    if (!side) return null;
    const score = describeScore(after);
    if (otherSide) return t('live.announce.scoreCorrected', { score });
    const isAdded = countGoals(after, side) > countGoals(before, side);
    return t(isAdded ? 'live.announce.goal' : 'live.announce.goalRemoved', { team: after.teams[side].name, score });
}

function describePhase(match: Match, words: Words): string | null {
    const chukker = currentChukker(match);
    if (!chukker) return null;
    if (match.status === 'finished') return words.t('live.announce.finished');
    return `${chukkerName(match, chukker.number, words)}: ${words.t(`live.phase.${chukker.phase}`)}`;
}

function describePhaseChange(before: Match, after: Match, words: Words): string | null {
    const description = describePhase(after, words);
    return description === describePhase(before, words) ? null : description;
}

function subscribeToChanges(signal: Signal<Match>, describeChange: DescribeChange, words: Words): () => void {
    let previous = signal.get();
    return signal.subscribe(() => {
        const message = describeChange(previous, signal.get(), words);
        previous = signal.get();
        if (message) announceMessage(message);
    });
}

/** Announces the goals and phases of every open match. As on screen, the score follows `saved` and the phase `accepted`. */
export function useMatchAnnouncements(): void {
    const words = useWords();
    const sessions = useSignal(useCore().library.sessions);
    useEffect(() => {
        const unsubscribers = sessions.flatMap(({ saved, accepted }) => [
            subscribeToChanges(saved, describeScoreChange, words),
            subscribeToChanges(accepted, describePhaseChange, words),
        ]);
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [sessions, words]);
}
