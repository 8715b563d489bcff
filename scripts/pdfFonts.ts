// A printed page can load no file, so the PDF carries its fonts inside, cut down to Latin letters: `npm run pdf-fonts`.
import { readFileSync, writeFileSync } from 'node:fs';
// @ts-expect-error The package ships no types.
import subsetFont from 'subset-font';

const FONT_FILE = 'packages/mobile/src/record/pdf/fonts.json';

const FACES = [
    { family: 'Barlow', weight: 400, file: 'barlow/400Regular/Barlow_400Regular.ttf' },
    { family: 'Barlow', weight: 600, file: 'barlow/600SemiBold/Barlow_600SemiBold.ttf' },
    { family: 'Barlow Condensed', weight: 700, file: 'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf' },
];

const LATIN = String.fromCodePoint(...Array.from({ length: 0x180 }, (_, code) => code));

const subsets = FACES.map(async ({ file, ...face }) => {
    const font = readFileSync(require.resolve(`@expo-google-fonts/${file}`));
    const subset: Buffer = await subsetFont(font, `${LATIN}–—‘’“”…−€`, {
        targetFormat: 'woff2',
        keepFeatures: ['kern'],
        noHinting: true,
    });
    return { ...face, woff2: subset.toString('base64') };
});

void Promise.all(subsets).then((faces) => writeFileSync(FONT_FILE, `${JSON.stringify(faces, null, 4)}\n`));
