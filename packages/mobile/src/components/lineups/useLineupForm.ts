import { SIDES, type Match } from '@campana/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { lineupResolver, nameProblem } from './lineupProblems';
import { valuesOf, type LineupForm, type LineupValues } from './lineupValues';

export function useLineupForm(match: Match, onChange: (values: LineupValues) => void): LineupForm {
    const isFocused = useIsFocused();
    const [defaultValues] = useState(() => valuesOf(match));
    const form = useForm<LineupValues>({ defaultValues, mode: 'onChange', resolver: lineupResolver(match.mode) });

    // A name's error can come or go with another field. Checking only those that did leaves the other rows undrawn.
    const recheckNames = (values: LineupValues): void => {
        for (const side of SIDES) {
            values[side].forEach((row, index, team) => {
                const path = `${side}.${index}.name` as const;
                const shown = form.getFieldState(path).error?.type;
                const problem = nameProblem(row, team, match.mode);
                const isYetToBeTyped = problem === 'nameMissing' && shown === undefined;
                if (problem !== shown && !isYetToBeTyped) void form.trigger(path);
            });
        }
    };

    const handleChange = useEffectEvent((values: LineupValues) => {
        recheckNames(values);
        onChange(values);
    });
    useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }), [form]);

    const handleModeChange = useEffectEvent(() => recheckNames(form.getValues()));
    useEffect(() => handleModeChange(), [match.mode]);

    // Selecting a known team in Match details replaces the players while this form stays mounted underneath.
    const resetToStoredPlayers = useEffectEvent(() => {
        const formIds = SIDES.flatMap((side) => form.getValues(side)).map((row) => row.playerId);
        const storedPlayers = SIDES.flatMap((side) => match.teams[side].players);
        if (storedPlayers.some(({ id }) => !formIds.includes(id))) form.reset(valuesOf(match));
    });
    useEffect(() => resetToStoredPlayers(), [isFocused]);

    return form;
}
