import { Redirect } from 'expo-router';
import { withMatch } from '../components/shell/withMatch';
import { SummaryPage } from '../components/summary/SummaryPage';
import { homeHref } from '../state/navigation';

export const SummaryScreen = withMatch(function Summary({ session, match }) {
    // A redirect waits for focus, so reopening the match from Play-by-play leaves the user there.
    return match.status === 'finished' ? <SummaryPage session={session} match={match} /> : <Redirect href={homeHref(match)} />;
});
