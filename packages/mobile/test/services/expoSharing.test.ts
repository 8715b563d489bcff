import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { wordsIn } from '../../src/i18n/words';
import { paperOf } from '../../src/record/pdf/paper';
import { expoSharing } from '../../src/services/expoSharing';

/** What each file holds, by its address. */
const mockFiles = new Map<string, string>();

jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        uri: string;
        constructor(...parts: string[]) {
            this.uri = parts.join('/');
        }
        static pickFileAsync = jest.fn();
        get size() {
            return new TextEncoder().encode(mockFiles.get(this.uri)).length;
        }
        write(text: string) {
            mockFiles.set(this.uri, text);
        }
        async text() {
            return mockFiles.get(this.uri);
        }
        async move(target: { uri: string }, options?: { overwrite?: boolean }) {
            await Promise.resolve();
            if (!mockFiles.has(this.uri)) throw new Error('No such file');
            if (mockFiles.has(target.uri) && !options?.overwrite) throw new Error('Destination already exists');
            mockFiles.set(target.uri, mockFiles.get(this.uri)!).delete(this.uri);
        }
    },
}));

jest.mock('react-native-view-shot', () => ({
    async captureRef(_view: unknown, options: { useRenderInContext?: boolean }) {
        const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
        mockFiles.set('file:///tmp/shot.png', isIos && !options.useRenderInContext ? 'blank' : 'picture');
        return isIos ? '/tmp/shot.png' : 'file:///tmp/shot.png';
    },
}));

jest.mock('expo-print', () => {
    let started = 0;
    let finished = 0;
    return {
        printToFileAsync: jest.fn(async ({ html }) => {
            if (started++ > finished) throw new Error('A second print at once would hang');
            await new Promise((resolve) => setTimeout(resolve));
            const uri = `file:///cache/Print/${++finished}.pdf`;
            mockFiles.set(uri, html);
            return { uri, numberOfPages: 1 };
        }),
    };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

beforeEach(() => mockFiles.clear());

test('a tall picture is captured and shared under its own name, however often', async () => {
    await expoSharing.makePicture({} as View, 'final');
    await expoSharing.share(await expoSharing.makePicture({} as View, 'final'), wordsIn('es'));
    expect([...mockFiles]).toEqual([['file:///cache/final.png', 'picture']]);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/final.png', {
        mimeType: 'image/png',
        UTI: 'public.png',
        dialogTitle: 'Compartir imagen',
    });
});

test.each([
    ['AR', 595, 842],
    [null, 595, 842],
    ['US', 612, 792],
    ['MX', 612, 792],
])('in region %s the page is %d by %d points, with margins and unzoomed text', async (region, width, height) => {
    await expoSharing.makePdf('page', paperOf(region), 'final');
    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printToFileAsync).toHaveBeenLastCalledWith({ html: 'page', width, height, margins, textZoom: 100 });
});

test('PDFs print one after another, also after one that failed', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Disk full'));
    const results = await Promise.allSettled(['a', 'b', 'c'].map((name) => expoSharing.makePdf(name, paperOf('AR'), name)));
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
    expect(Object.fromEntries(mockFiles)).toEqual({ 'file:///cache/b.pdf': 'b', 'file:///cache/c.pdf': 'c' });
});

test("text goes through React Native's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await expoSharing.share({ kind: 'text', message: 'Los Aromos 9, Tres Lagunas 7' }, wordsIn('en'));
    expect(share).toHaveBeenCalledWith({ message: 'Los Aromos 9, Tres Lagunas 7' }, expect.anything());
});

test.each([
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: 'Spreadsheet (CSV)' }],
    ['json', { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Campana backup' }],
] as const)('a %s file is written to the cache and shared with its own type and title', async (kind, expectedOptions) => {
    await expoSharing.share(await expoSharing.makeTextFile('Ñandú', kind, 'final'), wordsIn('en'));
    expect([...mockFiles]).toEqual([[`file:///cache/final.${kind}`, 'Ñandú']]);
    expect(shareAsync).toHaveBeenLastCalledWith(`file:///cache/final.${kind}`, expectedOptions);
});

test('a picked file reports its size in bytes, and is read only on request', async () => {
    mockFiles.set('content://downloads/1', 'Ñandú');
    const file = new File('content://downloads/1');
    const readText = jest.spyOn(file, 'text');
    (File.pickFileAsync as jest.Mock).mockResolvedValueOnce({ result: file, canceled: false });

    const pickedFile = await expoSharing.pickFile();
    expect(pickedFile?.byteCount).toBe(7);
    expect(readText).not.toHaveBeenCalled();
    expect(await pickedFile?.readText()).toBe('Ñandú');
});

test('a cancelled picker resolves to null', async () => {
    (File.pickFileAsync as jest.Mock).mockResolvedValueOnce({ result: null, canceled: true });
    expect(await expoSharing.pickFile()).toBeNull();
});
