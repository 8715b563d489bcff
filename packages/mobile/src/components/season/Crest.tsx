import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeasonKind } from '../../state/navigation';
import { edgeOn, inkOn } from '../../styles/teamColors';
import { board, useAppTheme } from '../../styles/theme';
import { Icon } from '../common';

interface CrestProps {
    kind: SeasonKind;
    colorHex?: string | null;
    size: number;
}

/** A shirt on a team's colour, or a tournament's trophy. */
export function Crest({ kind, colorHex, size }: CrestProps): ReactNode {
    const { colors } = useAppTheme();
    const backgroundColor = colorHex ?? board.panel;
    const isTeam = kind === 'team';
    const borderColor = isTeam ? edgeOn(backgroundColor, colors.surface) : board.line;
    return (
        <View style={[styles.crest, { width: size, height: size, borderRadius: size * 0.3, backgroundColor, borderColor }]}>
            <Icon
                name={isTeam ? 'tshirt-crew' : 'trophy'}
                size={size * 0.56}
                color={isTeam ? inkOn(backgroundColor) : board.amber}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    crest: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
