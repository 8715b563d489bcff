import { lineupRecord, SIDES, type Match } from '@campana/rules';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { Button, ChoiceGrid, Sheet, TeamLabel } from '../common';

interface AwardSheetProps {
    match: Match;
    onPick: (playerId: string | null) => void;
    onClose: () => void;
}

export function AwardSheet({ match, onPick, onClose }: AwardSheetProps): ReactNode {
    const { t } = useWords();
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
            <View testID="pick-player" style={styles.teams}>
                {SIDES.filter((side) => teams[side].players.length > 0).map((side) => (
                    <Fragment key={side}>
                        <TeamLabel team={teams[side]} />
                        <ChoiceGrid
                            label={teams[side].name}
                            columns={2}
                            choices={lineupRecord(match, side).players.map(({ id, name, position, goals }) => {
                                const role = position === null ? t('polo.substitute') : t('polo.position', { position });
                                const count = goals.length;
                                return {
                                    value: id,
                                    label: name,
                                    caption: count > 0 ? `${role} · ${t('record.goalCount', { count })}` : role,
                                };
                            })}
                            value={playerOfMatchId}
                            onChange={onPick}
                        />
                    </Fragment>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    teams: { gap: space.md },
});
