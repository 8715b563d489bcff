import { nameKey, type Side } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWords } from '../../state/settings';
import { useKnownNames } from '../../state/useKnownNames';
import { Card, Tap } from '../common';
import { ColorSheet } from './ColorSheet';
import { colorName } from './colorText';
import { ColorTile } from './ColorTile';
import { FormatPicker } from './FormatPicker';
import { NameField, type NameFieldProps } from './NameField';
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

interface TeamsCardProps {
    next: TypedPath;
    onSelectKnownTeam: (teamKey: string) => void;
}

export function TeamsCard({ next, onSelectKnownTeam }: TeamsCardProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { control, setValue } = useFormContext<SetupValues>();
    const [nameA, nameB] = useWatch({ control, name: ['teams.A.name', 'teams.B.name'] });
    const knownTeams = useKnownNames('team').data;

    const checkNamesDiffer = ({ teams }: SetupValues): string | undefined => {
        const getKey = (side: Side): string => nameKey(teamName(teams[side].name, side, words));
        return getKey('A') === getKey('B') ? t('setup.teams.sameName') : undefined;
    };
    const getFieldProps = (side: Side): NameFieldProps => ({
        name: `teams.${side}.name`,
        label: t('setup.teams.name', { side }),
        testID: `team-${side.toLowerCase()}-name`,
        knownNames: knownTeams,
        accessory: <ColorField side={side} />,
        onSelectSuggestion: ({ key, colorHex }) => {
            if (colorHex !== null) setValue(`teams.${side}.colorHex`, colorHex);
            onSelectKnownTeam(key);
        },
    });
    return (
        <Card title={t('setup.teams.title')}>
            <NameField {...getFieldProps('A')} next="teams.B.name" affects="teams.B.name" excludedNames={[nameB]} />
            <NameField {...getFieldProps('B')} next={next} check={checkNamesDiffer} excludedNames={[nameA]} />
            <FormatPicker />
        </Card>
    );
}

const styles = StyleSheet.create({
    // Level with the field's outline, which starts below its floating label.
    color: { marginTop: 6 },
});
