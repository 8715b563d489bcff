import { formatGoals, SIDES, type Match, type Score } from '@campana/rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { radius, useAppTheme } from '../../styles/theme';
import { AppText, Icon, Swatch } from '../common';
import type { ProgressionColumn } from './progressionColumns';
import { CHIP_TEXT, TOTAL_WIDTH, type ProgressionLayout } from './progressionLayout';

const HEAD_HEIGHT = 22;
const ROW_HEIGHT = 32;
export const BAND_HEIGHT = HEAD_HEIGHT + 3 * ROW_HEIGHT;

interface ProgressionBandProps {
    teams: Match['teams'];
    columns: readonly ProgressionColumn[];
    layout: ProgressionLayout;
    /** Shown on the last band only. */
    total: Score | null;
    testID?: string;
}

function Cell({ isHead, children }: PropsWithChildren<{ isHead?: boolean }>): ReactNode {
    return <View style={[styles.cell, { height: isHead ? HEAD_HEIGHT : ROW_HEIGHT }]}>{children}</View>;
}

function Heading({ children }: PropsWithChildren): ReactNode {
    return (
        <AppText variant="captionStrong" tone="muted" fittedSize={12}>
            {children}
        </AppText>
    );
}

/** The running score, in the colour of the team that led. */
function RunningChip({ text, color, testID }: { text: string; color: string | null; testID?: string }): ReactNode {
    const { colors } = useAppTheme();
    const fill = color ?? colors.tint;
    return (
        <View style={[styles.chipEdge, { backgroundColor: color ? edgeOn(color, colors.surface) : fill }]}>
            <View style={[styles.chip, { backgroundColor: fill }]}>
                <AppText variant="figure" fittedSize={CHIP_TEXT} color={inkOn(fill)} testID={testID} centered>
                    {text}
                </AppText>
            </View>
        </View>
    );
}

/** Its lines are filled views, not borders, so that it can also be captured in the record's picture. */
export function ProgressionBand({ teams, columns, layout, total, testID }: ProgressionBandProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { hasNamesInRows, columnWidth } = layout;
    return (
        <View style={styles.band}>
            {[0, 1, 2].map((row) => (
                <View key={row} style={[styles.rule, { top: HEAD_HEIGHT + row * ROW_HEIGHT, backgroundColor: colors.hairline }]} />
            ))}
            <View style={styles.names}>
                <Cell isHead>{hasNamesInRows && <Heading>{t('polo.progression.chukker')}</Heading>}</Cell>
                {SIDES.map((side) => (
                    <View key={side} style={styles.team}>
                        <Swatch color={teams[side].colorHex} size={12} />
                        {hasNamesInRows && (
                            <AppText variant="smallStrong" fittedSize={14} numberOfLines={2} style={styles.name}>
                                {teams[side].name}
                            </AppText>
                        )}
                    </View>
                ))}
                <Cell>{hasNamesInRows && <Heading>{t('polo.progression.score')}</Heading>}</Cell>
            </View>
            <View style={[styles.band, { width: columnWidth * layout.columnsPerBand }]}>
                {columns.map(({ chukkerNumber, heading, goals, better, running, leader, hasGoldenGoal, spoken }) => (
                    <View key={chukkerNumber} accessible role="group" aria-label={spoken} style={{ width: columnWidth }}>
                        <Cell isHead>
                            <Heading>{heading}</Heading>
                            {hasGoldenGoal && <Icon name="star" size={13} color={colors.gold} />}
                        </Cell>
                        {SIDES.map((side) => (
                            <Cell key={side}>
                                <AppText
                                    variant={better === side ? 'bodyStrong' : 'body'}
                                    tone={better === side ? 'text' : 'muted'}
                                    fittedSize={16}
                                >
                                    {goals[side]}
                                </AppText>
                            </Cell>
                        ))}
                        <Cell>
                            {running !== '' && (
                                <RunningChip
                                    text={running}
                                    color={leader && teams[leader].colorHex}
                                    testID={testID && `${testID}-${chukkerNumber}`}
                                />
                            )}
                        </Cell>
                    </View>
                ))}
            </View>
            <View style={styles.total}>
                <Cell isHead>{total && <Heading>{t('polo.progression.total')}</Heading>}</Cell>
                {SIDES.map((side) => (
                    <Cell key={side}>
                        <AppText variant="figure" fittedSize={20}>
                            {total && formatGoals(total[side])}
                        </AppText>
                    </Cell>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    band: { flexDirection: 'row' },
    rule: { position: 'absolute', left: 0, right: 0, height: 1 },
    cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    names: { flex: 1, alignItems: 'flex-start' },
    team: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6, height: ROW_HEIGHT },
    name: { flex: 1, lineHeight: 15, paddingVertical: 1 },
    total: { width: TOTAL_WIDTH },
    chipEdge: { flex: 1, maxWidth: 52, marginHorizontal: 1.5, marginTop: 4, padding: 1, borderRadius: radius.sm },
    chip: { paddingVertical: 1, borderRadius: radius.sm - 1 },
});
