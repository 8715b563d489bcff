import {
    applyCommands,
    bySide,
    createMatch,
    LIMITS,
    nameKey,
    setupOf,
    SIDES,
    type Command,
    type Match,
    type MatchSetup,
    type Player,
} from '@campana/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { dayOf } from '../../i18n/dates';
import type { TextKey } from '../../i18n/words';
import { useCore } from '../../state/core';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { copyPlayers, loadLastLineups } from './loadLastLineups';
import { SetupForm } from './SetupForm';
import { blankSetup } from './setupValues';

interface NewMatchFormProps {
    /** For a rematch: the match whose set-up and line-ups are repeated. */
    template?: Match;
}

function copyTemplateLineup(template: Match | undefined, teamName: string): Player[] {
    const team = Object.values(template?.teams ?? {}).find(({ name }) => nameKey(name) === nameKey(teamName));
    return copyPlayers(team?.players ?? []);
}

/** A typed start carries over only if the teams, the format and the chukker count are those of `template`. */
function copyTypedStart(template: Match | undefined, setup: MatchSetup): Command[] {
    if (!template?.isStartTyped || setup.format !== 'handicap' || setup.chukkerCount !== template.chukkerCount) return [];
    const hasSameTeams = SIDES.every((side) => nameKey(setup.teams[side].name) === nameKey(template.teams[side].name));
    return hasSameTeams ? [{ type: 'setHandicapStart', start: template.handicapStart }] : [];
}

export function NewMatchForm({ template }: NewMatchFormProps): ReactNode {
    const { t } = useWords();
    const { library, timekeeper, settings } = useCore();
    const [today] = useState(() => dayOf(new Date(timekeeper.now())));
    const [errorKey, setErrorKey] = useState<TextKey>();

    const addMatch = async (setup: MatchSetup, selectedTeamKeys: readonly string[]): Promise<Match | null> => {
        const lastLineups = await loadLastLineups(library.store, setup, selectedTeamKeys);
        const lineups = bySide((side) => lastLineups[side] ?? copyTemplateLineup(template, setup.teams[side].name));
        const commands: Command[] = [{ type: 'setLineups', lineups }, ...copyTypedStart(template, setup)];
        const context = timekeeper.context();
        const created = createMatch(setup, context);
        const verdict = created.ok ? applyCommands(created.match, commands, context) : created;
        if (!verdict.ok) {
            setErrorKey(`refusals.${verdict.refusal.code}`);
            return null;
        }
        await library.add(verdict.match);
        return verdict.match;
    };

    return (
        <SetupForm
            title={t('setup.title')}
            parent="/"
            initial={template ? setupOf({ ...template, date: today }) : blankSetup(settings.get(), today)}
            action={{ label: t('common.screens.lineups'), trailingIcon: 'arrow-right' }}
            error={errorKey && t(errorKey, LIMITS)}
            save={addMatch}
            onSaved={({ id }) => router.replace(matchHref(id, 'lineups'))}
        />
    );
}
