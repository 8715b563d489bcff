import type { ReactNode } from 'react';
import { Screen } from '../components/common';
import { NameList } from '../components/season/NameList';
import { useWords } from '../state/settings';

export function TeamsScreen(): ReactNode {
    const { t } = useWords();
    return (
        <Screen title={t('common.screens.teams')} scrolls={false}>
            <NameList kind="team" />
        </Screen>
    );
}
