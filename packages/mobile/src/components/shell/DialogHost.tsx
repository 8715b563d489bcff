import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { announceMessage } from '../../services/screenReader';
import { DialogsContext, type Dialogs, type Toast } from '../../state/dialogs';
import { radius, size } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { Coverable } from '../common';
import { QuestionDialog, type QuestionDialogProps } from './QuestionDialog';

/** Hosts what appears over the screens: sheets, questions and passing messages. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
    const [asking, setAsking] = useState<QuestionDialogProps | null>(null);
    const [toast, setToast] = useState<(Toast & { serial: number }) | null>(null);

    useEffect(() => {
        // Snackbar is a live region, which iOS ignores.
        if (toast && Platform.OS === 'ios') announceMessage(toast.message);
    }, [toast]);

    const dialogs = useMemo((): Dialogs => {
        const ask: Dialogs['ask'] = (question) =>
            new Promise((resolve) => {
                const onAnswer = (index: number | null): void => {
                    setAsking(null);
                    resolve(index === null ? null : (question.answers[index]?.value ?? null));
                };
                setAsking({ question, onAnswer });
            });
        return {
            ask,
            confirm: async ({ title, message, ...answer }) =>
                (await ask({ title, message, answers: [{ ...answer, value: true }] })) === true,
            toast: (next) => setToast((shown) => next && { ...next, serial: (shown?.serial ?? 0) + 1 }),
        };
    }, []);

    return (
        <DialogsContext value={dialogs}>
            <Portal.Host>
                <Coverable>
                    {children}
                    {toast && (
                        <Snackbar
                            key={toast.serial}
                            visible
                            action={
                                toast.action && { ...toast.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
                            }
                            onDismiss={() => setToast((shown) => (shown === toast ? null : shown))}
                            wrapperStyle={styles.toastPlace}
                            style={styles.toast}
                        >
                            {toast.message}
                        </Snackbar>
                    )}
                </Coverable>
                {asking && <QuestionDialog {...asking} />}
            </Portal.Host>
        </DialogsContext>
    );
}

const styles = StyleSheet.create({
    // Clear of a tab bar or footer, and of a floating button above it.
    toastPlace: { bottom: 136, alignSelf: 'center', maxWidth: size.column },
    toast: { borderRadius: radius.md },
    action: { minHeight: size.target },
    actionLabel: { fontFamily: fonts.strong, fontSize: 16 },
});
