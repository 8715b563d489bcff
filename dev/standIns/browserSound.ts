import { createExpoSound } from '@campana/mobile/src/services/expoSound';
import type { Sound } from '@campana/mobile/src/services/sound';

/** The phone's own player. A browser refuses sound, with an error, until the page has been tapped. */
export function createBrowserSound(): Sound {
    const sound = createExpoSound();
    return { ...sound, play: (tone) => navigator.userActivation.hasBeenActive && sound.play(tone) };
}
