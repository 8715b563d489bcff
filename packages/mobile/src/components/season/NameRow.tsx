import { computeTeamSeason } from '@campana/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KnownName } from '../../db/store';
import { getSeasonHref, type SeasonKind } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Card, Icon, Tap } from '../common';
import { Crest } from './Crest';
import { OutcomeChip } from './OutcomeChip';
import { formatResultCaption, ResultScore } from './ResultScore';
import { useRecentResults } from './useRecentResults';

interface NameRowProps {
    kind: SeasonKind;
    knownName: KnownName;
}

function RecentForm({ teamKey }: { teamKey: string }): ReactNode {
    const { t } = useWords();
    const { form } = computeTeamSeason(useRecentResults('team', teamKey), teamKey);
    return (
        <View style={styles.form}>
            <AppText variant="overline" tone="muted" style={styles.text}>
                {t('season.team.form')}
            </AppText>
            {form.map((outcome, index) => (
                <OutcomeChip key={index} outcome={outcome} />
            ))}
        </View>
    );
}

function LatestResult({ tournamentKey }: { tournamentKey: string }): ReactNode {
    const words = useWords();
    const [match] = useRecentResults('tournament', tournamentKey);
    return (
        <View style={styles.result}>
            {match && (
                <ResultScore
                    match={match}
                    caption={`${words.t('season.tournament.latestResult')} · ${formatResultCaption(match, words)}`}
                />
            )}
        </View>
    );
}

export function NameRow({ kind, knownName }: NameRowProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { key, name, colorHex, playedCount } = knownName;
    const detail = playedCount > 0 ? t('season.playedCount', { count: playedCount }) : t('season.noResults.title');
    return (
        <Tap
            label={`${name}, ${detail}`}
            testID={`${kind}-row`}
            onPress={() => router.navigate(getSeasonHref(kind, key))}
            style={styles.row}
        >
            <Card style={styles.card}>
                <View style={styles.identity}>
                    <Crest kind={kind} colorHex={colorHex} size={48} />
                    <View style={styles.text}>
                        <AppText variant="heading" numberOfLines={2}>
                            {name}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {detail}
                        </AppText>
                    </View>
                    <Icon name="chevron-right" color={colors.muted} />
                </View>
                {playedCount > 0 && (
                    <View style={[styles.footer, { borderColor: colors.hairline }]}>
                        {kind === 'team' ? <RecentForm teamKey={key} /> : <LatestResult tournamentKey={key} />}
                    </View>
                )}
            </Card>
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.md, paddingVertical: space.xs },
    card: { gap: space.md, padding: space.md, paddingBottom: space.sm },
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1, gap: 2 },
    footer: { paddingTop: space.sm, borderTopWidth: 1 },
    // Each `minHeight` reserves the loaded height, so that rows do not move when their query resolves.
    form: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 26 },
    result: { flexDirection: 'row', minHeight: 72 },
});
