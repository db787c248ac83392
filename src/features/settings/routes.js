import { BlockedPlayersScreen } from '../safety/screens/BlockedPlayersScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeletionCodeScreen } from './screens/DeletionCodeScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
  {
    name: 'BlockedPlayers',
    component: BlockedPlayersScreen,
    path: 'settings/blocked-players',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
  { name: 'DeletionCode', component: DeletionCodeScreen },
];
