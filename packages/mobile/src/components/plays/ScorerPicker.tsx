import { GOAL_CREDITS, type PlayDetails, type Player } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { ChoiceGrid } from '../common';
import { playerChoices } from './playerChoices';

export type Scorer = Pick<PlayDetails, 'playerId' | 'credit'>;

interface ScorerPickerProps {
    players: readonly Player[];
    /** Null until the question has been answered. */
    value: Scorer | null;
    onChange: (scorer: Scorer) => void;
}

const NO_PLAYER = [...GOAL_CREDITS, 'unknown'] as const;

export function ScorerPicker({ players, value, onChange }: ScorerPickerProps): ReactNode {
    const words = useWords();
    const label = words.t('live.scorer.title');
    return (
        <View style={styles.picker} testID="pick-player">
            <ChoiceGrid
                label={label}
                choices={playerChoices(players, words)}
                value={value?.playerId ?? null}
                onChange={(playerId) => onChange({ playerId, credit: null })}
            />
            <ChoiceGrid
                label={label}
                columns={NO_PLAYER.length}
                choices={NO_PLAYER.map((credit) => ({ value: credit, label: words.t(`polo.credit.${credit}`) }))}
                value={value && value.playerId === null ? (value.credit ?? 'unknown') : null}
                onChange={(credit) => onChange({ playerId: null, credit: credit === 'unknown' ? null : credit })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 6 },
});
