import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton, Screen } from '../components/common';
import { FullWidth } from '../components/common/FullWidth';
import { RecordPreview } from '../components/record/RecordPreview';
import { withMatch } from '../components/shell/withMatch';
import { ShareButtons } from '../components/summary/ShareButtons';
import { recordContent } from '../record/recordContent';
import { homeHref } from '../state/navigation';
import { useWords } from '../state/settings';

const ZOOM_FACTOR = 1.8;

export const RecordScreen = withMatch(function Record({ session, match }) {
    const words = useWords();
    const [isZoomed, setIsZoomed] = useState(false);
    if (match.status !== 'finished') return <Redirect href={homeHref(match)} />;

    const content = recordContent(match, words);
    const zoomButton = (
        <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={words.t(isZoomed ? 'summary.preview.zoomOut' : 'summary.preview.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
        />
    );
    return (
        <Screen
            title={words.t('summary.preview.title')}
            parent={homeHref(match)}
            actions={zoomButton}
            footer={<ShareButtons session={session} />}
        >
            <FullWidth>
                {(width) => (
                    <ScrollView horizontal tabIndex={0} alwaysBounceHorizontal={false}>
                        <RecordPreview content={content} width={isZoomed ? width * ZOOM_FACTOR : width} />
                    </ScrollView>
                )}
            </FullWidth>
        </Screen>
    );
});
