import { TONES, type Tone } from '@campana/rules';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Sound } from './sound';

const SOURCES: Record<Tone, number> = {
    beep: require('../../assets/sounds/beep.wav'),
    firstBell: require('../../assets/sounds/first_bell.wav'),
    finalBell: require('../../assets/sounds/final_bell.wav'),
};

/** One tone's player, used again for every cue: a phone runs out of players after a few dozen. */
interface Voice {
    play(): Promise<void>;
    release(): void;
}

/** Runs `action` at once, and drops whatever it throws or rejects with. */
async function attempt(action: () => unknown): Promise<void> {
    try {
        await action();
    } catch {
        // Every cue also shows on screen, and the next one tries again.
    }
}

function createVoice(tone: Tone, onBroken: () => void): Voice {
    const player = createAudioPlayer(SOURCES[tone], { keepAudioSessionActive: true });
    let isAtStart = true;
    let isReleased = false;
    let rewinding: Promise<void> | null = null;

    async function seekToStart(): Promise<void> {
        // Unless paused, a finished Android player starts again as soon as it is rewound.
        player.pause();
        await player.seekTo(0, 0, 0);
        isAtStart = true;
    }

    function rewind(): Promise<void> {
        rewinding ??= seekToStart().finally(() => (rewinding = null));
        return rewinding;
    }

    const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
        if (error) onBroken();
        else if (didJustFinish) void attempt(rewind);
    });

    return {
        async play() {
            if (!isAtStart) await rewind();
            if (isReleased) return;
            player.play();
            isAtStart = false;
        },
        release() {
            isReleased = true;
            subscription.remove();
            // On Android `remove` only unregisters the player, and `release` only frees it.
            player.remove();
            player.release();
        },
    };
}

export function createExpoSound(): Sound {
    const voices = new Map<Tone, Voice>();
    let mode: 'unset' | 'setting' | 'set' = 'unset';
    let waiting: (() => unknown)[] = [];

    function discard(tone: Tone): void {
        void attempt(() => voices.get(tone)?.release());
        voices.delete(tone);
    }

    function voiceOf(tone: Tone): Voice {
        const voice = voices.get(tone) ?? createVoice(tone, () => discard(tone));
        voices.set(tone, voice);
        return voice;
    }

    async function setMode(): Promise<void> {
        mode = 'setting';
        await attempt(() => setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }));
        mode = 'set';
        waiting.splice(0).forEach(attempt);
    }

    /** No player may exist before the mode is set, or it would ignore the silent switch or stop other audio. */
    function whenModeIsSet(action: () => unknown): void {
        if (mode === 'set') void attempt(action);
        else waiting.push(action);
        if (mode === 'unset') void setMode();
    }

    return {
        prepare: () => TONES.forEach((tone) => whenModeIsSet(() => voiceOf(tone))),
        play: (tone) => whenModeIsSet(() => voiceOf(tone).play()),
        release() {
            waiting = [];
            TONES.forEach(discard);
        },
    };
}
