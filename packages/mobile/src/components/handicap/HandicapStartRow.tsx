import { hasPlayBegun, isStartMissing } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { ListRow } from '../common';
import type { MatchProps } from '../shell/withMatch';
import { describeStart } from './describeStart';
import { HandicapStartSheet } from './HandicapStartSheet';

/** Shows the handicap start, and opens the sheet that edits it. */
export function HandicapStartRow({ session, match }: MatchProps): ReactNode {
    const words = useWords();
    const [isEditing, setIsEditing] = useState(false);
    const missingHint = words.t(hasPlayBegun(match) ? 'handicap.notSet' : 'handicap.missing');
    return (
        <>
            <ListRow
                leadsOn
                testID="handicap-start"
                icon="scale-balance"
                label={words.t('handicap.title')}
                detail={isStartMissing(match) ? missingHint : describeStart(match.handicapStart, match.teams, words)}
                onPress={() => setIsEditing(true)}
            />
            {isEditing && <HandicapStartSheet session={session} match={match} onClose={() => setIsEditing(false)} />}
        </>
    );
}
