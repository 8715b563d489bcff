import type { settings as english } from '../en/settings';

export const settings: typeof english = {
    language: 'Idioma',
    screen: 'Pantalla',
    appearance: { label: 'Apariencia', light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
    keepAwake: { label: 'Mantener la pantalla encendida', detail: 'Durante el partido, para que suenen las campanas.' },
    bells: 'Campanas y pitidos',
    sound: { label: 'Sonido', detail: 'Cada campana también destella en la pantalla.' },
    defaults: {
        title: 'Partidos nuevos',
        detail: 'Un partido nuevo empieza con estos valores. Los ya creados conservan los suyos.',
    },
};
