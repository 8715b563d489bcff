import type { TeamIdentity, TeamSeason, TeamTotals } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { formatTotal } from '../../stats/seasonText';
import { board, space } from '../../styles/theme';
import { AppText, Columns } from '../common';
import { HeroFigures, type HeroFigure } from '../season/HeroFigures';
import { OutcomeChip } from '../season/OutcomeChip';
import { SeasonHero } from '../season/SeasonHero';

interface TeamHeroProps {
    team: TeamIdentity;
    season: TeamSeason;
    dateRange: string;
}

export function TeamHero({ team, season, dateRange }: TeamHeroProps): ReactNode {
    const { t } = useWords();
    const buildFigures = (...keys: (keyof TeamTotals)[]): HeroFigure[] =>
        keys.map((key) => ({ label: t(`season.totals.${key}`), value: formatTotal(season, key), testID: `team-${key}` }));
    const outcomes = season.form.map((outcome) => t(`season.outcomes.${outcome}`)).join(', ');
    return (
        <SeasonHero kind="team" name={team.name} colorHex={team.colorHex} caption={dateRange}>
            <Columns
                first={<HeroFigures figures={buildFigures('played', 'won', 'drawn', 'lost')} />}
                second={<HeroFigures figures={buildFigures('goalsFor', 'goalsAgainst', 'goalDifference')} />}
            />
            <View accessible role="img" aria-label={t('season.team.formSpoken', { outcomes })} style={styles.form}>
                <AppText variant="overline" tone="muted" style={styles.formTitle}>
                    {t('season.team.form')}
                </AppText>
                {season.form.map((outcome, index) => (
                    <View key={index}>
                        <OutcomeChip outcome={outcome} />
                        {index === season.form.length - 1 && <View style={styles.latestMarker} />}
                    </View>
                ))}
            </View>
        </SeasonHero>
    );
}

const styles = StyleSheet.create({
    form: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, paddingBottom: 2 },
    formTitle: { flexShrink: 1, marginRight: space.xs },
    latestMarker: { position: 'absolute', left: 3, right: 3, bottom: -5, height: 2, borderRadius: 1, backgroundColor: board.chalk },
});
