import type { lineups as english } from '../en/lineups';

export const lineups: typeof english = {
    hint: {
        referee: 'En el modo Árbitro las formaciones son opcionales. Puedes dejarlas en blanco y agregar nombres cuando quieras.',
        pro: 'El modo PRO necesita un nombre en cada puesto. Los hándicaps y los suplentes son opcionales.',
    },
    start: 'Iniciar partido',
    name: 'Nombre',
    nameOf: 'Nombre, %{place}',
    handicap: 'Hándicap',
    handicapShort: 'Hcp',
    handicapOf: 'Hándicap, %{place}',
    chooseHandicap: 'Elegir hándicap, %{place}',
    unknown: 'Sin dato',
    total: 'Hándicap del equipo',
    partialTotal: 'Hándicap parcial',
    substitutes: 'Suplentes',
    substitute: 'Suplente %{number}',
    addSubstitute: 'Agregar suplente',
    remove: 'Quitar %{place}',
    problem: {
        nameMissing: 'El %{place} necesita un nombre en el modo PRO.',
        handicapWithoutName: 'Agrega un nombre para conservar este hándicap, o bórralo.',
        nameRepeated: 'Este equipo ya tiene ese nombre. Distínguelos, por ejemplo con «(h)» tras el del hijo.',
    },
};
