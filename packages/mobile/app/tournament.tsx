export { TournamentScreen as default } from '../src/screens/TournamentScreen';
