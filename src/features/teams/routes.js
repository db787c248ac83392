import { JoinTeamScreen } from './screens/JoinTeamScreen';
import { TeamFormScreen } from './screens/TeamFormScreen';
import { TeamScreen } from './screens/TeamScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export const teamRoutes = [
  { name: 'Teams', component: TeamsScreen, path: 'teams' },
  { name: 'Team', component: TeamScreen, path: 'teams/:teamId' },
  { name: 'TeamForm', component: TeamFormScreen },
  { name: 'JoinTeam', component: JoinTeamScreen, path: 'join/:code' },
];
