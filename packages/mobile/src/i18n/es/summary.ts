import type { summary as english } from '../en/summary';

export const summary: typeof english = {
    undoGoldenGoal: 'Deshacer el gol de oro',
    player: {
        choose: 'Elige un jugador',
        optional: 'Opcional',
        ranked: 'Los de mejores números, primero',
        addPlayers: 'Agrega los jugadores',
        noPlayers: 'Las formaciones están vacías',
        nobody: 'No elegir a nadie',
    },
    observationsHint: 'La cancha, el clima, incidentes: lo que deba constar en la planilla.',
    reopen: {
        label: 'Reabrir el partido',
        title: '¿Reabrir este partido?',
        message: 'El chukker %{number} vuelve en pausa. Se conservan todas las jugadas.',
        confirm: 'Reabrir',
    },
    rematch: 'Revancha',
    shareImage: 'Compartir imagen',
    sharePdf: 'Compartir PDF',
    shareText: 'Compartir como texto',
    shareTextDetail: 'La síntesis en pocas líneas, para un chat',
    progression: 'Progresión',
    preview: { title: 'Planilla', open: 'Ver la planilla', zoomIn: 'Acercar', zoomOut: 'Alejar' },
    shareFailed: 'No se pudo crear la planilla, inténtalo de nuevo',
};
