import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test tools put Reanimated's own mock in its place, and that lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: jest.fn(() => false),
}));

// Jest takes the CommonJS build, whose gestures Babel cannot make worklets of. This is the entry that a phone gets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);
