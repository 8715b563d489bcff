export { PlaysScreen as default } from '../../../src/screens/PlaysScreen';
