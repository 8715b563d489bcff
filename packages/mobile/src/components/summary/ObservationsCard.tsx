import { LIMITS } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MatchSession } from '../../state/MatchSession';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { Button, Card, TextField } from '../common';

/** Saves at every keystroke. The text lives here, so typing never waits for the store, and a refused text stays to be mended. */
export function ObservationsCard({ session }: { session: MatchSession }): ReactNode {
    const { t } = useWords();
    const { run, failure } = useCommands(session);
    const [text, setText] = useState(() => session.accepted.get().observations);
    const isTooLong = text.length > LIMITS.observationsLength;

    const save = (typed: string): void => {
        setText(typed);
        void run({ type: 'setObservations', text: typed });
    };

    return (
        <Card>
            <TextField
                multiline
                label={t('record.observations')}
                placeholder={t('summary.observationsHint')}
                value={text}
                onChangeText={save}
                error={isTooLong ? t('refusals.observationsTooLong', LIMITS) : failure?.message}
                contentStyle={styles.text}
            />
            {failure?.retry && <Button kind="outlined" label={t('common.retry')} onPress={() => save(text)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    text: { minHeight: 112, maxHeight: 160 },
});
