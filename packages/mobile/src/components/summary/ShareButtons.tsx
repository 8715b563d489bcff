import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { paperOf } from '../../record/pdf/paper';
import { recordHtml } from '../../record/pdf/recordHtml';
import { pictureVersions } from '../../record/pictureSize';
import { recordContent, type RecordContent } from '../../record/recordContent';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import type { MatchSession } from '../../state/MatchSession';
import { useWords } from '../../state/settings';
import { useShare } from '../../state/useShare';
import { space } from '../../styles/theme';
import { Button, InlineError } from '../common';
import { RecordPicture } from '../record/RecordPicture';
import { usePictureCapture } from '../record/usePictureCapture';

/** Below this width, the Spanish labels wrap at the regular button size. */
const MIN_REGULAR_WIDTH = 375;

export function ShareButtons({ session }: { session: MatchSession }): ReactNode {
    const words = useWords();
    const { sharing } = useServices();
    const { share, pendingKind, hasFailed } = useShare();
    const { capturePicture, stage } = usePictureCapture();
    const buttonSize = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 'small' : 'regular';

    const savedContent = async (): Promise<RecordContent> => {
        await session.idle();
        return recordContent(session.saved.get(), words);
    };
    const makePicture = async (): Promise<SharedFile> => {
        const content = await savedContent();
        const versions = pictureVersions(content).map((version, index) => (
            <RecordPicture key={index} content={version} isShortened={version !== content} />
        ));
        return capturePicture(versions, content.fileName);
    };
    const makePdf = async (): Promise<SharedFile> => {
        const content = await savedContent();
        const paper = paperOf(getLocales()[0].regionCode);
        return sharing.makePdf(recordHtml(content, paper, words), paper, content.fileName);
    };

    return (
        <>
            <InlineError message={hasFailed ? words.t('summary.shareFailed') : null} />
            <View style={styles.buttons}>
                <Button
                    icon="image-outline"
                    label={words.t('summary.shareImage')}
                    size={buttonSize}
                    busy={pendingKind === 'png'}
                    onPress={() => share('png', makePicture)}
                    style={styles.button}
                />
                <Button
                    icon="file-document-outline"
                    label={words.t('summary.sharePdf')}
                    size={buttonSize}
                    busy={pendingKind === 'pdf'}
                    onPress={() => share('pdf', makePdf)}
                    style={styles.button}
                />
            </View>
            {stage}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flexGrow: 1, flexShrink: 1 },
});
