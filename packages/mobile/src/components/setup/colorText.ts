import type { Words } from '../../i18n/words';
import { SHIRT_COLORS } from '../../styles/shirtColors';

type Shirt = keyof typeof SHIRT_COLORS;

export const SHIRTS = Object.keys(SHIRT_COLORS) as Shirt[];

export const shirtOf = (hex: string): Shirt | undefined => SHIRTS.find((shirt) => SHIRT_COLORS[shirt] === hex);

export function colorName(hex: string, { t }: Words): string {
    const shirt = shirtOf(hex);
    return shirt ? t(`setup.shirts.${shirt}`) : hex;
}

/** Takes three or six digits, in either case, with or without the hash and spaces. */
export function readHex(text: string): string | null {
    const digits = /^#?((?:[\dA-F]{3}){1,2})$/.exec(text.replace(/\s/g, '').toUpperCase())?.[1];
    if (digits === undefined) return null;
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
