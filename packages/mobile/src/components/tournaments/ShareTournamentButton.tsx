import type { ReactNode } from 'react';
import type { SharedFile } from '../../services/sharing';
import { useWords } from '../../state/settings';
import { useShare } from '../../state/useShare';
import type { TournamentContent } from '../../stats/tournamentContent';
import { Button, InlineError } from '../common';
import { usePictureCapture } from '../record/usePictureCapture';
import { PICTURE_LIMITS, TournamentPicture } from './TournamentPicture';

export function ShareTournamentButton({ content }: { content: TournamentContent }): ReactNode {
    const { t } = useWords();
    const { share, pendingKind, hasFailed } = useShare();
    const { capturePicture, stage } = usePictureCapture();

    const createPicture = (): Promise<SharedFile> => {
        const versions = PICTURE_LIMITS.map((limits, index) => <TournamentPicture key={index} content={content} limits={limits} />);
        return capturePicture(versions, content.fileName);
    };

    return (
        <>
            <InlineError message={hasFailed ? t('season.tournament.shareFailed') : null} />
            <Button
                icon="image-outline"
                label={t('summary.shareImage')}
                busy={pendingKind === 'png'}
                onPress={() => share('png', createPicture)}
            />
            {stage}
        </>
    );
}
