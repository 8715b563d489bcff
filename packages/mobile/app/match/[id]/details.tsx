export { MatchDetailsScreen as default } from '../../../src/screens/MatchDetailsScreen';
