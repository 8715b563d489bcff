/** Turns one generated number into as many repeatable choices as a step needs. */
export class Dice {
    private state: number;

    constructor(seed: number) {
        this.state = seed;
    }

    /** A whole number from `min` to `max`. */
    between(min: number, max: number) {
        this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
        return min + Math.floor((this.state / 2 ** 32) * (max - min + 1));
    }

    oneIn(count: number) {
        return this.between(1, count) === 1;
    }

    pick<const T>(choices: readonly T[]): T {
        return choices[this.between(0, choices.length - 1)]!;
    }
}
