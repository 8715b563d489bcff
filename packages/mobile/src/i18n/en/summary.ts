export const summary = {
    undoGoldenGoal: 'Undo golden goal',
    player: {
        choose: 'Choose a player',
        optional: 'Optional',
        addPlayers: 'Add the players',
        noPlayers: 'The line-ups are empty',
        nobody: 'Name no one',
    },
    observationsHint: 'The ground, the weather, incidents: whatever belongs in the record.',
    reopen: {
        label: 'Reopen match',
        title: 'Reopen this match?',
        message: 'Chukker %{number} comes back paused. Every play is kept.',
        confirm: 'Reopen',
    },
    shareImage: 'Share image',
    sharePdf: 'Share PDF',
    shareText: 'Share as text',
    shareTextDetail: 'The result in a few lines, for a chat',
    progression: 'Progression',
    preview: { title: 'Record', open: 'Preview the record', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
    shareFailed: 'Could not create the record, try again',
};
