import { countdownText, lengthMs, type Match } from '@campana/rules';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/settings';
import { space } from '../../../styles/theme';
import { Field } from './Field';
import { SheetTextField } from './SheetTextField';
import { TIME_FIELDS, typedStamp, type TypedTime } from './typedTime';

interface TimeFieldsProps {
    match: Match;
    time: TypedTime;
    fields?: readonly (keyof TypedTime)[];
    onChange: Dispatch<SetStateAction<TypedTime>>;
}

/** A time played, with what the countdown showed at that moment. */
export function TimeFields({ match, time, fields = TIME_FIELDS, onChange }: TimeFieldsProps): ReactNode {
    const { t } = useWords();
    const stamp = typedStamp(time);
    return (
        <Field
            title={t('plays.time.heading')}
            aside={stamp ? t('plays.time.reading', { time: countdownText(stamp.clockMs, lengthMs(match)) }) : ' '}
        >
            <View style={styles.row}>
                {fields.map((field) => (
                    <SheetTextField
                        key={field}
                        label={t(`plays.time.${field}`)}
                        testID={`play-${field}`}
                        initialText={time[field]}
                        onChangeText={(text) => onChange((typed) => ({ ...typed, [field]: text }))}
                        inputMode="numeric"
                        selectTextOnFocus
                        containerStyle={styles.field}
                    />
                ))}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    field: { flex: 1 },
});
