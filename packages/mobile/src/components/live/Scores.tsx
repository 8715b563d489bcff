import { formatGoals, scoreOf, SIDES } from '@campana/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureWidthEm } from '../../styles/typography';
import { ScoreTile } from '../score/ScoreTile';
import type { LiveProps } from './liveProps';

const NAME_CHARACTERS_PER_LINE = 20;

export function Scores({ match, metrics }: LiveProps): ReactNode {
    if (metrics.scoreSize === null) return null;
    const score = scoreOf(match);
    const size = Math.min(
        metrics.scoreSize,
        ...SIDES.map((side) => (metrics.goalWidth * 0.9) / figureWidthEm(formatGoals(score[side])))
    );
    const maxNameLength = Math.max(match.teams.A.name.length, match.teams.B.name.length);
    return (
        <View style={{ flexDirection: 'row', flexGrow: metrics.isWide ? 1 : 0, gap: metrics.gap }}>
            {SIDES.map((side) => (
                <ScoreTile
                    key={side}
                    team={match.teams[side]}
                    goals={score[side]}
                    figureSize={size}
                    nameLineCount={Math.ceil(maxNameLength / NAME_CHARACTERS_PER_LINE)}
                    testID={`score-${side.toLowerCase()}`}
                />
            ))}
        </View>
    );
}
