import { AppText, Button, IconButton, OnBoard } from '@campana/mobile/src/components/common';
import type { Words } from '@campana/mobile/src/i18n/words';
import type { SharedFile } from '@campana/mobile/src/services/sharing';
import { board, boardTheme, radius, space } from '@campana/mobile/src/styles/theme';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const SAVE_WORDS = { en: { png: 'Download', pdf: 'Save as PDF' }, es: { png: 'Descargar', pdf: 'Guardar como PDF' } };

const PAGE_WIDTH = 730;
const GUTTER = space.md;

interface BrowserShareSheetProps {
    file: SharedFile;
    /** What the browser prints in place of a PDF. */
    html: string | undefined;
    words: Words;
    onClose: () => void;
}

export function BrowserShareSheet({ file, html, words: { t, language }, onClose }: BrowserShareSheetProps): ReactNode {
    const dialog = useRef<HTMLDialogElement>(null);
    const page = useRef<HTMLIFrameElement>(null);
    const width = Math.min(PAGE_WIDTH, useWindowDimensions().width - 2 * GUTTER);
    const scale = width / PAGE_WIDTH;
    const fileName = `${file.name}.${file.kind}`;
    const isPdf = file.kind === 'pdf';

    useEffect(() => dialog.current?.showModal(), []);

    const save = (): void => {
        if (isPdf) page.current?.contentWindow?.print();
        else Object.assign(document.createElement('a'), { href: file.uri, download: fileName }).click();
    };

    return (
        <OnBoard>
            <dialog ref={dialog} aria-label={t('record.title')} onClose={onClose} style={{ ...styles.dialog, width }}>
                <div style={styles.header}>
                    <div style={styles.titles}>
                        <AppText role="heading" aria-level={2} variant="heading">
                            {t('record.title')}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {fileName}
                        </AppText>
                    </div>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    <div style={styles.action}>
                        <Button
                            kind="accent"
                            icon={isPdf ? 'printer' : 'download'}
                            label={SAVE_WORDS[language][file.kind]}
                            onPress={save}
                        />
                    </div>
                </div>
                {isPdf ? (
                    <div style={styles.pageWindow}>
                        <iframe
                            ref={page}
                            title="record"
                            srcDoc={html}
                            style={{ ...styles.page, height: `${100 / scale}%`, transform: `scale(${scale})` }}
                        />
                    </div>
                ) : (
                    <div tabIndex={0} style={styles.scroller}>
                        <img alt="record" src={file.uri} style={styles.picture} />
                    </div>
                )}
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
    pageWindow: { flex: 1, position: 'relative', overflow: 'clip' },
    page: { position: 'absolute', width: PAGE_WIDTH, border: 0, transformOrigin: 'left top', background: board.white },
    scroller: { flex: 1, overflowY: 'auto' },
    picture: { display: 'block', width: '100%' },
} satisfies Record<string, CSSProperties>;
