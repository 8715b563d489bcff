import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { IconButton } from '../common';

/** The header's ways to a match's Play-by-play and Stats. */
export const MatchLinks = memo(function MatchLinks({ matchId }: { matchId: string }): ReactNode {
    const { t } = useWords();
    return (
        <>
            <IconButton
                icon="format-list-bulleted"
                label={t('common.screens.plays')}
                onPress={() => router.navigate(matchHref(matchId, 'plays'))}
            />
            <IconButton
                icon="chart-bar"
                label={t('common.screens.stats')}
                onPress={() => router.navigate(matchHref(matchId, 'stats'))}
            />
        </>
    );
});
