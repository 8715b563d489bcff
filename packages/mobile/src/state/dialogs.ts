import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Answer<T> {
    readonly value: T;
    readonly label: string;
    readonly isDestructive?: boolean;
}

export interface Question<T> {
    readonly title: string;
    readonly message?: string;
    readonly answers: readonly Answer<T>[];
}

/** A question with one answer besides Cancel. */
export type Confirmation = Omit<Question<true>, 'answers'> & Omit<Answer<true>, 'value'>;

export interface Toast {
    readonly message: string;
    readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface Dialogs {
    /** Resolves to the chosen answer's value, or to null if cancelled. */
    readonly ask: <T>(question: Question<T>) => Promise<T | null>;
    readonly confirm: (question: Confirmation) => Promise<boolean>;
    /** Shows a passing message at the foot of the screen; null takes it away. */
    readonly toast: (toast: Toast | null) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export const useDialogs = (): Dialogs => useProvided(DialogsContext);
