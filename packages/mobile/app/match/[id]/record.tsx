export { RecordScreen as default } from '../../../src/screens/RecordScreen';
