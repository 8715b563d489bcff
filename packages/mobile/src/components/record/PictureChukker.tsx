import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAY_LINE_HEIGHT } from '../../record/pictureSize';
import type { ChukkerSegment } from '../../record/playColumns';
import type { PlayLine } from '../../record/playsContent';
import { useWords } from '../../state/settings';
import { lightTheme, radius, space } from '../../styles/theme';
import { AppText, Icon, Swatch } from '../common';

const TEXT_SIZE = 13;

export function PicturePlayLine({ line: { kind, minute, color, title, detail, score } }: { line: PlayLine }): ReactNode {
    const variant = kind === 'goal' ? 'smallStrong' : 'small';
    return (
        <View testID={`record-${kind}`} style={styles.line}>
            <AppText tone="muted" fittedSize={TEXT_SIZE} style={styles.minute}>
                {minute}
            </AppText>
            <View style={styles.mark}>
                {color !== null && <Swatch color={color} size={11} />}
                {kind === 'bell' && <Icon name="bell" size={12} color={lightTheme.colors.muted} />}
            </View>
            <AppText variant={variant} tone={kind === 'bell' ? 'muted' : 'text'} fittedSize={TEXT_SIZE} style={styles.fill}>
                {title}
                {detail !== '' && <AppText variant="small" tone="muted" fittedSize={TEXT_SIZE}>{` · ${detail}`}</AppText>}
            </AppText>
            {score !== '' && (
                <AppText variant="smallStrong" fittedSize={TEXT_SIZE}>
                    {score}
                </AppText>
            )}
        </View>
    );
}

export function PictureChukker({ segment: { title, score, lines, isContinuation } }: { segment: ChukkerSegment }): ReactNode {
    const { t } = useWords();
    return (
        <View>
            <View style={styles.heading}>
                <AppText variant="smallStrong" style={styles.fill}>
                    {isContinuation ? t('record.continued', { title }) : title}
                </AppText>
                <AppText variant="smallStrong">{score}</AppText>
            </View>
            {lines.map((line) => (
                <PicturePlayLine key={line.id} line={line} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    heading: {
        flexDirection: 'row',
        marginBottom: space.xs,
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
        backgroundColor: lightTheme.colors.tint,
    },
    line: { flexDirection: 'row', gap: space.xs, minHeight: PLAY_LINE_HEIGHT, paddingVertical: 2, paddingHorizontal: space.sm },
    minute: { minWidth: 30 },
    mark: { width: 14, height: 17, justifyContent: 'center' },
});
