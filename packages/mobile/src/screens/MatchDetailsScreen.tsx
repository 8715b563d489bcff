import { bySide, hasFullLineups, hasPlayBegun, setupOf, type Command, type Match, type MatchSetup } from '@campana/rules';
import { router } from 'expo-router';
import { loadLastLineups } from '../components/setup/loadLastLineups';
import { MissingPlayers } from '../components/setup/MissingPlayers';
import { SetupForm } from '../components/setup/SetupForm';
import { withMatch } from '../components/shell/withMatch';
import { useCore } from '../state/core';
import { goBack, homeHref, matchHref } from '../state/navigation';
import { useWords } from '../state/settings';
import { useCommands } from '../state/useCommands';

export const MatchDetailsScreen = withMatch(function MatchDetails({ session, match }) {
    const { t } = useWords();
    const { library } = useCore();
    const { run, failure, clearFailure } = useCommands(session);
    // A match still in set-up goes on to Line-ups anyway, which asks for the names itself.
    const lacksPlayers = match.status !== 'setup' && !hasFullLineups(match);
    const openLineups = (): void => {
        clearFailure();
        router.push(matchHref(match.id, 'lineups'));
    };
    const saveSetup = async (setup: MatchSetup, selectedTeamKeys: readonly string[]): Promise<Match | null> => {
        const commands: Command[] = [{ type: 'editSetup', setup }];
        if (match.status === 'setup') {
            const lastLineups = await loadLastLineups(library.store, setup, selectedTeamKeys);
            commands.push({ type: 'setLineups', lineups: bySide((side) => lastLineups[side] ?? match.teams[side].players) });
        }
        // Once play has begun the start is frozen, so the switch has to request it from the line-ups.
        if (match.format === 'open' && setup.format === 'handicap') commands.push({ type: 'setHandicapStart', start: null });
        return run(...commands);
    };
    return (
        <SetupForm
            title={t('common.screens.details')}
            parent={homeHref(match)}
            initial={setupOf(match)}
            isClockFixed={hasPlayBegun(match)}
            proNotice={lacksPlayers && <MissingPlayers match={match} onComplete={openLineups} />}
            action={{ kind: 'primary', label: t('common.save'), icon: 'check' }}
            error={failure?.message}
            save={saveSetup}
            onSaved={(saved) => goBack(homeHref(saved))}
        />
    );
});
