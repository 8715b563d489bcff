import { stampAt } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCore } from '../../state/core';
import { useWords } from '../../state/settings';
import { Button } from '../common';
import type { LiveProps } from './liveProps';
import type { LiveControls } from './useLiveControls';

const MIN_GOAL_WIDTH_FOR_LARGE_LABEL = 170;

type EventButtonProps = Pick<LiveProps, 'session' | 'metrics'> & Pick<LiveControls, 'showSheet'>;

export const EventButton = memo(function EventButton({ session, metrics, showSheet }: EventButtonProps): ReactNode {
    const { t } = useWords();
    const { timekeeper } = useCore();
    const openEventSheet = (): void => {
        const now = timekeeper.tick();
        showSheet({ kind: 'event', stamp: stampAt(session.accepted.get(), now) });
    };
    return (
        <Button
            kind="outlined"
            size={metrics.goalWidth < MIN_GOAL_WIDTH_FOR_LARGE_LABEL ? 'regular' : 'large'}
            icon="whistle"
            label={t('plays.event')}
            onPress={openEventSheet}
            style={styles.button}
        />
    );
});

const styles = StyleSheet.create({
    button: { flex: 2 },
});
