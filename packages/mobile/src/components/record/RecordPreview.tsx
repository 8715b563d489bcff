import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useMeasure } from '../../hooks/useMeasure';
import { PICTURE_WIDTH, pictureVersions } from '../../record/pictureSize';
import type { RecordContent } from '../../record/recordContent';
import { board, radius } from '../../styles/theme';
import { PICTURE_THEME } from './PictureStage';
import { RecordPicture } from './RecordPicture';

interface RecordPreviewProps {
    content: RecordContent;
    width: number;
}

/** The record's picture on screen, laid out at `PICTURE_WIDTH` and scaled to `width`. */
export function RecordPreview({ content, width }: RecordPreviewProps): ReactNode {
    const [pageSize, onLayout] = useMeasure();
    const [version = content] = pictureVersions(content);
    const scale = width / PICTURE_WIDTH;
    return (
        <View testID="record-preview" style={[styles.frame, { width, height: (pageSize?.height ?? PICTURE_WIDTH) * scale }]}>
            <View onLayout={onLayout} style={[styles.page, { transform: [{ scale }] }]}>
                <ThemeProvider theme={PICTURE_THEME}>
                    <RecordPicture content={version} isShortened={version !== content} />
                </ThemeProvider>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: board.white },
    page: { position: 'absolute', width: PICTURE_WIDTH, transformOrigin: 'left top' },
});
