import { POSITIONS, squadAt } from '@campana/rules';
import type { ReactNode } from 'react';
import { useWords } from '../../../state/settings';
import { ChoiceGrid } from '../../common';
import { shortName } from '../playerChoices';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';
import { PlayerField } from './PlayerField';
import { SheetTextField } from './SheetTextField';
import { TeamField } from './TeamField';

export function SubstitutionFields(props: FieldsProps): ReactNode {
    const { t } = useWords();
    const { match, moment, answers, onAnswer } = props;
    const squad = answers.side ? squadAt(match, answers.side, moment) : null;
    const positions = POSITIONS.map((position) => {
        const holder = squad?.onField.find((player) => player.position === position);
        const caption = squad && holder ? shortName(holder, squad.onField) : t('plays.vacant');
        return { value: position, label: String(position), caption, spoken: `${position} ${holder?.name ?? caption}` };
    });
    return (
        <>
            <TeamField {...props} title={t('plays.field.team')} />
            {squad && (
                <>
                    <Field title={t('plays.field.position')}>
                        <ChoiceGrid
                            label={t('plays.field.position')}
                            testID="pick-position"
                            choices={positions}
                            value={answers.position ?? null}
                            onChange={(position) => onAnswer({ position })}
                        />
                    </Field>
                    <PlayerField
                        title={t('plays.field.comesOn')}
                        players={squad.bench}
                        value={answers.playerId}
                        onChange={(playerId) => onAnswer({ playerId })}
                    />
                    <SheetTextField
                        label={t('plays.field.unlisted')}
                        initialText={answers.unlistedName}
                        autoCapitalize="words"
                        autoCorrect={false}
                        onChangeText={(unlistedName) => onAnswer({ unlistedName, playerId: null })}
                    />
                </>
            )}
        </>
    );
}
