import type { Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { Card } from '../common';
import { FullWidth } from '../common/FullWidth';
import { ProgressionTable } from './ProgressionTable';

interface ProgressionCardProps {
    match: Match;
    testID?: string;
}

export function ProgressionCard({ match, testID }: ProgressionCardProps): ReactNode {
    const { t } = useWords();
    return (
        <Card title={t('polo.progression.title')}>
            <FullWidth>{(width) => <ProgressionTable match={match} width={width} testID={testID} />}</FullWidth>
        </Card>
    );
}
