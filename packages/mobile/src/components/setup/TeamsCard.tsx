import { nameKey, type Side } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/settings';
import { space } from '../../styles/theme';
import { Card, Tap } from '../common';
import { ColorSheet } from './ColorSheet';
import { colorName } from './colorText';
import { ColorTile } from './ColorTile';
import { FormatPicker } from './FormatPicker';
import { NameField } from './NameField';
import { teamName, type SetupValues } from './setupValues';
import type { TypedPath } from './useReturnKey';

function ColorField({ side }: { side: Side }): ReactNode {
    const words = useWords();
    const { value, onChange } = useController<SetupValues, `teams.${Side}.colorHex`>({ name: `teams.${side}.colorHex` }).field;
    const [isOpen, setIsOpen] = useState(false);
    const title = words.t('setup.color.title', { side });
    const pick = (hex: string): void => {
        onChange(hex);
        setIsOpen(false);
    };
    return (
        <>
            <Tap label={`${title}: ${colorName(value, words)}`} onPress={() => setIsOpen(true)} style={styles.color}>
                <ColorTile color={value} size={50} icon="palette-outline" />
            </Tap>
            {isOpen && <ColorSheet title={title} value={value} onPick={pick} onClose={() => setIsOpen(false)} />}
        </>
    );
}

export function TeamsCard({ next }: { next: TypedPath }): ReactNode {
    const words = useWords();
    const { t } = words;
    const sameNameError = ({ teams }: SetupValues): string | undefined => {
        const keyOf = (side: Side): string => nameKey(teamName(teams[side].name, side, words));
        return keyOf('A') === keyOf('B') ? t('setup.teams.sameName') : undefined;
    };
    return (
        <Card title={t('setup.teams.title')}>
            <View style={styles.team}>
                <NameField
                    name="teams.A.name"
                    next="teams.B.name"
                    affects="teams.B.name"
                    label={t('setup.teams.name', { side: 'A' })}
                    testID="team-a-name"
                    containerStyle={styles.name}
                />
                <ColorField side="A" />
            </View>
            <View style={styles.team}>
                <NameField
                    name="teams.B.name"
                    next={next}
                    check={sameNameError}
                    label={t('setup.teams.name', { side: 'B' })}
                    testID="team-b-name"
                    containerStyle={styles.name}
                />
                <ColorField side="B" />
            </View>
            <FormatPicker />
        </Card>
    );
}

const styles = StyleSheet.create({
    team: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    name: { flex: 1 },
    // Level with the field's outline, which starts below its floating label.
    color: { marginTop: 6 },
});
