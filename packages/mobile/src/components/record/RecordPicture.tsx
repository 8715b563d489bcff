import { SIDES } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICTURE_CONTENT_WIDTH } from '../../record/pictureSize';
import { splitIntoColumns } from '../../record/playColumns';
import type { RecordContent } from '../../record/recordContent';
import { useWords } from '../../state/settings';
import { lightTheme, radius, space } from '../../styles/theme';
import { AppText, Icon } from '../common';
import { MomentumChart } from '../momentum/MomentumChart';
import { ProgressionBands } from '../score/ProgressionTable';
import { PictureChukker } from './PictureChukker';
import { PictureLineup } from './PictureLineup';
import { PicturePage } from './PicturePage';
import { PictureSection } from './PictureSection';
import { PictureStats } from './PictureStats';
import { ResultBoard } from './ResultBoard';

interface RecordPictureProps {
    content: RecordContent;
    isShortened: boolean;
}

export function RecordPicture({ content, isShortened }: RecordPictureProps): ReactNode {
    const { t } = useWords();
    const { match, headline, date, conditions, result, lineups, stats, award, officials, chukkers, observations } = content;
    return (
        <PicturePage
            overline={t('record.title')}
            date={date}
            headline={headline}
            caption={conditions}
            hero={<ResultBoard teams={match.teams} result={result} figureSize={96} />}
        >
            <PictureSection title={t('record.progression')}>
                <ProgressionBands
                    match={match}
                    columns={content.progression}
                    width={PICTURE_CONTENT_WIDTH}
                    testID="record-progression"
                />
            </PictureSection>
            <PictureSection title={t('polo.momentum.title')}>
                <MomentumChart teams={match.teams} geometry={content.momentum} />
            </PictureSection>
            {stats && <PictureStats teams={match.teams} stats={stats} />}
            {lineups && !stats && (
                <PictureSection title={t('common.screens.lineups')}>
                    <View style={styles.columns}>
                        {SIDES.map((side) => (
                            <PictureLineup key={side} team={match.teams[side]} lineup={lineups[side]} />
                        ))}
                    </View>
                </PictureSection>
            )}
            {award && (
                <View style={styles.award}>
                    <Icon name="star" size={30} color={lightTheme.colors.gold} />
                    <View style={styles.fill}>
                        <AppText variant="overline" tone="gold">
                            {t('record.playerOfMatch')}
                        </AppText>
                        <AppText variant="title">{award.name}</AppText>
                    </View>
                    <AppText variant="small" tone="muted" style={styles.awardDetail}>
                        {award.detail}
                    </AppText>
                </View>
            )}
            {chukkers.length > 0 && (
                <PictureSection title={t('common.screens.plays')}>
                    <View style={styles.playColumns}>
                        {splitIntoColumns(chukkers).map((segments, columnIndex) => (
                            <View key={columnIndex} style={styles.playColumn}>
                                {segments.map((segment) => (
                                    <PictureChukker key={segment.title} segment={segment} />
                                ))}
                            </View>
                        ))}
                    </View>
                </PictureSection>
            )}
            {officials.length > 0 && (
                <PictureSection title={t('record.officials')}>
                    <View style={styles.columns}>
                        {officials.map(({ role, name }, index) => (
                            <View key={index} style={styles.fill}>
                                <AppText variant="small" tone="muted">
                                    {role}
                                </AppText>
                                <AppText variant="bodyStrong">{name}</AppText>
                            </View>
                        ))}
                    </View>
                </PictureSection>
            )}
            {observations.length > 0 && (
                <PictureSection title={t('record.observations')}>
                    <AppText variant="small">{observations.join('\n')}</AppText>
                </PictureSection>
            )}
            {isShortened && (
                <AppText variant="smallStrong" tone="gold" centered>
                    {t('record.shortened')}
                </AppText>
            )}
        </PicturePage>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row', gap: space.xl },
    playColumns: { flexDirection: 'row', gap: space.md },
    playColumn: { flex: 1, gap: space.sm },
    award: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.md,
        paddingHorizontal: space.lg,
        borderRadius: radius.md,
        backgroundColor: lightTheme.colors.goldTint,
    },
    awardDetail: { maxWidth: '56%', textAlign: 'right' },
});
