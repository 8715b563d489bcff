import type { Match, Play } from '@campana/rules';
import { namePlay } from '../../../i18n/describePlay';
import { useDialogs } from '../../../state/dialogs';
import { useWords } from '../../../state/settings';

/** `goalId` is set if the penalty uses an existing goal instead of adding one. */
export interface GoalReuse {
    readonly goalId?: string;
}

/** Asks whether `candidate` is a scored penalty's goal. Resolves to null if cancelled, and at once if there is no candidate. */
export function useGoalReuseQuestion(): (match: Match, candidate: Play | undefined) => Promise<GoalReuse | null> {
    const words = useWords();
    const { t } = words;
    const { ask } = useDialogs();
    return async (match, candidate) => {
        if (!candidate) return {};
        return ask<GoalReuse>({
            title: t('plays.sameGoal.title'),
            message: t('plays.sameGoal.message', { play: namePlay(match, candidate, words) }),
            answers: [
                { value: { goalId: candidate.id }, label: t('plays.sameGoal.use') },
                { value: {}, label: t('plays.sameGoal.add') },
            ],
        });
    };
}
