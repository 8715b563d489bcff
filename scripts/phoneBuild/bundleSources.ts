import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PHONE_ENTRY = '/packages/mobile/index.tsx';
const NOT_FOR_PHONES = /^\/(dev|e2e|scripts)\/|^\/packages\/(?!.*\/node_modules\/).*(\/test\/|\.test\.tsx?$)/;

/** The files in a platform's exported bundle, as paths from the repository's root. */
export function bundleSources(exportFolder: string, platform: string): string[] {
    const folder = path.join(exportFolder, '_expo/static/js', platform);
    const sources = (existsSync(folder) ? readdirSync(folder) : [])
        .filter((name) => name.endsWith('.map'))
        .flatMap((name) => (JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] }).sources);
    // Otherwise a missing map, or one that spells its paths another way, would pass for a clean bundle.
    if (!sources.includes(PHONE_ENTRY)) {
        throw new Error(`No source map in ${folder} lists ${PHONE_ENTRY}. Export with --source-maps first.`);
    }
    return sources;
}

export function straySources(sources: readonly string[]): string[] {
    return sources.filter((source) => NOT_FOR_PHONES.test(source));
}
