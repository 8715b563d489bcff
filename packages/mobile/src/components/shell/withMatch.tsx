import type { Match } from '@campana/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useCore } from '../../state/core';
import type { MatchSession } from '../../state/MatchSession';
import { useWords } from '../../state/settings';
import { useSignal } from '../../state/signal';
import { Button, Loading, Placeholder, Screen } from '../common';

export interface MatchProps {
    session: MatchSession;
    /** As saved. */
    match: Match;
}

function Opening({ id }: { id: string }): ReactNode {
    const { t } = useWords();
    const { library } = useCore();
    const [problem, setProblem] = useState<'matchMissing' | 'matchUnreadable' | null>(null);

    useEffect(() => {
        if (problem) return;
        library.open(id).then(
            (session) => setProblem(session ? null : 'matchMissing'),
            () => setProblem('matchUnreadable')
        );
    }, [library, id, problem]);

    return (
        <Screen title="Campana" parent="/" scrolls={false}>
            {problem === null ? (
                <Loading />
            ) : (
                <Placeholder
                    icon="alert-circle-outline"
                    title={t(`common.${problem}.title`)}
                    message={t(`common.${problem}.message`)}
                >
                    <Button label={t('common.toMatches')} onPress={() => router.dismissTo('/')} />
                    {problem === 'matchUnreadable' && (
                        <Button kind="outlined" label={t('common.retry')} onPress={() => setProblem(null)} />
                    )}
                </Placeholder>
            )}
        </Screen>
    );
}

/** Passes the match whose id is in the route parameter `paramName`, and renders the loading, missing and unreadable states. */
export function withMatch(MatchScreen: ComponentType<MatchProps>, paramName = 'id'): ComponentType {
    function Opened({ session }: Pick<MatchProps, 'session'>): ReactNode {
        return <MatchScreen session={session} match={useSignal(session.saved)} />;
    }
    return function MatchRoute() {
        const id = String(useLocalSearchParams()[paramName]);
        const session = useSignal(useCore().library.sessions).find((open) => open.id === id);
        return session ? <Opened key={id} session={session} /> : <Opening key={id} id={id} />;
    };
}
