import { ENTERED_TYPES, goalOfPenalty, likelyTaker, stampOf, type EnteredType, type Play, type Stamp } from '@campana/rules';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stampLabel } from '../../../i18n/matchWords';
import { useDialogs } from '../../../state/dialogs';
import { useWords } from '../../../state/settings';
import { space } from '../../../styles/theme';
import { Button, InlineError, Sheet } from '../../common';
import type { MatchProps } from '../../shell/withMatch';
import { Field } from './Field';
import type { Answers, FieldsProps, Moment } from './fieldsProps';
import { GoalFields } from './GoalFields';
import { IncidentFields, NoteFields } from './IncidentFields';
import { KindGrid } from './KindGrid';
import { PenaltyFields } from './PenaltyFields';
import { SubstitutionFields } from './SubstitutionFields';
import { ThrowInFields } from './ThrowInFields';
import { TimeFields } from './TimeFields';
import { typedStamp, typedTimeOf } from './typedTime';
import { usePlayChanges } from './usePlayChanges';

const FIELDS: Record<EnteredType, ComponentType<FieldsProps>> = {
    goal: GoalFields,
    foul: PenaltyFields,
    corner: PenaltyFields,
    throwIn: ThrowInFields,
    accident: IncidentFields,
    substitution: SubstitutionFields,
    sentOff: IncidentFields,
    note: NoteFields,
};

interface PlaySheetProps extends MatchProps {
    /** A live play has the time of its first tap; the other two have time fields. */
    purpose: 'live' | 'manual' | 'edit';
    stamp: Stamp;
    kind?: EnteredType;
    play?: Play;
    onClose: () => void;
    onBack?: () => void;
    /** Called after a change is saved, just before `onClose`. */
    onSaved?: () => void;
}

/** The one form for entering a play live, adding it by hand, and editing it. */
export function PlaySheet({ session, match, purpose, stamp, kind, play, onClose, onBack, onSaved }: PlaySheetProps): ReactNode {
    const { t } = useWords();
    const { confirm } = useDialogs();
    const changes = usePlayChanges(session);
    const [type, setType] = useState(kind ?? null);
    const [answers, setAnswers] = useState<Answers>(play ?? {});
    const [time, setTime] = useState(() => ({ ...typedTimeOf(stamp), ...(purpose === 'manual' && { minutes: '', seconds: '' }) }));
    const [progress, setProgress] = useState<'fresh' | 'saving' | 'tried'>('fresh');

    const chosenStamp = purpose === 'live' ? stamp : typedStamp(time, play);
    const moment: Moment = { ...play, ...(chosenStamp ?? stamp) };
    const shotMoment = (play?.settled && (goalOfPenalty(match, play.id) ?? play.settled)) || moment;
    const savesAtOnce = purpose === 'live' && type === 'throwIn';

    const finish = async (change: Promise<boolean>): Promise<void> => {
        setProgress('saving');
        if (!(await change)) return setProgress('tried');
        onSaved?.();
        onClose();
    };
    const save = ({ unlistedName, ...details }: Answers): void => {
        if (!type || !chosenStamp) return setProgress('tried');
        const executorId =
            details.executorId === undefined && details.side ? likelyTaker(match, details.side, shotMoment) : details.executorId;
        const draft = { ...details, ...stampOf(chosenStamp), type, executorId };
        void finish(changes.save({ draft, play, unlistedName, manual: purpose === 'manual' }));
    };
    const answer = (given: Answers): void => {
        setAnswers((earlier) => ({ ...earlier, ...given }));
        changes.clearFailure();
        if (savesAtOnce && progress !== 'saving') save({ ...answers, ...given });
    };
    const changeTime: typeof setTime = (update) => {
        setTime(update);
        changes.clearFailure();
    };
    const leave = async (exit: () => void): Promise<void> => {
        const hasTypedText = (answers.text ?? '') !== (play?.text ?? '') || Boolean(answers.unlistedName);
        if (
            !hasTypedText ||
            (await confirm({ title: t('plays.discard.title'), label: t('plays.discard.confirm'), isDestructive: true }))
        )
            exit();
    };
    const clearKind = (): void => {
        setType(null);
        setAnswers(({ side, text }) => ({ side, text }));
        setProgress('fresh');
        changes.clearFailure();
    };

    const canChangeKind = purpose === 'manual' && type !== null;
    const errorMessage = progress === 'tried' && !chosenStamp ? t('plays.time.invalid') : changes.failure?.message;
    const hasButtons = type !== null && !savesAtOnce;
    const Fields = type && FIELDS[type];
    const footer = (hasButtons || errorMessage !== undefined) && (
        <>
            <InlineError message={errorMessage} />
            {hasButtons && (
                <View style={styles.buttons}>
                    {play && (
                        <Button
                            kind="outlined"
                            icon="trash-can-outline"
                            label={t('common.delete')}
                            guarded={progress === 'saving'}
                            onPress={() => finish(changes.remove(play))}
                        />
                    )}
                    <Button
                        label={t('common.save')}
                        guarded={progress === 'saving'}
                        onPress={() => save(answers)}
                        style={styles.save}
                    />
                </View>
            )}
        </>
    );
    return (
        <Sheet
            title={t(type ? `polo.play.${type}` : 'plays.add')}
            subtitle={purpose === 'manual' ? undefined : t('plays.at', { time: stampLabel(stamp) })}
            isTall={!savesAtOnce}
            onClose={() => leave(onClose)}
            onBack={canChangeKind ? clearKind : onBack && (() => leave(onBack))}
            footer={footer}
        >
            {purpose !== 'live' && <TimeFields match={match} time={time} onChange={changeTime} />}
            {!type && (
                <Field title={t('plays.event')}>
                    <KindGrid kinds={ENTERED_TYPES} onChange={setType} />
                </Field>
            )}
            {Fields && (
                <Fields
                    key={type}
                    match={match}
                    type={type}
                    moment={moment}
                    shotMoment={shotMoment}
                    answers={answers}
                    onAnswer={answer}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: space.sm },
    save: { flex: 1 },
});
