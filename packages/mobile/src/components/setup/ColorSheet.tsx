import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { SHIRT_COLORS } from '../../styles/shirtColors';
import { size, space } from '../../styles/theme';
import { AppText, Button, InlineError, Sheet, Swatch, Tap, TextField } from '../common';
import { readHex, shirtOf, SHIRTS } from './colorText';
import { ColorTile } from './ColorTile';

interface ColorChoiceProps {
    value: string;
    onPick: (hex: string) => void;
}

function HexEntry({ value, onPick }: ColorChoiceProps): ReactNode {
    const { t } = useWords();
    const [text, setText] = useState(shirtOf(value) ? '' : value);
    const [wasTried, setWasTried] = useState(false);
    const hex = readHex(text);
    const submit = (): void => (hex ? onPick(hex) : setWasTried(true));
    return (
        <>
            <InlineError message={wasTried && !hex ? t('setup.color.invalid', { example: SHIRT_COLORS.green }) : null} />
            <View style={styles.entry}>
                <Swatch color={hex ?? value} size={32} />
                <TextField
                    label={t('setup.color.own')}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={submit}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoComplete="off"
                    returnKeyType="done"
                    containerStyle={styles.hex}
                />
                <Button label={t('setup.color.use')} onPress={submit} />
            </View>
        </>
    );
}

interface ColorSheetProps extends ColorChoiceProps {
    title: string;
    onClose: () => void;
}

export function ColorSheet({ title, value, onPick, onClose }: ColorSheetProps): ReactNode {
    const { t } = useWords();
    const chosen = shirtOf(value);
    return (
        <Sheet title={title} onClose={onClose} footer={<HexEntry value={value} onPick={onPick} />}>
            <View style={styles.grid}>
                {SHIRTS.map((shirt) => (
                    <Tap
                        key={shirt}
                        label={t(`setup.shirts.${shirt}`)}
                        selected={shirt === chosen}
                        onPress={() => onPick(SHIRT_COLORS[shirt])}
                        style={styles.shirt}
                    >
                        <ColorTile color={SHIRT_COLORS[shirt]} size={size.target} icon={shirt === chosen ? 'check' : undefined} />
                        <AppText variant={shirt === chosen ? 'smallStrong' : 'small'} centered>
                            {t(`setup.shirts.${shirt}`)}
                        </AppText>
                    </Tap>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
    shirt: { width: '25%', alignItems: 'center', gap: space.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
    hex: { flex: 1, marginTop: -6 },
});
