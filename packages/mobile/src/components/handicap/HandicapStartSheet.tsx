import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { Sheet } from '../common';
import { HandicapStartForm, type HandicapStartFormProps } from './HandicapStartForm';

export function HandicapStartSheet(props: HandicapStartFormProps): ReactNode {
    const { t } = useWords();
    return (
        <Sheet title={t('handicap.title')} onClose={props.onClose}>
            <HandicapStartForm {...props} />
        </Sheet>
    );
}
