import type { SharedFile, SharedItem, Sharing } from '@campana/mobile/src/services/sharing';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { captureRef } from 'react-native-view-shot';
import type { SheetContext } from './BrowserShareSheet';
import { PdfPreview, PicturePreview, TextFilePreview, TextPreview } from './SharePreviews';

/** A browser makes a PDF only through its print dialog, so here a PDF is the page to print. */
const pages = new WeakMap<SharedFile, string>();
const fileTexts = new WeakMap<SharedFile, string>();

/** The capture redraws each word on a canvas, which has no tabular figures and does not round letters to pixels. */
function spaceTextAsCanvasDoes(picture: HTMLElement): void {
    for (const { style } of picture.querySelectorAll('div')) {
        style.fontVariantNumeric = 'normal';
        style.textRendering = 'geometricPrecision';
    }
}

function renderPreview(item: SharedItem, context: SheetContext): ReactNode {
    if (item.kind === 'text') return <TextPreview {...context} message={item.message} />;
    const fileName = `${item.name}.${item.kind}`;
    if (item.kind === 'pdf') return <PdfPreview {...context} fileName={fileName} html={pages.get(item)} />;
    if (item.kind === 'png') return <PicturePreview {...context} fileName={fileName} uri={item.uri} />;
    return <TextFilePreview {...context} fileName={fileName} uri={item.uri} text={fileTexts.get(item) ?? ''} />;
}

export const browserSharing: Sharing = {
    async makePicture(view, name) {
        if (view instanceof HTMLElement) spaceTextAsCanvasDoes(view);
        return { kind: 'png', name, uri: await captureRef(view, { format: 'png', result: 'data-uri' }) };
    },

    async makePdf(html, _paper, name) {
        const file: SharedFile = { kind: 'pdf', name, uri: 'about:srcdoc' };
        pages.set(file, html);
        return file;
    },

    async makeTextFile(text, kind, name) {
        const file: SharedFile = { kind, name, uri: URL.createObjectURL(new Blob([text])) };
        fileTexts.set(file, text);
        return file;
    },

    pickFile: () =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file' });
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const file = input.files?.[0];
                resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
            });
            input.click();
        }),

    share: (item, words) =>
        new Promise((resolve) => {
            const host = document.body.appendChild(document.createElement('div'));
            const root = createRoot(host);
            const close = (): void => {
                root.unmount();
                host.remove();
                resolve();
            };
            root.render(renderPreview(item, { words, onClose: close }));
        }),
};
