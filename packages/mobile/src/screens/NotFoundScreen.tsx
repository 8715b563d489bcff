import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Placeholder, Screen } from '../components/common';
import { useWords } from '../state/settings';

export function NotFoundScreen(): ReactNode {
    const { t } = useWords();
    return (
        <Screen title="Campana" parent="/" scrolls={false}>
            <Placeholder
                icon="map-marker-question-outline"
                title={t('common.notFound.title')}
                message={t('common.notFound.message')}
            >
                <Button label={t('common.toMatches')} onPress={() => router.dismissTo('/')} />
            </Placeholder>
        </Screen>
    );
}
