import type { record as english } from '../en/record';

export const record: typeof english = {
    title: 'Planilla oficial del partido',
    length: { one: '1 chukker de %{length} min', other: '%{count} chukkers de %{length} min' },
    result: {
        win: 'Ganó %{team}',
        goldenGoal: 'Ganó %{team} con gol de oro',
        draw: 'Empate',
        abandoned: 'Suspendido en el chukker %{number}',
        unfinished: 'Todavía en juego',
    },
    progression: 'Progresión por chukker',
    lineupsAndGoals: 'Formaciones y goles por chukker',
    continued: '%{title}, continuación',
    handicap: 'Hcp',
    goals: 'Goles',
    otherGoals: 'Otros goles',
    start: 'Goles de ventaja',
    team: 'Equipo',
    playerOfMatch: 'Mejor jugador',
    goalCount: { one: '1 gol', other: '%{count} goles' },
    notCounted: 'No cuenta',
    officials: 'Autoridades',
    signatures: 'Firmas',
    observations: 'Observaciones',
    shortened: 'Abreviada para caber en una imagen. El resto está en el PDF.',
};
