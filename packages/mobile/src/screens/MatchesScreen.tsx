import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, FLOATING_BUTTON_ROOM, FloatingButton, Placeholder, Screen } from '../components/common';
import { MatchList } from '../components/matches/MatchList';
import { useWords } from '../state/settings';
import { useMatchList } from '../state/useMatchList';

export function MatchesScreen(): ReactNode {
    const { t } = useWords();
    const list = useMatchList();
    const newMatch = { label: t('matches.newMatch'), icon: 'plus', onPress: (): void => router.navigate('/match/new') } as const;
    const empty = (
        <Placeholder icon="scoreboard" title={t('matches.empty.title')} message={t('matches.empty.message')}>
            <Button kind="accent" {...newMatch} />
        </Placeholder>
    );
    return (
        <Screen title="Campana" scrolls={false}>
            <MatchList list={list} empty={empty} bottomRoom={FLOATING_BUTTON_ROOM} />
            {list.pages.length > 0 && !list.isEmpty && <FloatingButton {...newMatch} />}
        </Screen>
    );
}
