import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../state/settings';
import { size, space, useAppTheme } from '../../styles/theme';
import { IconButton, TextField, type TextFieldProps } from '../common';
import { HandicapSheet } from './HandicapSheet';
import { handicapText, readHandicap } from './lineupValues';

interface HandicapFieldProps extends Omit<TextFieldProps, 'label'> {
    /** Such as "No. 1, Los Aromos". */
    place: string;
    playerName: string;
    value: string;
    onChangeText: (text: string) => void;
}

/** Typed, or chosen from a sheet, since the iPhone's number pad has no minus key. */
export function HandicapField({ place, playerName, ...field }: HandicapFieldProps): ReactNode {
    const { t } = useWords();
    const { colors, maxTextScale } = useAppTheme();
    const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), maxTextScale);
    const [isChoosing, setIsChoosing] = useState(false);
    return (
        <View style={{ width: size.target * (1 + textScale) }}>
            <TextField
                label={t('lineups.handicapShort')}
                aria-label={t('lineups.handicapOf', { place })}
                inputMode="numeric"
                selectTextOnFocus
                contentStyle={styles.text}
                {...field}
            />
            <IconButton
                icon="chevron-down"
                color={colors.muted}
                label={t('lineups.chooseHandicap', { place })}
                onPress={() => setIsChoosing(true)}
                style={styles.choose}
            />
            {isChoosing && (
                <HandicapSheet
                    player={playerName.trim() || place}
                    value={readHandicap(field.value)}
                    onChoose={(handicap) => field.onChangeText(handicapText(handicap))}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    text: { paddingRight: space.xxl },
    choose: { position: 'absolute', right: 0, bottom: 0 },
});
