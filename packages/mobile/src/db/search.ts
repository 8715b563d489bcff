import { nameKey } from '@campana/rules';

/** The typed words, each as it would appear inside a name's key. */
export const searchKeys = (search = ''): string[] => [...new Set(search.split(/\s+/).map(nameKey))].filter(Boolean);
