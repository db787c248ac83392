import { MatchesScreen } from './screens/MatchesScreen';
import { MatchScreen } from './screens/MatchScreen';

export const matchRoutes = [
  { name: 'Matches', component: MatchesScreen, path: 'matches' },
  { name: 'Match', component: MatchScreen, path: 'matches/:matchId' },
];
