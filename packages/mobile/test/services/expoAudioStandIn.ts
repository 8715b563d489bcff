/** expo-audio as its native source behaves, taking the stricter of iOS and Android on each point. */

const freshDevice = () => ({
    players: [] as Player[],
    /** Each source that sounded, in order. */
    heard: [] as string[],
    modes: [] as object[],
    failing: new Set<'mode' | 'create' | 'play' | 'seek'>(),
});

export const device = freshDevice();
export const resetDevice = () => void Object.assign(device, freshDevice());

function mayFail(call) {
    if (device.failing.has(call)) throw new Error(`${call} failed`);
}

class Player {
    readonly createdBeforeMode = device.modes.length === 0;
    position: 'start' | 'middle' | 'end' = 'start';
    isRegistered = true;
    isReleased = false;
    private playWhenReady = false;
    private isBroken = false;
    private listeners = new Set<(status: object) => void>();
    readonly source: string;
    readonly options: object;

    constructor(source, options) {
        this.source = source;
        this.options = options;
    }

    addListener(_event, listener) {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
    }

    play() {
        mayFail('play');
        this.playWhenReady = true;
        this.advance();
    }

    pause() {
        this.playWhenReady = false;
    }

    async seekTo(...target) {
        await Promise.resolve();
        mayFail('seek');
        // Without zero tolerances, iOS may land anywhere.
        if (target.join() === '0,0,0') this.position = 'start';
        this.advance();
    }

    remove() {
        if (this.isReleased) throw new Error('The shared object was already released');
        this.isRegistered = false;
    }

    release() {
        this.isReleased = true;
    }

    reachEnd() {
        this.position = 'end';
        this.listeners.forEach((listener) => listener({ didJustFinish: true, error: null }));
    }

    breakDown() {
        this.isBroken = true;
        this.listeners.forEach((listener) => listener({ didJustFinish: false, error: 'Playback failed' }));
    }

    private advance() {
        if (!this.playWhenReady || this.isBroken || this.position !== 'start') return;
        this.position = 'middle';
        device.heard.push(this.source);
    }
}

export function createAudioPlayer(source, options) {
    mayFail('create');
    const player = new Player(source, options);
    device.players.push(player);
    return player;
}

export async function setAudioModeAsync(mode) {
    await Promise.resolve();
    mayFail('mode');
    device.modes.push(mode);
}
