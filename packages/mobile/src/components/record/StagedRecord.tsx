import { useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { pictureVersions } from '../../record/pictureSize';
import type { RecordContent } from '../../record/recordContent';
import { PictureStage } from './PictureStage';
import { RecordPicture } from './RecordPicture';

export interface StagedRecordProps {
    content: RecordContent;
    onReady: (view: View) => void;
    /** Not even its shortest version fits. */
    onTooTall: () => void;
}

/** Stages the fullest version of the record that a phone can capture. */
export function StagedRecord({ content, onReady, onTooTall }: StagedRecordProps): ReactNode {
    const [[version = content, ...shorter], setVersions] = useState(() => pictureVersions(content));
    return (
        <PictureStage
            key={shorter.length}
            onReady={onReady}
            onTooTall={shorter.length > 0 ? () => setVersions(shorter) : onTooTall}
        >
            <RecordPicture content={version} isShortened={version !== content} />
        </PictureStage>
    );
}
