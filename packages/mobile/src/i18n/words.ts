import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { LANGUAGES, type Language } from '../db/settings';
import { en } from './en';
import { es } from './es';

interface Plural {
    readonly one: string;
    readonly other: string;
}

type KeysOf<T> = { [K in keyof T & string]: T[K] extends string | Plural ? K : `${K}.${KeysOf<T[K]>}` }[keyof T & string];

export type TextKey = KeysOf<typeof en>;

export interface Words {
    readonly language: Language;
    /** A `count` among the values picks between `one` and `other`. */
    readonly t: (key: TextKey, values?: Readonly<Record<string, string | number>>) => string;
}

const i18n = new I18n({ en, es });
// In one pass, so that a name which looks like a placeholder stays a name.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (__, name: string) => String(values[name]));

export const wordsIn = (language: Language): Words => ({
    language,
    t: (key, values) => i18n.t(key, { ...values, locale: language }),
});

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
    getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en';
