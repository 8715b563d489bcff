import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewMatchForm } from '../components/setup/NewMatchForm';
import { withMatch } from '../components/shell/withMatch';

const RematchForm = withMatch(({ match }) => <NewMatchForm template={match} />, 'rematchOf');

export function NewMatchScreen(): ReactNode {
    const { rematchOf } = useLocalSearchParams<{ rematchOf?: string }>();
    return rematchOf === undefined ? <NewMatchForm /> : <RematchForm />;
}
