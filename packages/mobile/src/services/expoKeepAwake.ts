import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

let holdCount = 0;

/** Android refuses while it has no activity, and a browser while its tab is hidden. The clock goes on regardless. */
function ignoreRefusal(): void {}

export const expoKeepAwake: KeepAwake = {
    hold() {
        // Each hold has its own tag, so that ending one never ends the next.
        const tag = `campana-${++holdCount}`;
        const activated = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
        // A browser's lock cannot be given back until it has been granted.
        return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    },
};
