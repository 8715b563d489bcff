import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RestorePlan } from '../../backup/planRestore';
import { formatDay } from '../../i18n/dates';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { AppText, Icon, type IconName } from '../common';

const MAX_LISTED_ADDITIONS = 3;

interface SummaryLineProps extends PropsWithChildren {
    icon: IconName;
    iconColor: string;
    title: string;
}

function SummaryLine({ icon, iconColor, title, children }: SummaryLineProps): ReactNode {
    return (
        <View style={styles.line}>
            <Icon name={icon} color={iconColor} />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{title}</AppText>
                {children}
            </View>
        </View>
    );
}

function Detail({ children }: PropsWithChildren): ReactNode {
    return (
        <AppText variant="small" tone="muted">
            {children}
        </AppText>
    );
}

interface RestoreSummaryProps {
    plan: RestorePlan;
}

export function RestoreSummary({ plan: { additions, conflicts, identicalCount } }: RestoreSummaryProps): ReactNode {
    const words = useWords();
    const { t, language } = words;
    const { colors } = useAppTheme();
    const unlistedCount = additions.length - MAX_LISTED_ADDITIONS;
    return (
        <>
            {additions.length === 0 && conflicts.length === 0 && <AppText>{t('backup.review.nothingToAdd')}</AppText>}
            {additions.length > 0 && (
                <SummaryLine icon="plus" iconColor={colors.success} title={t('backup.review.added', { count: additions.length })}>
                    {additions.slice(0, MAX_LISTED_ADDITIONS).map((match) => (
                        <Detail
                            key={match.id}
                        >{`${formatDay(match.date, language, 'medium')} · ${matchTitle(match, words)}`}</Detail>
                    ))}
                    {unlistedCount > 0 && <Detail>{t('backup.review.moreAdded', { total: unlistedCount })}</Detail>}
                </SummaryLine>
            )}
            {identicalCount > 0 && (
                <SummaryLine
                    icon="check"
                    iconColor={colors.muted}
                    title={t('backup.review.identical', { count: identicalCount })}
                />
            )}
            {conflicts.length > 0 && (
                <SummaryLine
                    icon="swap-horizontal"
                    iconColor={colors.gold}
                    title={t('backup.review.conflicts', { count: conflicts.length })}
                >
                    <Detail>{t('backup.review.chooseVersion')}</Detail>
                </SummaryLine>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: space.md },
    text: { flex: 1, gap: 2 },
});
