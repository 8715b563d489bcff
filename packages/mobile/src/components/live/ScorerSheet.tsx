import { eligiblePlayers, type Play } from '@campana/rules';
import type { ReactNode } from 'react';
import { stampLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { InlineError, Sheet, TeamLabel } from '../common';
import { ScorerPicker, type Scorer } from '../plays/ScorerPicker';
import type { LiveProps } from './liveProps';

/** The goal already counts; one tap says whose it was. */
export function ScorerSheet({ session, match, controls, goal }: LiveProps & { goal: Play }): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const close = (): void => controls.showSheet(null);
    const credit = async (scorer: Scorer): Promise<void> => {
        if (await run({ type: 'editPlay', playId: goal.id, draft: { ...goal, type: 'goal', ...scorer } })) close();
    };
    if (goal.side === null) return null;
    return (
        <Sheet title={t('live.scorer.title')} subtitle={stampLabel(goal)} onClose={close}>
            <TeamLabel team={match.teams[goal.side]} />
            <ScorerPicker
                players={eligiblePlayers(match, goal.side, goal)}
                value={goal.playerId || goal.credit ? goal : null}
                onChange={credit}
            />
            <InlineError message={failure?.message} />
        </Sheet>
    );
}
