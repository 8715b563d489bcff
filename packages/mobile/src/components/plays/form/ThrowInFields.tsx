import { eligiblePlayers, SIDES } from '@campana/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/settings';
import { edgeOn, inkOn } from '../../../styles/teamColors';
import { radius, space, useAppTheme } from '../../../styles/theme';
import { AppText, ChoiceGrid, Icon, Tap } from '../../common';
import { playerChoices } from '../playerChoices';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';

/** The commonest play, so both teams and all their players are one tap away. */
export function ThrowInFields({ match, moment, answers, onAnswer }: FieldsProps): ReactNode {
    const words = useWords();
    const { colors } = useAppTheme();
    return (
        <Field title={words.t('plays.field.wonBy')}>
            <View style={styles.teams} testID="pick-player">
                {SIDES.map((side) => {
                    const { name, colorHex } = match.teams[side];
                    const isChosen = answers.side === side;
                    return (
                        <View key={side} style={styles.team}>
                            <Tap
                                label={name}
                                testID={`event-team-${side.toLowerCase()}`}
                                selected={isChosen}
                                onPress={() => onAnswer({ side, playerId: null })}
                                style={[styles.shirt, { backgroundColor: colorHex, borderColor: edgeOn(colorHex, colors.surface) }]}
                            >
                                {isChosen && <Icon name="check" color={inkOn(colorHex)} />}
                                <AppText variant="heading" color={inkOn(colorHex)} centered style={styles.name}>
                                    {name}
                                </AppText>
                            </Tap>
                            <ChoiceGrid
                                label={name}
                                choices={playerChoices(eligiblePlayers(match, side, moment), words)}
                                value={answers.playerId ?? null}
                                onChange={(playerId) => onAnswer({ side, playerId })}
                            />
                        </View>
                    );
                })}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    teams: { gap: space.lg },
    team: { gap: 6 },
    shirt: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: 60,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    name: { flexShrink: 1 },
});
