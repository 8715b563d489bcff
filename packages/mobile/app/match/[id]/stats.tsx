export { StatsScreen as default } from '../../../src/screens/StatsScreen';
