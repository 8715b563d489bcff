import { SIDES, type Side } from '@campana/rules';
import type { ReactNode } from 'react';
import { Segmented } from '../../common';
import { Field } from './Field';
import type { FieldsProps } from './fieldsProps';

interface TeamFieldProps extends FieldsProps {
    title: string;
    isOptional?: boolean;
}

export function TeamField({ title, isOptional, match, answers, onAnswer }: TeamFieldProps): ReactNode {
    const segments = SIDES.map((side) => {
        const { name, colorHex } = match.teams[side];
        return { value: side, label: name, swatch: colorHex, testID: `event-team-${side.toLowerCase()}` };
    });
    const choose = (side: Side): void => {
        const isChosen = side === answers.side;
        if (!isChosen || isOptional) onAnswer({ side: isChosen ? null : side, playerId: undefined, executorId: undefined });
    };
    return (
        <Field title={title}>
            <Segmented label={title} segments={segments} value={answers.side ?? null} onChange={choose} />
        </Field>
    );
}
