import { leaderOf, scoreOf, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { board, space } from '../../styles/theme';
import { AppText, Icon } from '../common';

/** After the last bell: the result that "Finish match" will record. Renders nothing for a tie. */
export function WinnerLine({ match }: { match: Match }): ReactNode {
    const { t } = useWords();
    const winner = leaderOf(scoreOf(match));
    if (winner === null) return null;
    return (
        <View style={styles.line}>
            <Icon name="trophy" color={board.amber} />
            <AppText variant="title" tone="gold" numberOfLines={1} style={styles.text}>
                {t('record.result.win', { team: match.teams[winner].name })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    text: { flexShrink: 1 },
});
