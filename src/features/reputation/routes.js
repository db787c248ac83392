import { EditProfileScreen } from './screens/EditProfileScreen';
import { RankingsScreen } from './screens/RankingsScreen';
import { RateMatchScreen } from './screens/RateMatchScreen';

export const reputationRoutes = [
  { name: 'Rankings', component: RankingsScreen, path: 'rankings' },
  {
    name: 'RateMatch',
    component: RateMatchScreen,
    path: 'matches/:matchId/rate',
  },
  { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
];
