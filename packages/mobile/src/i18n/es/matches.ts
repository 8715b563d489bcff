import type { matches as english } from '../en/matches';

export const matches: typeof english = {
    newMatch: 'Nuevo partido',
    empty: { title: 'Todavía no hay partidos', message: 'Crea uno y Campana lleva el reloj, las campanas y el marcador.' },
    loadFailed: { title: 'No se pudieron leer tus partidos', message: 'No se borró nada. Inténtalo de nuevo.' },
    section: { upcoming: 'Próximos', today: 'Hoy', earlier: 'Anteriores' },
    status: {
        setup: 'En preparación',
        notStarted: 'Listo',
        running: 'En vivo',
        paused: 'En pausa',
        interval: 'Descanso · tras C%{number}',
        fullTime: 'Tiempo cumplido',
        win: 'Terminado',
        goldenGoal: 'Terminado · gol de oro',
        draw: 'Terminado · empate',
        abandoned: 'Suspendido',
    },
    search: {
        open: 'Buscar',
        close: 'Cerrar la búsqueda',
        hint: 'Equipo, torneo o sede',
        empty: 'No se encontró ningún partido',
        emptyMessage: 'Prueba con menos palabras o con parte de un nombre.',
    },
    rematch: 'Revancha',
    options: 'Opciones de %{match}',
    delete: {
        action: 'Eliminar partido',
        title: '¿Eliminar este partido?',
        message: 'Se eliminará %{match}, con sus formaciones y jugadas. No se puede deshacer.',
        unreadable: 'Se eliminará lo que queda de él. No se puede deshacer.',
        failed: 'No se pudo eliminar el partido y sigue aquí. Inténtalo de nuevo.',
    },
};
