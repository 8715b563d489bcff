import type { settings as english } from '../en/settings';

export const settings: typeof english = {
    language: 'Idioma',
    screen: 'Pantalla',
    appearance: { label: 'Apariencia', light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
    keepAwake: { label: 'Mantener la pantalla encendida', detail: 'Durante el partido, para que suenen las campanas.' },
    bells: 'Campanas y pitidos',
    sound: { label: 'Sonido', detail: 'Cada campana también destella en la pantalla.' },
    about: {
        title: 'Acerca de',
        version: 'Campana, versión %{version}',
        privacy: 'Privacidad',
        privacyStatement:
            'Campana no tiene cuentas, no recopila datos y nunca usa internet. Tus partidos quedan en este teléfono hasta que los compartas. La copia de seguridad propia de un iPhone los incluye.',
    },
    defaults: {
        title: 'Partidos nuevos',
        detail: 'Un partido nuevo empieza con estos valores. Los ya creados conservan los suyos.',
    },
};
