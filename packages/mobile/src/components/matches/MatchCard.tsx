import { formatGoals, isInProgress, resultOf, SIDES, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { board, size, space } from '../../styles/theme';
import { AppText, Card, IconButton, OnBoard, Tap } from '../common';
import { TeamScoreRows } from '../score/TeamScoreRows';
import { StatusBadge } from './StatusBadge';
import { statusWords } from './statusWords';

interface MatchCardProps {
    match: Match;
    /** A date in the same year is shown without it. */
    today: string;
    onOpen: () => void;
    onOptions: () => void;
}

function CardFace({ match, today, onOpen, onOptions }: MatchCardProps): ReactNode {
    const words = useWords();
    const { score, winner } = resultOf(match);
    const hasScore = match.status !== 'setup';
    const day = formatDay(match.date, words.language, match.date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
    const mode = words.t(`polo.mode.${match.mode}`);
    const title = matchTitle(match, words);
    const teams = hasScore ? SIDES.map((side) => `${match.teams[side].name} ${formatGoals(score[side])}`) : [title];
    const spoken = [...teams, statusWords(match, words), match.tournament, day, mode].filter(Boolean).join(', ');
    return (
        <Card style={[styles.card, isInProgress(match) && styles.inProgress]}>
            <Tap label={spoken} testID="match-row" onPress={onOpen} style={styles.face}>
                <View style={styles.top}>
                    <StatusBadge match={match} />
                    <AppText variant="small" tone="muted">
                        {day} · {mode}
                    </AppText>
                </View>
                <TeamScoreRows teams={match.teams} score={hasScore ? score : null} winner={winner} />
                {match.tournament !== '' && (
                    <AppText variant="small" tone="muted" numberOfLines={1}>
                        {match.tournament}
                    </AppText>
                )}
            </Tap>
            <IconButton
                icon="dots-vertical"
                label={words.t('matches.options', { match: title })}
                onPress={onOptions}
                style={styles.options}
            />
        </Card>
    );
}

/** A match in progress wears the scoreboard's navy. */
export function MatchCard(props: MatchCardProps): ReactNode {
    const face = <CardFace {...props} />;
    return isInProgress(props.match) ? <OnBoard>{face}</OnBoard> : face;
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    // In the dark theme, navy alone would not set it apart.
    inProgress: { borderColor: board.amber },
    face: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
        rowGap: space.xs,
        marginRight: size.target - space.lg,
        marginBottom: space.xs,
    },
    options: { position: 'absolute', top: 0, right: 0 },
});
