import type { season as english } from '../en/season';

export const season: typeof english = {
    period: { label: 'Período', allTime: 'Histórico' },
    matchCount: { one: '1 partido', other: '%{count} partidos' },
    playedCount: { one: '1 partido jugado', other: '%{count} partidos jugados' },
    countingRule:
        'No cuentan los partidos suspendidos ni los que no terminaron. Los goles a favor y en contra incluyen los de ventaja.',
    unreadable: {
        one: 'No se pudo leer 1 partido, que falta en estas estadísticas.',
        other: 'No se pudieron leer %{count} partidos, que faltan en estas estadísticas.',
    },
    noResults: { title: 'Sin partidos terminados', message: 'Las estadísticas aparecerán cuando termine el primer partido.' },
    totals: {
        played: 'Jugados',
        won: 'Ganados',
        drawn: 'Empatados',
        lost: 'Perdidos',
        goalsFor: 'Goles a favor',
        goalsAgainst: 'Goles en contra',
        goalDifference: 'Diferencia',
    },
    abbreviations: { played: 'PJ', won: 'G', drawn: 'E', lost: 'P', goalsFor: 'GF', goalsAgainst: 'GC', goalDifference: 'DG' },
    outcomes: { won: 'Ganó', drawn: 'Empató', lost: 'Perdió' },
    player: 'Jugador',
    results: 'Resultados',
    showMore: { results: 'Más resultados', players: 'Más jugadores', teams: 'Más equipos' },
    team: {
        empty: {
            title: 'Todavía no hay equipos',
            message: 'Pon nombre a los equipos al preparar un partido y aquí verás su temporada.',
        },
        missing: {
            title: 'No se encontró el equipo',
            message: 'Puede que haya cambiado de nombre o que se hayan eliminado sus partidos.',
        },
        form: 'Últimos partidos',
        formSpoken: 'Últimos partidos, desde el más antiguo: %{outcomes}',
        opponents: 'Rivales',
        chukkers: 'Diferencia de gol por chukker',
        extraChukkers: 'Chukkers suplementarios',
        extraHeading: 'S',
        chukkerDetail: '%{chukker}: %{goalsFor} a favor, %{goalsAgainst} en contra, en %{matches}',
        chukkerHint: 'Toca un chukker para ver sus totales. No incluye los goles de ventaja.',
        proStats: 'Penales y juego',
        proCoverage: {
            one: 'De 1 partido PRO, sobre un total de %{total}.',
            other: 'De %{count} partidos PRO, sobre un total de %{total}.',
        },
        noProMatches: 'Registra un partido en modo PRO para ver penales convertidos, faltas y throw-ins.',
        playerCoverage: {
            one: 'Penales, faltas y throw-ins son de 1 partido PRO.',
            other: 'Penales, faltas y throw-ins son de %{count} partidos PRO.',
        },
    },
    tournament: {
        empty: { title: 'Todavía no hay torneos', message: 'Indica el torneo al preparar un partido y aquí verás sus posiciones.' },
        missing: {
            title: 'No se encontró el torneo',
            message: 'Puede que haya cambiado de nombre o que se hayan eliminado sus partidos.',
        },
        latestResult: 'Último resultado',
        table: 'Posiciones',
        rankingRule:
            'Orden: partidos ganados, luego diferencia de gol y luego goles a favor. El reglamento del torneo puede ser otro.',
        unnamedTeams: 'Los equipos sin nombre no figuran en la tabla.',
        topScorers: 'Goleadores',
        noScorers: 'Ningún gol tiene autor. Indícalo en las jugadas de cada partido.',
        pictureTitle: 'Posiciones y resultados',
        omitted: 'Y %{count} más, que no entran en la imagen.',
        shareFailed: 'No se pudo crear la imagen, inténtalo de nuevo',
    },
};
