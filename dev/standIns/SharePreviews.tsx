import { board, space } from '@campana/mobile/src/styles/theme';
import { fonts } from '@campana/mobile/src/styles/typography';
import { useRef, type CSSProperties, type ReactNode } from 'react';
import { BrowserShareSheet, MAX_SHEET_WIDTH, useSheetWidth, type SheetContext } from './BrowserShareSheet';

const MAX_PREVIEW_LENGTH = 5000;

const LABELS = {
    en: { download: 'Download', print: 'Save as PDF', copy: 'Copy' },
    es: { download: 'Descargar', print: 'Guardar como PDF', copy: 'Copiar' },
};

export function downloadFile(fileName: string, uri: string): void {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function PicturePreview({ uri, ...sheet }: SheetContext & { fileName: string; uri: string }): ReactNode {
    const label = LABELS[sheet.words.language].download;
    return (
        <BrowserShareSheet {...sheet} action={{ icon: 'download', label, onPress: () => downloadFile(sheet.fileName, uri) }}>
            <div tabIndex={0} style={styles.scroller}>
                <img alt="record" src={uri} style={styles.picture} />
            </div>
        </BrowserShareSheet>
    );
}

export function PdfPreview({ html, ...sheet }: SheetContext & { fileName: string; html: string | undefined }): ReactNode {
    const page = useRef<HTMLIFrameElement>(null);
    const scale = useSheetWidth() / MAX_SHEET_WIDTH;
    const label = LABELS[sheet.words.language].print;
    return (
        <BrowserShareSheet {...sheet} action={{ icon: 'printer', label, onPress: () => page.current?.contentWindow?.print() }}>
            <div style={styles.pageWindow}>
                <iframe
                    ref={page}
                    title="record"
                    srcDoc={html}
                    style={{ ...styles.page, height: `${100 / scale}%`, transform: `scale(${scale})` }}
                />
            </div>
        </BrowserShareSheet>
    );
}

export function TextPreview({ message, ...sheet }: SheetContext & { message: string }): ReactNode {
    const label = LABELS[sheet.words.language].copy;
    return (
        <BrowserShareSheet
            {...sheet}
            action={{ icon: 'content-copy', label, onPress: () => navigator.clipboard.writeText(message) }}
        >
            <pre data-testid="shared-text" tabIndex={0} style={{ ...styles.scroller, ...styles.text }}>
                {message}
            </pre>
        </BrowserShareSheet>
    );
}

export function TextFilePreview({
    uri,
    text,
    ...sheet
}: SheetContext & { fileName: string; uri: string; text: string }): ReactNode {
    const label = LABELS[sheet.words.language].download;
    return (
        <BrowserShareSheet {...sheet} action={{ icon: 'download', label, onPress: () => downloadFile(sheet.fileName, uri) }}>
            <pre tabIndex={0} style={{ ...styles.scroller, ...styles.text, overflowWrap: 'anywhere' }}>
                {text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text}
            </pre>
        </BrowserShareSheet>
    );
}

const styles = {
    pageWindow: { flex: 1, position: 'relative', overflow: 'clip' },
    page: { position: 'absolute', width: MAX_SHEET_WIDTH, border: 0, transformOrigin: 'left top', background: board.white },
    scroller: { flex: 1, overflowY: 'auto' },
    picture: { display: 'block', width: '100%' },
    text: { margin: 0, padding: space.lg, whiteSpace: 'pre-wrap', font: `16px/1.4 ${fonts.regular}`, background: board.white },
} satisfies Record<string, CSSProperties>;
