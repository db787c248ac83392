import { CelebrationScreen } from './screens/CelebrationScreen';
import { FixtureResultScreen } from './screens/FixtureResultScreen';
import { FixtureScheduleScreen } from './screens/FixtureScheduleScreen';
import { RoundScheduleScreen } from './screens/RoundScheduleScreen';
import { TournamentFormScreen } from './screens/TournamentFormScreen';
import { TournamentManagementScreen } from './screens/TournamentManagementScreen';
import { TournamentScreen } from './screens/TournamentScreen';

export const tournamentRoutes = [
  {
    name: 'Tournament',
    component: TournamentScreen,
    path: 'tournaments/:tournamentId',
  },
  {
    name: 'Celebration',
    component: CelebrationScreen,
    path: 'tournaments/:tournamentId/celebration',
  },
  { name: 'TournamentForm', component: TournamentFormScreen },
  { name: 'TournamentManagement', component: TournamentManagementScreen },
  { name: 'RoundSchedule', component: RoundScheduleScreen },
  { name: 'FixtureSchedule', component: FixtureScheduleScreen },
  { name: 'FixtureResult', component: FixtureResultScreen },
];
