import { DEFAULT_CLOCK, type ClockSettings, type Mode } from '@campana/rules';

export const LANGUAGES = ['es', 'en'] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** The clock settings and the mode are those that a new match starts with. */
export interface AppSettings extends ClockSettings {
    readonly mode: Mode;
    readonly language: Language;
    readonly appearance: Appearance;
    readonly sound: boolean;
    readonly beepSeconds: number;
    readonly keepAwake: boolean;
}

export const defaultSettings = (language: Language): AppSettings => ({
    ...DEFAULT_CLOCK,
    mode: 'referee',
    language,
    appearance: 'system',
    sound: true,
    beepSeconds: 10,
    keepAwake: true,
});
