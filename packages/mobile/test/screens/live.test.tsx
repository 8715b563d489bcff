import { MatchDriver } from '@campana/rules/test/matchDriver';
import { screen } from 'expo-router/testing-library';
import { renderApp, tap, wait } from '../support/renderApp';

const { match } = new MatchDriver({ chukkerSeconds: 60 }).do({ type: 'beginMatch' });
const openLive = () => renderApp(`/match/${match.id}/live`, { matches: [match] });

test('a chukker counts down, beeps, and rings both bells', async () => {
    const { sound, keepAwake } = await openLive();
    expect(screen.getByTestId('clock')).toHaveTextContent('1:00');
    await tap('Start');
    await wait(72);
    expect(screen.getByTestId('clock')).toHaveTextContent('+0:12');
    await wait(18);
    const beeps = Array(10).fill('beep');
    expect(sound.tones).toEqual([...beeps, 'firstBell', ...beeps, 'finalBell']);
    expect(screen.getByTestId('phase')).toHaveTextContent('Ended');
    expect(keepAwake.holds).toBe(1);
});

test('a goal that cannot be saved leaves the score alone, and keeps its time on retry', async () => {
    const { store } = await openLive();
    await tap('Start');
    await wait(5);
    store.failWrites = true;
    await tap(/^Goal A/);
    expect(screen.getByTestId('score-a')).toHaveTextContent('0');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

    store.failWrites = false;
    await wait(10);
    await tap('Retry');
    expect(screen.getByTestId('score-a')).toHaveTextContent('1');
    expect((await store.load(match.id))?.plays).toMatchObject([{ type: 'goal', clockMs: 5000 }]);
    expect(screen.queryByText(/Could not save/)).toBeNull();
});

test('a tick re-renders the clock face only', async () => {
    const getHostElements = (root) => root.findAll(({ type }) => typeof type === 'string');
    await openLive();
    await tap('Start');
    await wait(5);
    // A re-rendered element receives a new props object.
    const previousProps = new Set(getHostElements(screen.root).map(({ props }) => props));
    await wait(1);
    const renderedElements = getHostElements(screen.root).filter(({ props }) => !previousProps.has(props));
    const getLabel = ({ type, props }) => props.testID ?? props.role ?? type;
    expect(screen.getByTestId('clock')).toHaveTextContent('0:54');
    expect(renderedElements.map(getLabel)).toEqual(getHostElements(screen.getByRole('timer')).map(getLabel));
});
