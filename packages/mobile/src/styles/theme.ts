// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing either bundles the whole library.
import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from './typography';

// Scales

const slate = {
    50: '#F3F5F8',
    100: '#E4EAF1',
    200: '#D3DCE6',
    300: '#A9BBCE',
    400: '#7D92AA',
    600: '#4A5C72',
    800: '#243B53',
} as const;

export const board = {
    night: '#060D18',
    navy: '#0A1628',
    panel: '#132240',
    line: '#2A3A55',
    chalk: '#F0EDE6',
    dimChalk: '#C3C0B8',
    amber: '#F5A623',
    green: '#17663A',
    red: '#B3261E',
    white: '#FFFFFF',
    black: '#000000',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 16, xl: 24 } as const;
export const size = { target: 48, column: 640, twoColumns: 1080 } as const;

// Meanings

interface Meanings {
    readonly background: string;
    readonly surface: string;
    /** A quiet fill on a surface: badges, idle chips, table heads. */
    readonly tint: string;
    readonly text: string;
    readonly muted: string;
    readonly outline: string;
    readonly hairline: string;
    readonly primary: string;
    readonly onPrimary: string;
    /** Amber that can be read as text on this theme's surfaces. */
    readonly gold: string;
    readonly goldTint: string;
    readonly success: string;
    readonly error: string;
    readonly errorTint: string;
}

export interface AppTheme extends MD3Theme {
    readonly colors: MD3Theme['colors'] & Meanings;
    /** How far the device's text size may enlarge text. */
    readonly maxTextScale: number;
    /** If set, replaces the device's text size. */
    readonly fixedTextScale?: number;
    /** Enlarges icons and controls, for a board that is read from metres away. */
    readonly zoom: number;
}

/** Sets every Material role, so that none of Paper's own palette shows through. */
function createTheme(scheme: 'light' | 'dark', meanings: Meanings, maxTextScale = 2): AppTheme {
    const { surface, tint, text, muted, hairline, primary, onPrimary, gold, goldTint, error, errorTint } = meanings;
    const colors = {
        ...meanings,
        primaryContainer: tint,
        onPrimaryContainer: text,
        secondary: primary,
        onSecondary: onPrimary,
        secondaryContainer: tint,
        onSecondaryContainer: text,
        tertiary: gold,
        onTertiary: onPrimary,
        tertiaryContainer: goldTint,
        onTertiaryContainer: text,
        onError: onPrimary,
        errorContainer: errorTint,
        onErrorContainer: error,
        onBackground: text,
        onSurface: text,
        surfaceVariant: tint,
        onSurfaceVariant: muted,
        surfaceDisabled: tint,
        onSurfaceDisabled: muted,
        outlineVariant: hairline,
        inverseSurface: slate[800],
        inverseOnSurface: board.white,
        inversePrimary: board.amber,
        shadow: board.black,
        scrim: board.black,
        backdrop: 'rgba(3, 8, 16, 0.7)',
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
    const paperFonts = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } });
    return { ...DefaultTheme, dark: scheme === 'dark', colors, fonts: paperFonts, maxTextScale, zoom: 1 };
}

// Light and dark

const LIGHT: Meanings = {
    background: slate[50],
    surface: board.white,
    tint: slate[100],
    text: board.navy,
    muted: slate[600],
    outline: slate[400],
    hairline: slate[100],
    primary: slate[800],
    onPrimary: board.white,
    gold: '#7A4600',
    goldTint: '#FEF1CF',
    success: board.green,
    error: board.red,
    errorTint: '#FCE9E7',
};

const DARK: Meanings = {
    background: board.night,
    surface: '#111D33',
    tint: '#22324C',
    text: board.chalk,
    muted: slate[300],
    outline: '#61758F',
    hairline: '#22324C',
    primary: slate[200],
    onPrimary: board.navy,
    gold: board.amber,
    goldTint: '#3A2D12',
    success: '#6FD49A',
    error: '#FFB0A8',
    errorTint: '#4A1A1E',
};

export const lightTheme = createTheme('light', LIGHT);
export const darkTheme = createTheme('dark', DARK);

/** The scoreboard and the headers, the same by day and by night. Live never scrolls, so its text grows less. */
export const boardTheme = createTheme(
    'dark',
    {
        ...DARK,
        background: board.navy,
        surface: board.panel,
        tint: board.line,
        hairline: board.line,
        muted: board.dimChalk,
        primary: board.chalk,
    },
    1.25
);

export const bigBoardTheme: AppTheme = { ...boardTheme, zoom: 1.5, fixedTextScale: 1.5 };

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
