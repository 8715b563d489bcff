import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { recordContent } from '../../record/recordContent';
import { buildRecordText } from '../../record/recordText';
import type { SharedText } from '../../services/sharing';
import type { MatchSession } from '../../state/MatchSession';
import { matchHref } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { useShare } from '../../state/useShare';
import { Card, InlineError, ListRow } from '../common';

/** The record's secondary actions. Sharing the picture and the PDF is in the screen's footer. */
export function RecordCard({ session }: { session: MatchSession }): ReactNode {
    const words = useWords();
    const { t } = words;
    const { share, hasFailed } = useShare();

    const createText = async (): Promise<SharedText> => {
        await session.idle();
        return { kind: 'text', message: buildRecordText(recordContent(session.saved.get(), words), words) };
    };

    return (
        <Card title={t('summary.preview.title')}>
            <View>
                <ListRow
                    leadsOn
                    icon="eye-outline"
                    label={t('summary.preview.open')}
                    onPress={() => router.navigate(matchHref(session.id, 'record'))}
                />
                <ListRow
                    icon="message-text-outline"
                    label={t('summary.shareText')}
                    detail={t('summary.shareTextDetail')}
                    onPress={() => share('text', createText)}
                />
            </View>
            <InlineError message={hasFailed ? t('summary.shareFailed') : null} />
        </Card>
    );
}
