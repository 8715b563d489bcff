export { TournamentsScreen as default } from '../../src/screens/TournamentsScreen';
