export const guide = {
    title: 'Bells and penalties',
    summary: 'A short guide',
    bells: {
        title: 'Bells',
        listen: 'Listen: %{sound}',
        beep: { name: 'Countdown', meaning: 'One beep a second before each bell.' },
        firstBell: {
            name: 'First bell',
            meaning: 'One stroke. Time is up, but play goes on through the grace. Tap “Close now” at a goal, a foul or a ball out.',
        },
        finalBell: { name: 'Final bell', meaning: 'Two strokes. The chukker is over.' },
    },
    ending: {
        title: 'The end of a match',
        lastChukker: {
            name: 'Last chukker',
            meaning: 'The first bell is final unless the score is tied, or the match is set to always have grace.',
        },
        latePenalty: {
            name: 'A penalty in the last seconds',
            meaning: 'Pause, then tap “Play 5 more seconds” so that it can be taken.',
        },
        goldenGoal: { name: 'Golden goal', meaning: 'In an extra chukker, the first goal wins the match.' },
    },
    penalties: {
        title: 'Penalties',
        p1: 'A goal is awarded to the fouled team.',
        p2: 'A hit from 30 yards.',
        p3: 'A hit from 40 yards.',
        p4: 'A hit from 60 yards.',
        p5a: 'A hit from the spot of the foul.',
        p5b: 'A hit from the centre of the field.',
        p6: 'The safety, or corner: a hit from 60 yards after a defender sends the ball over their own back line.',
        disclaimer: 'Rule books differ. Your tournament’s rules come first.',
    },
};
