export { TeamsScreen as default } from '../../src/screens/TeamsScreen';
