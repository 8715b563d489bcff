import { useSyncExternalStore } from 'react';

/** A value kept outside React, so that the clock never waits for a render. */
export class Signal<T> {
    private value: T;
    private readonly listeners = new Set<() => void>();

    constructor(value: T) {
        this.value = value;
    }

    readonly get = (): T => this.value;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    set(value: T): void {
        if (value === this.value) return;
        this.value = value;
        this.listeners.forEach((listener) => listener());
    }
}

export const useSignal = <T>(signal: Signal<T>): T => useSyncExternalStore(signal.subscribe, signal.get);
