import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so text never sets `fontWeight`. */
export const fonts = { regular: 'Barlow_400Regular', strong: 'Barlow_600SemiBold', figures: 'BarlowCondensed_700Bold' } as const;

export const typography = {
    title: { fontFamily: fonts.strong, fontSize: 21, lineHeight: 26 },
    heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
    bodyStrong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 21 },
    small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
    smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
    captionStrong: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 15 },
    overline: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
    figure: { fontFamily: fonts.figures, fontSize: 24, lineHeight: 29, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** About how wide a clock or a score is in the figures font, in ems. */
export const figureWidthEm = (text: string): number =>
    [...text].reduce((width, character) => width + (character === ':' ? 0.27 : character === '½' ? 0.72 : 0.5), 0);
