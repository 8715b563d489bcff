export { NewMatchScreen as default } from '../../src/screens/NewMatchScreen';
