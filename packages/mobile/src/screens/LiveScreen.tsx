import { Redirect } from 'expo-router';
import { LiveBoard } from '../components/live/LiveBoard';
import { withMatch } from '../components/shell/withMatch';
import { useClockState } from '../state/clockState';
import { homeHref } from '../state/navigation';

export const LiveScreen = withMatch(function Live({ session, match }) {
    const clock = useClockState(session);
    return clock ? <LiveBoard session={session} match={match} clock={clock} /> : <Redirect href={homeHref(match)} />;
});
