export { GuideScreen as default } from '../src/screens/GuideScreen';
