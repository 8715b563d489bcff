import { useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import { PictureStage } from './PictureStage';

interface StagedPictureProps {
    /** Tallest first. */
    versions: readonly ReactNode[];
    onReady: (view: View) => void;
    /** Called if the last version does not fit either. */
    onTooTall: () => void;
}

interface PictureCapture {
    /** Captures the first of `versions` that is no taller than `TALLEST_PICTURE`. Rejects if there is none. */
    readonly capturePicture: (versions: readonly ReactNode[], fileName: string) => Promise<SharedFile>;
    /** The hidden view that is captured. The caller must render it. */
    readonly stage: ReactNode;
}

function StagedPicture({ versions, onReady, onTooTall }: StagedPictureProps): ReactNode {
    const [index, setIndex] = useState(0);
    const hasShorterVersion = index + 1 < versions.length;
    return (
        <PictureStage key={index} onReady={onReady} onTooTall={hasShorterVersion ? () => setIndex(index + 1) : onTooTall}>
            {versions[index]}
        </PictureStage>
    );
}

export function usePictureCapture(): PictureCapture {
    const { sharing } = useServices();
    const [staged, setStaged] = useState<StagedPictureProps | null>(null);

    const capturePicture: PictureCapture['capturePicture'] = async (versions, fileName) => {
        try {
            const view = await new Promise<View>((onReady, onTooTall) => setStaged({ versions, onReady, onTooTall }));
            return await sharing.makePicture(view, fileName);
        } finally {
            setStaged(null);
        }
    };

    return { capturePicture, stage: staged && <StagedPicture {...staged} /> };
}
