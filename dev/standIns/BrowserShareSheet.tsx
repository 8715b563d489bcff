import { AppText, Button, IconButton, OnBoard, type ButtonProps } from '@campana/mobile/src/components/common';
import type { Words } from '@campana/mobile/src/i18n/words';
import { board, boardTheme, radius, space } from '@campana/mobile/src/styles/theme';
import { useEffect, useRef, type CSSProperties, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_SHEET_WIDTH = 730;
const GUTTER = space.md;
const TITLE = { en: 'Share', es: 'Compartir' };

export interface SheetContext {
    words: Words;
    onClose: () => void;
}

interface BrowserShareSheetProps extends SheetContext, PropsWithChildren {
    fileName?: string;
    action: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

export const useSheetWidth = (): number => Math.min(MAX_SHEET_WIDTH, useWindowDimensions().width - 2 * GUTTER);

/** Replaces the phone's share sheet: a modal dialog with one action above a preview. */
export function BrowserShareSheet({ fileName, action, words, onClose, children }: BrowserShareSheetProps): ReactNode {
    const dialog = useRef<HTMLDialogElement>(null);
    const width = useSheetWidth();
    const title = TITLE[words.language];

    useEffect(() => dialog.current?.showModal(), []);

    return (
        <OnBoard>
            <dialog ref={dialog} aria-label={title} onClose={onClose} style={{ ...styles.dialog, width }}>
                <div style={styles.header}>
                    <div style={styles.titles}>
                        <AppText role="heading" aria-level={2} variant="heading">
                            {title}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {fileName}
                        </AppText>
                    </div>
                    <IconButton icon="close" label={words.t('common.close')} onPress={onClose} />
                    <div style={styles.action}>
                        <Button kind="accent" {...action} />
                    </div>
                </div>
                {children}
            </dialog>
        </OnBoard>
    );
}

const styles = {
    dialog: {
        display: 'flex',
        flexDirection: 'column',
        height: `calc(100% - ${2 * GUTTER}px)`,
        maxWidth: 'none',
        maxHeight: 'none',
        padding: 0,
        border: 0,
        borderRadius: radius.lg,
        overflow: 'hidden',
        background: board.line,
        boxShadow: `0 0 0 100vmax ${boardTheme.colors.backdrop}`,
    },
    header: { display: 'grid', gridTemplateColumns: 'minmax(0, 1fr) auto', alignItems: 'center', gap: space.sm, padding: space.md },
    titles: { display: 'flex', flexDirection: 'column', paddingLeft: space.xs },
    action: { display: 'grid', gridColumn: '1 / -1' },
} satisfies Record<string, CSSProperties>;
