export const handicap = {
    title: 'Handicap start',
    startsWith: { one: '%{team} starts with %{goals} goal', other: '%{team} starts with %{goals} goals' },
    level: 'The teams start level',
    missing: 'Enter all eight handicaps, or tap to type it',
    notSet: 'Not set, so the score leaves it out',
    missingNotice: 'This match is on handicap, but has no start yet.',
    set: 'Set start',
    explanation: 'The team with the lower handicap gets the difference × chukkers ÷ 6. Any fraction counts as half a goal.',
    receivingTeam: 'Team that gets the start',
    goals: 'Goals',
    invalid: 'Enter 0 to %{max} goals, whole or half, such as 2 or 2.5.',
    useLineups: 'Use the line-ups',
};
