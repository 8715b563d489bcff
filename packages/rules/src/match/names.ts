/** A name as it is stored: composed accents, single spaces, none at the ends. */
export const tidyName = (typed: string): string => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for names that differ only in letter case, accents, spacing or the kind of apostrophe. */
export const nameKey = (name: string): string =>
    name
        .normalize('NFD')
        .replace(/[\u0300-\u036f\s]/g, '')
        .replace(/[‘’´`]/g, "'")
        .toLowerCase();
