import { canMoveFinalBell, chukkerNumbered, type Play } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { stampLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { AppText, Button, InlineError, Sheet } from '../common';
import type { MatchProps } from '../shell/withMatch';
import { TimeFields } from './form/TimeFields';
import { typedStamp, typedTimeOf } from './form/typedTime';

interface BellSheetProps extends MatchProps {
    bell: Play;
    onClose: () => void;
}

/** Says that a bell is no play to edit, and lets a final bell move within its grace. */
export function BellSheet({ session, match, bell, onClose }: BellSheetProps): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const [time, setTime] = useState(() => typedTimeOf(bell));
    const chukker = chukkerNumbered(match, bell.chukkerNumber);
    const canMove = bell.type === 'bellFinal' && chukker !== undefined && canMoveFinalBell(chukker);
    const to = typedStamp(time, bell);
    const save = async (): Promise<void> => {
        if (to && (await run({ type: 'moveFinalBell', to }))) onClose();
    };
    return (
        <Sheet
            title={t(`polo.play.${bell.type}`)}
            subtitle={t('plays.at', { time: stampLabel(bell) })}
            onClose={onClose}
            footer={<Button label={t(canMove ? 'common.save' : 'common.done')} onPress={canMove ? save : onClose} />}
        >
            <AppText>{[t('refusals.bellIsFixed'), canMove && t('plays.bell.rangAt')].filter(Boolean).join(' ')}</AppText>
            {canMove && <TimeFields match={match} time={time} fields={['minutes', 'seconds']} onChange={setTime} />}
            <InlineError message={to ? failure?.message : t('plays.time.invalid')} />
        </Sheet>
    );
}
