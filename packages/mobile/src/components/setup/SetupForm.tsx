import type { Match, MatchSetup } from '@campana/rules';
import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useWords } from '../../state/settings';
import { Button, Columns, InlineError, Screen, useLeaveGuard, type ButtonProps } from '../common';
import { ClockCard } from './ClockCard';
import { ModePicker } from './ModePicker';
import { OccasionCards } from './OccasionCards';
import { fromValues, toValues, type SetupValues } from './setupValues';
import { TeamsCard } from './TeamsCard';

interface SetupFormProps {
    title: string;
    parent: Href;
    initial: MatchSetup;
    isClockFixed?: boolean;
    /** Shown under the mode while PRO is chosen. */
    proNotice?: ReactNode;
    action: Pick<ButtonProps, 'kind' | 'label' | 'icon' | 'trailingIcon'>;
    error: string | undefined;
    /** Resolves to the saved match, or to null with `error` set. `selectedTeamKeys` are the teams chosen from suggestions. */
    save: (setup: MatchSetup, selectedTeamKeys: readonly string[]) => Promise<Match | null>;
    onSaved: (match: Match) => void;
}

/** The screen behind both New match and Match details. */
export function SetupForm(props: SetupFormProps): ReactNode {
    const { title, parent, initial, isClockFixed = false, proNotice, action, error, save, onSaved } = props;
    const words = useWords();
    const form = useForm<SetupValues>({ defaultValues: toValues(initial), mode: 'onChange' });
    const { isDirty, isSubmitting } = form.formState;
    const [saved, setSaved] = useState<Match | null>(null);
    const [selectedTeamKeys, setSelectedTeamKeys] = useState<readonly string[]>([]);
    const [hasStoreFailed, setHasStoreFailed] = useState(false);
    // A second tap can land before the button has been drawn as busy.
    const isTaken = useRef(false);

    useLeaveGuard(isDirty && !saved);

    // Leaves after the render that lifts the guard.
    const leave = useEffectEvent(onSaved);
    useEffect(() => {
        if (saved) leave(saved);
    }, [saved]);

    const submit = (): Promise<void> =>
        form.handleSubmit(async (values) => {
            if (isTaken.current) return;
            isTaken.current = true;
            setHasStoreFailed(false);
            const match = await save(fromValues(values, words), selectedTeamKeys).catch(() => {
                setHasStoreFailed(true);
                return null;
            });
            isTaken.current = match !== null;
            setSaved(match);
        })();

    const footer = (
        <>
            <InlineError message={hasStoreFailed ? words.t('common.saveFailed') : error} />
            <Button kind="accent" busy={isSubmitting} onPress={submit} {...action} />
        </>
    );
    const essentials = (
        <>
            <Controller
                control={form.control}
                name="mode"
                render={({ field: { value, onChange } }) => (
                    <>
                        <ModePicker testID="mode" value={value} onChange={onChange} />
                        {value === 'pro' && proNotice}
                    </>
                )}
            />
            <TeamsCard
                next={isClockFixed ? 'intervalSeconds' : 'chukkerCount'}
                onSelectKnownTeam={(teamKey) => setSelectedTeamKeys([...selectedTeamKeys, teamKey])}
            />
            <ClockCard isFixed={isClockFixed} />
        </>
    );
    return (
        <Screen title={title} parent={parent} footer={footer} wide>
            <FormProvider {...form}>
                <Columns first={essentials} second={<OccasionCards />} />
            </FormProvider>
        </Screen>
    );
}
