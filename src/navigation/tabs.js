import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { ChallengesScreen } from '../features/challenges/screens/ChallengesScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { FieldSearchScreen } from '../features/fields/screens/FieldSearchScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { ScheduleScreen } from '../features/ownerSchedule/screens/ScheduleScreen';
import { OwnerFieldsScreen } from '../features/ownerVenues/screens/OwnerFieldsScreen';
import { LeaguesScreen } from '../features/tournaments/screens/LeaguesScreen';

const leaguesTab = {
  name: 'Leagues',
  component: LeaguesScreen,
  path: 'leagues',
  title: 'Leagues',
  icon: 'trophy',
};

const profileTab = {
  name: 'Profile',
  component: ProfileScreen,
  path: 'profile',
  title: 'Profile',
  icon: 'account-circle',
};

export const playerTabs = [
  { name: 'Home', component: HomeScreen, title: 'Home', icon: 'home' },
  {
    name: 'Fields',
    component: FieldSearchScreen,
    path: 'fields',
    title: 'Fields',
    icon: 'magnify',
  },
  {
    name: 'Challenges',
    component: ChallengesScreen,
    path: 'challenges',
    title: 'Challenges',
    icon: 'sword-cross',
  },
  leaguesTab,
  profileTab,
];

export const ownerTabs = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    path: 'owner/dashboard',
    title: 'Dashboard',
    icon: 'view-dashboard',
  },
  {
    name: 'Schedule',
    component: ScheduleScreen,
    path: 'owner/schedule',
    title: 'Schedule',
    icon: 'calendar-clock',
  },
  {
    name: 'OwnerFields',
    component: OwnerFieldsScreen,
    path: 'owner/fields',
    title: 'Fields',
    icon: 'soccer-field',
  },
  leaguesTab,
  profileTab,
];

export const tabsByRole = {
  player: playerTabs,
  owner: ownerTabs,
  // An admin owns no complex, and works mostly in the back-office.
  admin: [leaguesTab, profileTab],
};
