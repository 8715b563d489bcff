import { bySide, type Command } from '@campana/rules';
import { dequal } from 'dequal';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppText, Button, Columns, IconButton, InlineError, Screen } from '../components/common';
import { HandicapStartRow } from '../components/handicap/HandicapStartRow';
import { LeaveGuard } from '../components/lineups/LeaveGuard';
import { hasUnstorableText } from '../components/lineups/lineupProblems';
import { lineupsOf, playersOf, type LineupValues } from '../components/lineups/lineupValues';
import { TeamCard } from '../components/lineups/TeamCard';
import { useLineupForm } from '../components/lineups/useLineupForm';
import { withMatch } from '../components/shell/withMatch';
import { goBack, homeHref, matchHref } from '../state/navigation';
import { useWords } from '../state/settings';
import { useCommands } from '../state/useCommands';
import { useKnownNames } from '../state/useKnownNames';

export const LineupsScreen = withMatch(function Lineups({ session, match }) {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const knownPlayers = useKnownNames('player').data;
    const [submission, setSubmission] = useState<{ startsMatch: boolean; isSaved: boolean } | null>(null);
    const isSetup = submission?.startsMatch ?? match.status === 'setup';

    const form = useLineupForm(match, (values) => {
        const current = session.accepted.get();
        const lineups = lineupsOf(values);
        if (current.status === 'setup' && !dequal(lineups, playersOf(current))) void run({ type: 'setLineups', lineups });
    });

    const isUnsaved = (values: LineupValues): boolean => {
        if (submission?.isSaved) return false;
        const savesItself = isSetup && !failure;
        return hasUnstorableText(values) || (!savesItself && !dequal(lineupsOf(values), playersOf(match)));
    };

    const submit = form.handleSubmit(async (values) => {
        const save: Command = { type: 'setLineups', lineups: lineupsOf(values) };
        setSubmission({ startsMatch: isSetup, isSaved: false });
        const saved = await (isSetup ? run(save, { type: 'beginMatch' }) : run(save));
        setSubmission(saved && { startsMatch: isSetup, isSaved: true });
    });

    // Leaves from an effect, by when the guard has stood down.
    const leave = useEffectEvent(() => (isSetup ? router.replace(matchHref(match.id, 'live')) : goBack(homeHref(match))));
    useEffect(() => {
        if (submission?.isSaved) leave();
    }, [submission]);

    const cards = bySide((side) => {
        const { name, colorHex } = match.teams[side];
        return <TeamCard session={session} form={form} side={side} name={name} colorHex={colorHex} knownPlayers={knownPlayers} />;
    });

    return (
        <Screen
            wide
            title={t('common.screens.lineups')}
            parent={isSetup ? '/' : homeHref(match)}
            actions={
                isSetup && (
                    <IconButton
                        icon="pencil-outline"
                        label={t('common.screens.details')}
                        onPress={() => router.navigate(matchHref(match.id, 'details'))}
                    />
                )
            }
            footer={
                <>
                    {match.format === 'handicap' && <HandicapStartRow session={session} match={match} />}
                    <InlineError message={failure?.message} />
                    <Button
                        kind={isSetup ? 'accent' : 'primary'}
                        icon={isSetup ? 'play' : 'check'}
                        label={t(isSetup ? 'lineups.start' : 'common.save')}
                        busy={submission !== null}
                        onPress={() => void submit()}
                    />
                </>
            }
        >
            <AppText variant="small" tone="muted" centered>
                {t(`lineups.hint.${match.mode}`)}
            </AppText>
            <Columns first={cards.A} second={cards.B} />
            <LeaveGuard form={form} isUnsaved={isUnsaved} />
        </Screen>
    );
});
