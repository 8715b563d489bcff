import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KnownName } from '../../db/store';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Swatch, Tap } from '../common';

interface SuggestionChipsProps {
    /** The label of the field that a chip fills in. */
    fieldLabel: string;
    suggestions: readonly KnownName[];
    onSelect: (suggestion: KnownName) => void;
}

export function SuggestionChips({ fieldLabel, suggestions, onSelect }: SuggestionChipsProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    if (suggestions.length === 0) return null;
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.row}
        >
            {suggestions.map((suggestion) => (
                <Tap
                    key={suggestion.key}
                    label={t('setup.useSuggestion', { name: suggestion.name, field: fieldLabel })}
                    onPress={() => onSelect(suggestion)}
                    style={styles.target}
                >
                    <View style={[styles.chip, { backgroundColor: colors.tint }]}>
                        {suggestion.colorHex !== null && <Swatch color={suggestion.colorHex} background={colors.tint} />}
                        <AppText variant="smallStrong">{suggestion.name}</AppText>
                    </View>
                </Tap>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.sm },
    target: { justifyContent: 'center', minWidth: size.target, minHeight: size.target },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
});
