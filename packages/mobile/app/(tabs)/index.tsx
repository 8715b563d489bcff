export { MatchesScreen as default } from '../../src/screens/MatchesScreen';
