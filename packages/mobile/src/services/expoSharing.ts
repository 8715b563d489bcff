import { Mutex } from 'async-mutex';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { TextKey } from '../i18n/words';
import type { SharedFile, SharedItem, Sharing } from './sharing';

const TYPES = {
    png: { mimeType: 'image/png', UTI: 'public.png' },
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    json: { mimeType: 'application/json', UTI: 'public.json' },
} as const;

const DIALOG_TITLES: Record<SharedItem['kind'], TextKey> = {
    png: 'summary.shareImage',
    pdf: 'record.title',
    text: 'summary.shareText',
    csv: 'csv.dialogTitle',
    json: 'backup.dialogTitle',
};

/** Two prints at once hang on Android. */
const printer = new Mutex();

/** Whoever receives a file sees its name, and the libraries make up random ones. */
async function renamed({ kind, name, uri }: SharedFile): Promise<SharedFile> {
    const target = new File(Paths.cache, `${name}.${kind}`);
    await new File(uri).move(target, { overwrite: true });
    return { kind, name, uri: target.uri };
}

export const expoSharing: Sharing = {
    async makePicture(view, name) {
        // On iOS the default way of drawing leaves a tall view blank, and the result is a bare path.
        const place = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
        return renamed({ kind: 'png', name, uri: place.replace(/^\//, 'file:///') });
    },

    async makePdf(html, { width, height, margin }, name) {
        const margins = { top: margin, right: margin, bottom: margin, left: margin };
        const { uri } = await printer.runExclusive(() => printToFileAsync({ html, width, height, margins, textZoom: 100 }));
        return renamed({ kind: 'pdf', name, uri });
    },

    async makeTextFile(text, kind, name) {
        const file = new File(Paths.cache, `${name}.${kind}`);
        file.write(text);
        return { kind, name, uri: file.uri };
    },

    async pickFile() {
        // No `mimeTypes` filter: a backup received through a chat can be stored with a generic MIME type.
        const { result: file } = await File.pickFileAsync();
        return file && { byteCount: file.size, readText: () => file.text() };
    },

    async share(item, { t }) {
        const dialogTitle = t(DIALOG_TITLES[item.kind]);
        // expo-sharing accepts file URIs only.
        if (item.kind === 'text') await Share.share({ message: item.message }, { dialogTitle });
        else await shareAsync(item.uri, { ...TYPES[item.kind], dialogTitle });
    },
};
