import type { Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasure } from '../../hooks/useMeasure';
import { useWords } from '../../state/settings';
import { Card } from '../common';
import { ProgressionTable } from '../score/ProgressionTable';

/** The room on the narrowest phone, for the moment before the real width is known. */
const NARROWEST = 262;

export function ProgressionCard({ match }: { match: Match }): ReactNode {
    const { t } = useWords();
    const [size, onLayout] = useMeasure();
    return (
        <Card title={t('record.progression')}>
            <View onLayout={onLayout}>
                <ProgressionTable match={match} width={size?.width ?? NARROWEST} testID="progression" />
            </View>
        </Card>
    );
}
