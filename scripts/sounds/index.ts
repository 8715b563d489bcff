import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { soundFiles, SOUNDS_FOLDER } from './tones';

for (const [name, contents] of Object.entries(soundFiles())) {
    writeFileSync(path.join(SOUNDS_FOLDER, name), contents);
    console.log(`${name}: ${contents.length} bytes`);
}
