import { createExpoSound } from '@campana/mobile/src/services/expoSound';
import type { Sound } from '@campana/mobile/src/services/sound';

/**
 * The phone's own player. A browser rejects `play()` before the page's first tap, or when a tone is restarted as it begins,
 * and expo-audio drops that promise, so it can only be handled here.
 */
export function createBrowserSound(): Sound {
    window.addEventListener('unhandledrejection', (event) => {
        if (event.reason instanceof DOMException && event.reason.message.includes('play()')) event.preventDefault();
    });
    const sound = createExpoSound();
    // A browser downloads the files that a phone has bundled. Loading them once at start-up keeps them available offline.
    sound.prepare();
    return { ...sound, release: () => undefined };
}
