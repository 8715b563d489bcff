import path from 'node:path';
import { bundleSources, straySources } from './bundleSources';

const EXPORT_FOLDER = path.join(__dirname, '../../packages/mobile/dist');

for (const platform of ['ios', 'android']) {
    const sources = bundleSources(EXPORT_FOLDER, platform);
    const strays = straySources(sources);
    if (strays.length > 0) {
        console.error(`The ${platform} bundle holds development or test code:\n${strays.join('\n')}`);
        process.exitCode = 1;
    } else {
        console.log(`${platform}: ${sources.length} files, and no development or test code`);
    }
}
