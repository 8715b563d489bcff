import type { Tone } from '@campana/rules';
import type { Clock } from '../../src/services/clock';
import type { KeepAwake } from '../../src/services/keepAwake';
import type { PickedFile, SharedItem, Sharing } from '../../src/services/sharing';
import type { Sound } from '../../src/services/sound';

/** Follows Jest's fake timers, and can also be set as a device's time can, or put to sleep. */
export class SettableClock implements Clock {
    private aheadMs = 0;

    now = () => Date.now() + this.aheadMs;
    uptime = () => Date.now();

    /** Moves the device's time but not its uptime: a change of the time, or a sleep. */
    jump(seconds: number) {
        this.aheadMs += seconds * 1000;
    }
}

export class RecordingSound implements Sound {
    readonly played: { tone: Tone; at: number }[] = [];
    isPrepared = false;

    get tones() {
        return this.played.map(({ tone }) => tone);
    }

    prepare() {
        this.isPrepared = true;
    }

    play(tone: Tone) {
        this.played.push({ tone, at: Date.now() });
    }

    release() {
        this.isPrepared = false;
    }
}

export class CountingKeepAwake implements KeepAwake {
    holds = 0;

    hold() {
        this.holds += 1;
        return () => void (this.holds -= 1);
    }
}

export const createPickedFile = (text: string): PickedFile => ({ byteCount: Buffer.byteLength(text), readText: async () => text });

export class RecordingSharing implements Sharing {
    /** The item of each share sheet that was opened. */
    readonly shared: SharedItem[] = [];
    /** The HTML of each PDF that was made. */
    readonly printed: string[] = [];
    /** The content of each text file that was made. */
    readonly fileTexts: string[] = [];
    /** What the file picker returns. Null is a cancelled picker. */
    pickedFile: PickedFile | null = null;

    makePicture: Sharing['makePicture'] = async (_view, name) => ({ kind: 'png', name, uri: `file:///cache/${name}.png` });

    makePdf: Sharing['makePdf'] = async (html, _paper, name) => {
        this.printed.push(html);
        return { kind: 'pdf', name, uri: `file:///cache/${name}.pdf` };
    };

    makeTextFile: Sharing['makeTextFile'] = async (text, kind, name) => {
        this.fileTexts.push(text);
        return { kind, name, uri: `file:///cache/${name}.${kind}` };
    };

    pickFile: Sharing['pickFile'] = async () => this.pickedFile;

    share: Sharing['share'] = async (item) => void this.shared.push(item);
}
