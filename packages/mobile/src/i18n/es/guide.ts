import type { guide as english } from '../en/guide';

export const guide: typeof english = {
    title: 'Campanas y penales',
    summary: 'Una guía breve',
    bells: {
        title: 'Campanas',
        listen: 'Escuchar: %{sound}',
        beep: { name: 'Cuenta regresiva', meaning: 'Un pitido por segundo antes de cada campana.' },
        firstBell: {
            name: 'Primera campana',
            meaning:
                'Un toque. Se cumplió el tiempo, pero se juega el adicional. Toca «Cerrar ahora» con un gol, una falta o la bocha afuera.',
        },
        finalBell: { name: 'Campana final', meaning: 'Dos toques. Terminó el chukker.' },
    },
    ending: {
        title: 'El final del partido',
        lastChukker: {
            name: 'Último chukker',
            meaning: 'La primera campana es final, salvo que haya empate o que el partido tenga siempre tiempo adicional.',
        },
        latePenalty: {
            name: 'Un penal en los últimos segundos',
            meaning: 'Pausa y toca «Jugar 5 segundos más» para que se ejecute.',
        },
        goldenGoal: { name: 'Gol de oro', meaning: 'En un chukker suplementario, el primer gol gana el partido.' },
    },
    penalties: {
        title: 'Penales',
        p1: 'Se concede un gol al equipo que recibió la falta.',
        p2: 'Tiro desde las 30 yardas.',
        p3: 'Tiro desde las 40 yardas.',
        p4: 'Tiro desde las 60 yardas.',
        p5a: 'Tiro desde el lugar de la falta.',
        p5b: 'Tiro desde la mitad de la cancha.',
        p6: 'El córner: tiro desde las 60 yardas cuando un defensor saca la bocha por su propia línea de fondo.',
        disclaimer: 'Los reglamentos varían. Manda el de tu torneo.',
    },
};
