import type { handicap as english } from '../en/handicap';

export const handicap: typeof english = {
    title: 'Goles de ventaja',
    startsWith: { one: '%{team} empieza con %{goals} gol', other: '%{team} empieza con %{goals} goles' },
    level: 'Ningún equipo recibe ventaja',
    missing: 'Completa los ocho hándicaps o toca para anotar la ventaja',
    notSet: 'Sin anotar: el marcador no los incluye',
    missingNotice: 'El partido es con hándicap, pero falta la ventaja.',
    set: 'Anotarla',
    explanation: 'El equipo de menor hándicap recibe la diferencia × chukkers ÷ 6. Toda fracción cuenta como medio gol.',
    receivingTeam: 'Equipo que recibe la ventaja',
    goals: 'Goles',
    invalid: 'Escribe de 0 a %{max} goles, enteros o medios, como 2 o 2,5.',
    useLineups: 'Usar las formaciones',
};
