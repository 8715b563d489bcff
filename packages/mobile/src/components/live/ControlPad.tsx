import { scoreOf, SIDES } from '@campana/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventButton } from './EventButton';
import { GoalButton } from './GoalButton';
import { LastPlayRow } from './LastPlayRow';
import type { LiveProps } from './liveProps';
import { MainButton } from './MainButton';

/** Undo, the goal buttons and Start/Pause. Their heights are fixed and they sit at the foot, so they never move. */
export function ControlPad(props: LiveProps): ReactNode {
    const { session, match, clock, controls, metrics } = props;
    const isPro = match.mode === 'pro';
    const { gap } = metrics;
    const score = metrics.scoreSize === null ? scoreOf(match) : null;
    return (
        <View style={{ gap }}>
            <LastPlayRow {...props} />
            <View style={{ flexDirection: 'row', gap }}>
                {SIDES.map((side) => (
                    <GoalButton
                        key={side}
                        side={side}
                        team={match.teams[side]}
                        metrics={metrics}
                        goals={score && score[side]}
                        endedChukker={clock.chukker.phase === 'ended' ? clock.chukker.number : null}
                        onGoal={controls.logGoal}
                    />
                ))}
            </View>
            <View style={{ flexDirection: 'row', gap, height: metrics.mainHeight }}>
                <MainButton clock={clock} metrics={metrics} run={controls.run} isBesideEventButton={isPro} />
                {isPro && <EventButton session={session} metrics={metrics} showSheet={controls.showSheet} />}
            </View>
        </View>
    );
}
