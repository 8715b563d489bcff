import type { ReactNode } from 'react';
import { Screen } from '../components/common';
import { NameList } from '../components/season/NameList';
import { useWords } from '../state/settings';

export function TournamentsScreen(): ReactNode {
    const { t } = useWords();
    return (
        <Screen title={t('common.screens.tournaments')} scrolls={false}>
            <NameList kind="tournament" />
        </Screen>
    );
}
