import { LIMITS, POSITIONS, type Side } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KnownName } from '../../db/store';
import { useWords } from '../../state/settings';
import { space, useAppTheme } from '../../styles/theme';
import { FieldError, IconButton, TextField, type TextFieldProps } from '../common';
import { HandicapField } from './HandicapField';
import { PROBLEM_TEXTS, type Problem } from './lineupProblems';
import type { LineupForm } from './lineupValues';
import { PlayerSuggestions } from './PlayerSuggestions';
import { ShirtNumber } from './ShirtNumber';

const SHIRT_NUMBERS_FROM = 360;

interface PlayerRowProps {
    form: LineupForm;
    side: Side;
    index: number;
    teamName: string;
    teamColor: string;
    /** Set only on the row whose name field had focus last. */
    knownPlayers: readonly KnownName[] | undefined;
    onFocusName: (index: number) => void;
    onRemove: (index: number) => void;
}

export const PlayerRow = memo(function PlayerRow(props: PlayerRowProps): ReactNode {
    const { form, side, index, teamName, teamColor, knownPlayers, onFocusName, onRemove } = props;
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { width } = useWindowDimensions();
    const name = useController({ control: form.control, name: `${side}.${index}.name` });
    const handicap = useController({ control: form.control, name: `${side}.${index}.handicap` });

    const position = POSITIONS[index];
    const hasShirt = position !== undefined && width >= SHIRT_NUMBERS_FROM;
    const role = position ? t('polo.position', { position }) : t('lineups.substitute', { number: index + 1 - POSITIONS.length });
    const place = `${role}, ${teamName}`;

    // The messages go under the whole row, as neither field is wide enough for them.
    const propsOf = (
        { field, fieldState }: typeof name | typeof handicap,
        part: string
    ): Omit<TextFieldProps, 'label'> & Required<Pick<TextFieldProps, 'value' | 'onChangeText'>> => ({
        testID: `player-${side.toLowerCase()}-${index + 1}-${part}`,
        ref: field.ref,
        value: field.value,
        onChangeText: field.onChange,
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => {
            if (index + 1 < form.getValues(side).length) form.setFocus(`${side}.${index + 1}.name`);
            else if (side === 'A') form.setFocus('B.0.name');
            else Keyboard.dismiss();
        },
        ...(fieldState.invalid && { 'aria-invalid': true, outlineColor: colors.error, activeOutlineColor: colors.error }),
    });
    const problems = [name, handicap].flatMap(({ fieldState }) => (fieldState.error?.type as Problem | undefined) ?? []);

    return (
        <View style={styles.player}>
            <View style={styles.fields}>
                {hasShirt && <ShirtNumber position={position} color={teamColor} />}
                {position === undefined && (
                    <IconButton
                        icon="minus-circle-outline"
                        color={colors.error}
                        label={t('lineups.remove', { place })}
                        onPress={() => onRemove(index)}
                        style={styles.remove}
                    />
                )}
                <TextField
                    label={hasShirt ? t('lineups.name') : role}
                    aria-label={t('lineups.nameOf', { place })}
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                    containerStyle={styles.name}
                    onFocus={() => onFocusName(index)}
                    {...propsOf(name, 'name')}
                />
                <HandicapField place={place} playerName={name.field.value} {...propsOf(handicap, 'handicap')} />
            </View>
            {knownPlayers && (
                <PlayerSuggestions form={form} path={`${side}.${index}`} fieldLabel={role} knownPlayers={knownPlayers} />
            )}
            {problems.map((problem) => (
                <FieldError key={problem} message={t(PROBLEM_TEXTS[problem], { ...LIMITS, place: role })} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    player: { gap: space.xs },
    fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'flex-end', gap: space.sm },
    name: { flexGrow: 1, flexBasis: 120 },
    // Takes the room of a shirt number, so that the names line up.
    remove: { marginHorizontal: -space.sm },
});
