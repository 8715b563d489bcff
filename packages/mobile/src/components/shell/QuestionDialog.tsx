import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Question } from '../../state/dialogs';
import { useWords } from '../../state/settings';
import { radius, space, useAppTheme } from '../../styles/theme';
import { AppText, Button, Overlay, OverlayTitle } from '../common';

export interface QuestionDialogProps {
    question: Question<unknown>;
    /** Called with the answer's index, or null when cancelled. */
    onAnswer: (index: number | null) => void;
}

export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const cancel = (): void => onAnswer(null);
    return (
        <Overlay onDismiss={cancel}>
            <View style={[styles.layer, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}>
                <View
                    role="alertdialog"
                    aria-label={question.title}
                    collapsable={false}
                    onAccessibilityEscape={cancel}
                    style={[styles.dialog, { backgroundColor: colors.surface }]}
                >
                    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                        <OverlayTitle title={question.title} />
                        {question.message !== undefined && <AppText tone="muted">{question.message}</AppText>}
                        <View style={styles.answers}>
                            {question.answers.map(({ label, isDestructive }, index) => (
                                <Button
                                    key={label}
                                    label={label}
                                    kind={isDestructive ? 'danger' : index === 0 ? 'primary' : 'tonal'}
                                    onPress={() => onAnswer(index)}
                                />
                            ))}
                            <Button label={t('common.cancel')} kind="outlined" onPress={cancel} />
                        </View>
                    </ScrollView>
                </View>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, pointerEvents: 'box-none' },
    dialog: { flexShrink: 1, width: '100%', maxWidth: 380, borderRadius: radius.xl },
    content: { gap: space.sm, padding: space.xl },
    answers: { gap: space.sm, marginTop: space.md },
});
