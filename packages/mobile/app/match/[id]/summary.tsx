export { SummaryScreen as default } from '../../../src/screens/SummaryScreen';
