export { LiveScreen as default } from '../../../src/screens/LiveScreen';
