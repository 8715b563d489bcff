import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAY_LINE_HEIGHT } from '../../record/pictureSize';
import { inTwoColumns, type ChukkerContent, type PlayLine } from '../../record/playsContent';
import { lightTheme, radius, space } from '../../styles/theme';
import { AppText, Icon, Swatch } from '../common';

const TEXT_SIZE = 13;

function Line({ line: { kind, minute, color, title, detail, score } }: { line: PlayLine }): ReactNode {
    const variant = kind === 'goal' ? 'smallStrong' : 'small';
    return (
        <View style={styles.line}>
            <AppText tone="muted" fittedSize={TEXT_SIZE} style={styles.minute}>
                {minute}
            </AppText>
            <View style={styles.mark}>
                {color !== null && <Swatch color={color} size={11} />}
                {kind === 'bell' && <Icon name="bell" size={12} color={lightTheme.colors.muted} />}
            </View>
            <AppText variant={variant} tone={kind === 'bell' ? 'muted' : 'text'} fittedSize={TEXT_SIZE} style={styles.fill}>
                {title}
                {detail !== '' && (
                    <AppText
                        variant={variant}
                        tone={kind === 'goal' ? 'text' : 'muted'}
                        fittedSize={TEXT_SIZE}
                    >{` · ${detail}`}</AppText>
                )}
            </AppText>
            {score !== '' && (
                <AppText variant="smallStrong" fittedSize={TEXT_SIZE}>
                    {score}
                </AppText>
            )}
        </View>
    );
}

export function PictureChukker({ chukker }: { chukker: ChukkerContent }): ReactNode {
    return (
        <View>
            <View style={styles.heading}>
                <AppText variant="smallStrong">{chukker.title}</AppText>
                <AppText variant="smallStrong">{chukker.score}</AppText>
            </View>
            <View style={styles.columns}>
                {inTwoColumns(chukker.lines).map((lines, column) => (
                    <View key={column} style={styles.fill}>
                        {lines.map((line) => (
                            <Line key={line.id} line={line} />
                        ))}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    heading: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
        backgroundColor: lightTheme.colors.tint,
    },
    columns: { flexDirection: 'row', gap: 20, paddingHorizontal: space.sm, paddingVertical: 6 },
    line: { flexDirection: 'row', gap: space.xs, minHeight: PLAY_LINE_HEIGHT, paddingVertical: 2 },
    minute: { minWidth: 32 },
    mark: { width: 14, height: 17, justifyContent: 'center' },
});
