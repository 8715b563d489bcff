import { LIMITS, POSITIONS, type Side, type Team } from '@campana/rules';
import { Fragment, memo, useCallback, useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { KnownName } from '../../db/store';
import { describeRefusal } from '../../i18n/describeRefusal';
import { useCore } from '../../state/core';
import type { MatchSession } from '../../state/MatchSession';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { Button, Card, InlineError, SectionTitle } from '../common';
import { blankRow, playersOf, type LineupForm } from './lineupValues';
import { PlayerRow } from './PlayerRow';
import { TeamBanner } from './TeamBanner';

interface TeamCardProps extends Pick<Team, 'name' | 'colorHex'> {
    session: MatchSession;
    form: LineupForm;
    side: Side;
    knownPlayers: readonly KnownName[] | undefined;
}

export const TeamCard = memo(function TeamCard({ session, form, side, name, colorHex, knownPlayers }: TeamCardProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { timekeeper } = useCore();
    const { fields, append, remove } = useFieldArray({ control: form.control, name: side });
    const [refusal, setRefusal] = useState<string | null>(null);
    const [focusedIndex, setFocusedIndex] = useState<number | null>(null);

    const addSubstitute = (): void => {
        const isFull = fields.length >= POSITIONS.length + LIMITS.substitutes;
        setRefusal(isFull ? t('refusals.tooManySubstitutes', LIMITS) : null);
        if (!isFull) append(blankRow(null), { focusName: `${side}.${fields.length}.name` });
    };

    // Refused at the tap: by Save the row would be gone, and typing the name again makes a different player.
    const removeSubstitute = useCallback(
        (index: number): void => {
            const match = session.accepted.get();
            const playerId = form.getValues(`${side}.${index}.playerId`);
            const lineups = { ...playersOf(match), [side]: match.teams[side].players.filter(({ id }) => id !== playerId) };
            const verdict = timekeeper.preview(session, [{ type: 'setLineups', lineups }]);
            setRefusal(verdict.ok ? null : describeRefusal(match, verdict.refusal, words));
            setFocusedIndex(null);
            if (verdict.ok) remove(index);
        },
        [session, form, side, timekeeper, words, remove]
    );

    return (
        <Card style={styles.card}>
            <TeamBanner form={form} side={side} name={name} colorHex={colorHex} />
            {fields.map(({ id }, index) => (
                <Fragment key={id}>
                    {index === POSITIONS.length && <SectionTitle aria-level={3}>{t('lineups.substitutes')}</SectionTitle>}
                    <PlayerRow
                        form={form}
                        side={side}
                        index={index}
                        teamName={name}
                        teamColor={colorHex}
                        knownPlayers={index === focusedIndex ? knownPlayers : undefined}
                        onFocusName={setFocusedIndex}
                        onRemove={removeSubstitute}
                    />
                </Fragment>
            ))}
            <InlineError message={refusal} />
            <Button
                kind="tonal"
                size="small"
                icon="plus"
                label={t('lineups.addSubstitute')}
                aria-label={`${t('lineups.addSubstitute')}, ${name}`}
                onPress={addSubstitute}
            />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { padding: space.md },
});
