export { LineupsScreen as default } from '../../../src/screens/LineupsScreen';
