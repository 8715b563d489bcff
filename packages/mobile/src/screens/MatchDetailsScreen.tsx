import { hasFullLineups, hasPlayBegun, setupOf, type Command, type Match, type MatchSetup } from '@campana/rules';
import { router } from 'expo-router';
import { MissingPlayers } from '../components/setup/MissingPlayers';
import { SetupForm } from '../components/setup/SetupForm';
import { withMatch } from '../components/shell/withMatch';
import { goBack, homeHref, matchHref } from '../state/navigation';
import { useWords } from '../state/settings';
import { useCommands } from '../state/useCommands';

export const MatchDetailsScreen = withMatch(function MatchDetails({ session, match }) {
    const { t } = useWords();
    const { run, failure, clearFailure } = useCommands(session);
    // A match still in set-up goes on to Line-ups anyway, which asks for the names itself.
    const lacksPlayers = match.status !== 'setup' && !hasFullLineups(match);
    const openLineups = (): void => {
        clearFailure();
        router.push(matchHref(match.id, 'lineups'));
    };
    const saveSetup = (setup: MatchSetup): Promise<Match | null> => {
        const edit: Command = { type: 'editSetup', setup };
        const switchesToHandicap = match.format === 'open' && setup.format === 'handicap';
        // Once play has begun the start is frozen, so the switch has to request it from the line-ups.
        return switchesToHandicap ? run(edit, { type: 'setHandicapStart', start: null }) : run(edit);
    };
    return (
        <SetupForm
            title={t('common.screens.details')}
            parent={homeHref(match)}
            initial={setupOf(match)}
            isClockFixed={hasPlayBegun(match)}
            proNotice={lacksPlayers && <MissingPlayers match={match} onComplete={openLineups} />}
            action={{ label: t('common.save'), icon: 'check' }}
            error={failure?.message}
            save={saveSetup}
            onSaved={(saved) => goBack(homeHref(saved))}
        />
    );
});
