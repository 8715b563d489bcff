// Copies Material Design Icons, by name, into the app's own small set: `npm run icons -- bell whistle`.
import * as mdi from '@mdi/js';
import { readFileSync, writeFileSync } from 'node:fs';

const ICON_FILE = 'packages/mobile/src/styles/icons.json';

const available: Record<string, unknown> = mdi;
const icons: Record<string, string> = JSON.parse(readFileSync(ICON_FILE, 'utf8'));
for (const name of process.argv.slice(2)) {
    const path = available[`mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase())];
    if (typeof path !== 'string') throw new Error(`Material Design Icons has no "${name}".`);
    icons[name] = path;
}
writeFileSync(ICON_FILE, `${JSON.stringify(icons, Object.keys(icons).sort(), 4)}\n`);
