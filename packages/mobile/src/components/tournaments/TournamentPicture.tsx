import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICTURE_CONTENT_WIDTH } from '../../record/pictureSize';
import { useWords } from '../../state/settings';
import type { TournamentContent } from '../../stats/tournamentContent';
import { lightTheme, radius, space } from '../../styles/theme';
import { AppText } from '../common';
import { PicturePage } from '../record/PicturePage';
import { PictureSection } from '../record/PictureSection';
import { FigureTable } from '../season/FigureTable';
import { formatResultCaption, ResultScore } from '../season/ResultScore';
import { ColumnLegend } from '../stats/ColumnLegend';
import { TournamentFigures } from './TournamentFigures';

/** The row limits to try, in order, until the picture fits. The last one fits even if every name wraps. */
export const PICTURE_LIMITS = [
    { teams: 48, scorers: 20, results: 60 },
    { teams: 32, scorers: 15, results: 30 },
    { teams: 24, scorers: 10, results: 12 },
] as const;

const MAX_SCORER_RANK = 10;

interface TournamentPictureProps {
    content: TournamentContent;
    limits: (typeof PICTURE_LIMITS)[number];
}

function OmissionNote({ count }: { count: number }): ReactNode {
    const { t } = useWords();
    if (count <= 0) return null;
    return (
        <AppText variant="smallStrong" tone="gold" centered style={styles.note}>
            {t('season.tournament.omitted', { count })}
        </AppText>
    );
}

export function TournamentPicture({ content, limits }: TournamentPictureProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { name, periodLabel, dateRange, standings, standingsNote, scorers, matches } = content;
    const topScorers = scorers.rows.filter(({ rank }) => rank !== undefined && rank <= MAX_SCORER_RANK);
    return (
        <PicturePage
            overline={t('season.tournament.pictureTitle')}
            date={periodLabel}
            headline={name}
            caption={dateRange}
            hero={<TournamentFigures content={content} />}
        >
            <PictureSection title={t('season.tournament.table')}>
                <FigureTable {...standings} rows={standings.rows.slice(0, limits.teams)} width={PICTURE_CONTENT_WIDTH} />
                <OmissionNote count={standings.rows.length - limits.teams} />
                <ColumnLegend columns={standings.columns} />
                <AppText variant="caption" tone="muted" style={styles.note}>
                    {standingsNote}
                </AppText>
            </PictureSection>
            {topScorers.length > 0 && (
                <PictureSection title={t('season.tournament.topScorers')}>
                    <FigureTable {...scorers} rows={topScorers.slice(0, limits.scorers)} width={PICTURE_CONTENT_WIDTH} />
                    <OmissionNote count={topScorers.length - limits.scorers} />
                </PictureSection>
            )}
            <PictureSection title={t('season.results')}>
                <View style={styles.results}>
                    {matches.slice(0, limits.results).map((match) => (
                        <View key={match.id} style={styles.result}>
                            <ResultScore match={match} caption={formatResultCaption(match, words)} />
                        </View>
                    ))}
                </View>
                <OmissionNote count={matches.length - limits.results} />
            </PictureSection>
        </PicturePage>
    );
}

const styles = StyleSheet.create({
    note: { marginTop: space.sm },
    results: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
    result: {
        flexDirection: 'row',
        width: (PICTURE_CONTENT_WIDTH - space.sm) / 2,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        backgroundColor: lightTheme.colors.background,
    },
});
