import { formatGoals, scoreOf, SIDES } from '@campana/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureWidthEm } from '../../styles/typography';
import { ScoreTile } from '../score/ScoreTile';
import type { LiveProps } from './liveProps';

export function Scores({ match, metrics }: LiveProps): ReactNode {
    if (metrics.scoreSize === null) return null;
    const score = scoreOf(match);
    const size = Math.min(
        metrics.scoreSize,
        ...SIDES.map((side) => (metrics.goalWidth * 0.9) / figureWidthEm(formatGoals(score[side])))
    );
    return (
        <View style={{ flexDirection: 'row', flexGrow: metrics.isWide ? 1 : 0, gap: metrics.gap }}>
            {SIDES.map((side) => (
                <ScoreTile
                    key={side}
                    team={match.teams[side]}
                    goals={score[side]}
                    figureSize={size}
                    hasLongNames={SIDES.some((either) => match.teams[either].name.length > 18)}
                    testID={`score-${side.toLowerCase()}`}
                />
            ))}
        </View>
    );
}
