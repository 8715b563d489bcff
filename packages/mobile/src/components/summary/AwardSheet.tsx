import type { Match, Team } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { listAwardCandidates, type AwardCandidate } from '../../stats/playerSummary';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Button, Icon, Sheet, Tap, TeamLabel } from '../common';

interface AwardSheetProps {
    match: Match;
    onPick: (playerId: string | null) => void;
    onClose: () => void;
}

interface CandidateRowProps {
    candidate: AwardCandidate;
    team: Team;
    isSelected: boolean;
    onPress: () => void;
}

function CandidateRow({ candidate: { player, figures }, team, isSelected, onPress }: CandidateRowProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { name, position } = player;
    const role = position === null ? t('polo.substitute') : t('polo.position', { position });
    return (
        <Tap
            label={[name, team.name, role, figures].filter(Boolean).join(', ')}
            selected={isSelected}
            onPress={onPress}
            style={[
                styles.row,
                isSelected ? { borderColor: colors.gold, backgroundColor: colors.goldTint } : { borderColor: colors.outline },
            ]}
        >
            <View style={styles.text}>
                <AppText variant="bodyStrong">{name}</AppText>
                <TeamLabel team={{ ...team, name: `${team.name} · ${role}` }} variant="small" tone="muted" />
                {figures !== '' && (
                    <AppText variant="small" tone="muted">
                        {figures}
                    </AppText>
                )}
            </View>
            <Icon name={isSelected ? 'star' : 'star-outline'} color={isSelected ? colors.gold : colors.muted} />
        </Tap>
    );
}

export function AwardSheet({ match, onPick, onClose }: AwardSheetProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { teams, playerOfMatchId } = match;
    return (
        <Sheet
            title={t('record.playerOfMatch')}
            onClose={onClose}
            footer={
                playerOfMatchId !== null && (
                    <Button kind="outlined" label={t('summary.player.nobody')} onPress={() => onPick(null)} />
                )
            }
        >
            <View testID="pick-player" style={styles.list}>
                {listAwardCandidates(match, words).map((candidate) => (
                    <CandidateRow
                        key={candidate.player.id}
                        candidate={candidate}
                        team={teams[candidate.side]}
                        isSelected={candidate.player.id === playerOfMatchId}
                        onPress={() => onPick(candidate.player.id)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: { gap: 6 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: size.target,
        paddingVertical: space.sm,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    text: { flex: 1, gap: 2 },
});
