import { hasFullLineups, hasPlayBegun, setupOf } from '@campana/rules';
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
    return (
        <SetupForm
            title={t('common.screens.details')}
            parent={homeHref(match)}
            initial={setupOf(match)}
            isClockFixed={hasPlayBegun(match)}
            proNotice={lacksPlayers && <MissingPlayers match={match} onComplete={openLineups} />}
            action={{ label: t('common.save'), icon: 'check' }}
            error={failure?.message}
            save={(setup) => run({ type: 'editSetup', setup })}
            onSaved={(saved) => goBack(homeHref(saved))}
        />
    );
});
