import { SHIRT_COLORS } from '@campana/mobile/src/styles/shirtColors';

export interface SampleTeam {
    readonly name: string;
    readonly colorHex: string;
    /** Name and handicap: four starters, then substitutes. */
    readonly players: readonly (readonly [string, number])[];
}

const team = (name: string, colorHex: string, players: Record<string, number>): SampleTeam => ({
    name,
    colorHex,
    players: Object.entries(players),
});

/** Invented teams and people. */
export const TEAMS = {
    aromos: team('Los Aromos', SHIRT_COLORS.red, {
        'Tomás Ibarra': 2,
        'Lucía Ferrán': 3,
        'Mateo Quiroga': 6,
        'Iñaki Soler': 5,
        'Paz Olmedo': 2,
    }),
    lagunas: team('Tres Lagunas', SHIRT_COLORS.sky, {
        'Oliver Marsh': 1,
        'Bruno Peña': 4,
        'Clara Whitby': 5,
        'Simón Aldao': 6,
        'Félix Roca': 1,
    }),
    brigida: team('Santa Brígida', SHIRT_COLORS.white, {
        'Inés Larralde': 1,
        'Juan Urquiza (h)': 3,
        'Juan Urquiza': 5,
        'Delfina Sosa': 4,
        'Ciro Vidal': 0,
    }),
    oakmere: team('Oakmere', SHIRT_COLORS.green, {
        'Harriet Cole': 0,
        'Rufus Thorne': 3,
        'Nico Barrera': 7,
        'Edward Pell': 4,
        'Tess Morland': -1,
    }),
};

export const OFFICIALS = ['Helena Voss', 'Ramiro Luna', 'Peter Ashdown'];
