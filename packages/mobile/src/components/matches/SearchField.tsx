import { LIMITS } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { fonts, typography } from '../../styles/typography';

/** Room for both teams, the tournament and the venue. */
const MAX_SEARCH_LENGTH = 4 * LIMITS.nameLength;

interface SearchFieldProps {
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
    const { t } = useWords();
    const { colors, maxTextScale } = useAppTheme();
    return (
        <TextInput
            {...props}
            autoFocus
            autoCorrect={false}
            role="searchbox"
            testID="match-search"
            aria-label={t('matches.search.hint')}
            placeholder={t('matches.search.hint')}
            placeholderTextColor={colors.muted}
            selectionColor={colors.gold}
            returnKeyType="search"
            maxLength={MAX_SEARCH_LENGTH}
            maxFontSizeMultiplier={maxTextScale}
            style={[styles.input, { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline }]}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: size.target,
        marginHorizontal: space.md,
        marginBottom: space.md,
        paddingHorizontal: space.lg,
        borderWidth: 1,
        borderRadius: radius.xl,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
    },
});
