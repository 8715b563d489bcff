import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Tap } from './Tap';

export interface Choice<T> {
    value: T;
    label: string;
    caption?: string;
    /** For a screen reader, where the label and caption are shortened. */
    spoken?: string;
    testID?: string;
}

interface ChoiceGridProps<T> {
    /** Names the group for a screen reader. */
    label: string;
    choices: readonly Choice<T>[];
    value: T | null;
    onChange: (value: T) => void;
    columns?: number;
    testID?: string;
}

/** Large tiles to choose from with one thumb. */
export function ChoiceGrid<T extends string | number>(props: ChoiceGridProps<T>): ReactNode {
    const { label, choices, value, onChange, columns = 4, testID } = props;
    const { colors } = useAppTheme();
    return (
        <View role="group" aria-label={label} testID={testID} style={styles.grid}>
            {choices.map((choice) => {
                const selected = choice.value === value;
                const ink = selected ? colors.onPrimary : undefined;
                return (
                    <View key={choice.value} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
                        <Tap
                            label={choice.spoken ?? [choice.label, choice.caption].filter(Boolean).join(' ')}
                            testID={choice.testID}
                            selected={selected}
                            onPress={() => onChange(choice.value)}
                            style={[
                                styles.tile,
                                selected
                                    ? { backgroundColor: colors.primary, borderColor: colors.primary }
                                    : { borderColor: colors.outline },
                            ]}
                        >
                            <AppText variant="bodyStrong" color={ink} numberOfLines={2} centered>
                                {choice.label}
                            </AppText>
                            {choice.caption !== undefined && (
                                <AppText variant="small" tone="muted" color={ink} numberOfLines={2} centered>
                                    {choice.caption}
                                </AppText>
                            )}
                        </Tap>
                    </View>
                );
            })}
        </View>
    );
}

const HALF_GAP = 3;

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
    cell: { padding: HALF_GAP },
    tile: { flexGrow: 1, justifyContent: 'center', minHeight: 54, padding: space.xs, borderWidth: 1, borderRadius: radius.md },
});
