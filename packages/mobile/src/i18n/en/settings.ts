export const settings = {
    language: 'Language',
    screen: 'Screen',
    appearance: { label: 'Appearance', light: 'Light', dark: 'Dark', system: 'System' },
    keepAwake: { label: 'Keep screen awake', detail: 'During a match, so that the bells can ring.' },
    bells: 'Bells and beeps',
    sound: { label: 'Sound', detail: 'Each bell also flashes on screen.' },
    about: {
        title: 'About',
        version: 'Campana, version %{version}',
        privacy: 'Privacy',
        privacyStatement:
            'Campana has no accounts, collects nothing and never uses the internet. Your matches stay on this phone until you share them. An iPhone’s own backup includes them.',
    },
    defaults: { title: 'New matches', detail: 'A new match starts with these. Those already created keep their own.' },
};
