import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDifferences } from '../../backup/listDifferences';
import type { Conflict } from '../../backup/planRestore';
import { formatDay } from '../../i18n/dates';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';
import { VersionOption } from './VersionOption';

const VERSIONS = ['stored', 'incoming'] as const;

interface ConflictRowProps {
    conflict: Conflict;
    selectedVersion: keyof Conflict;
    onSelect: (version: keyof Conflict) => void;
}

export function ConflictRow({ conflict, selectedVersion, onSelect }: ConflictRowProps): ReactNode {
    const words = useWords();
    const { t, language } = words;
    const { colors } = useAppTheme();
    const { stored, incoming } = conflict;
    const match = stored ?? incoming;
    const sections = stored && listDifferences(stored, incoming).map((section) => t(`backup.review.sections.${section}`));
    return (
        <View role="group" aria-label={matchTitle(match, words)} style={[styles.row, { borderColor: colors.hairline }]}>
            <View>
                <AppText variant="bodyStrong">{matchTitle(match, words)}</AppText>
                <AppText variant="small" tone="muted">
                    {formatDay(match.date, language, 'medium')}
                    {sections && ` · ${t('backup.review.differences', { sections: sections.join(', ') })}`}
                </AppText>
            </View>
            <View style={styles.options}>
                {VERSIONS.map((version) => (
                    <VersionOption
                        key={version}
                        title={t(`backup.review.${version}`)}
                        match={conflict[version]}
                        isSelected={version === selectedVersion}
                        onPress={() => onSelect(version)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1 },
    options: { flexDirection: 'row', gap: space.sm },
});
