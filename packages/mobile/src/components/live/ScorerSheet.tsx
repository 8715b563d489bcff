import { eligiblePlayers, findPlay, penaltyBehind, type Play } from '@campana/rules';
import type { ReactNode } from 'react';
import { stampLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { Button, InlineError, Sheet, TeamLabel } from '../common';
import { ScorerPicker, type Scorer } from '../plays/ScorerPicker';
import type { MatchProps } from '../shell/withMatch';
import { describePenalty } from './describePenalty';

interface ScorerSheetProps extends MatchProps {
    goal: Play;
    onClose: () => void;
}

/** `goal` is already saved. One tap sets its scorer, or links it to the team's open penalty. */
export function ScorerSheet({ session, match, goal, onClose }: ScorerSheetProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { run, failure } = useCommands(session);
    const penalty = penaltyBehind(match, goal);
    const description = penalty && describePenalty(match, penalty, words);

    const setScorer = async (scorer: Scorer): Promise<void> => {
        if (await run({ type: 'editPlay', playId: goal.id, draft: { ...goal, type: 'goal', ...scorer } })) onClose();
    };
    const linkToPenalty = async (playId: string): Promise<void> => {
        const saved = await run({ type: 'settlePenalty', playId, outcome: 'scored', goalId: goal.id });
        // If the penalty had no taker, the scorer is still to be chosen.
        if (saved && findPlay(saved, goal.id)?.playerId) onClose();
    };

    if (goal.side === null) return null;
    return (
        <Sheet
            isDeferred
            title={t('live.scorer.title')}
            subtitle={stampLabel(goal)}
            onClose={onClose}
            footer={failure && <InlineError message={failure.message} />}
        >
            <TeamLabel team={match.teams[goal.side]} />
            {description && (
                <Button
                    kind="accent"
                    icon="whistle"
                    label={t('live.scorer.fromPenalty')}
                    caption={`${description.title} · ${description.taker}`}
                    onPress={() => linkToPenalty(penalty.id)}
                />
            )}
            <ScorerPicker
                players={eligiblePlayers(match, goal.side, goal)}
                value={goal.playerId || goal.credit ? goal : null}
                onChange={setScorer}
            />
        </Sheet>
    );
}
