/** The shirts on offer in the colour picker. */
export const SHIRT_COLORS = {
    red: '#C8102E',
    maroon: '#7A1F33',
    pink: '#F08CB4',
    orange: '#F07818',
    yellow: '#F7D117',
    lime: '#8CC63F',
    green: '#1B7F4B',
    teal: '#0F8B8D',
    sky: '#4DB1F0',
    blue: '#1D4ED8',
    navy: '#14254F',
    purple: '#6B2FA0',
    brown: '#7B4B2A',
    grey: '#8E959E',
    white: '#FFFFFF',
    black: '#111111',
} as const;
