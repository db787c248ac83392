import {
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  Text,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { SignOutRow } from '../../account/components/SignOutRow';
import { useAccount } from '../../account/useAccount';
import { ExportDataRow } from '../components/ExportDataRow';
import { HelpLinks } from '../components/HelpLinks';
import { RegionRow } from '../components/RegionRow';
import { SettingsGroup } from '../components/SettingsGroup';
import { ThemePicker } from '../components/ThemePicker';

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const { role } = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <SettingsGroup title="Theme" isBare>
          <ThemePicker />
        </SettingsGroup>
        <SettingsGroup title="Preferences">
          <ListRow
            icon="bell-outline"
            title="Notifications"
            subtitle="Push alerts on this account"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <RegionRow />
          {role === 'player' && (
            <ListRow
              icon="calendar-sync"
              title="Calendar"
              subtitle="Subscribe to your matches"
              onPress={() => navigation.navigate('CalendarSubscription')}
            />
          )}
          {role === 'player' && (
            <ListRow
              icon="account-cancel-outline"
              title="Blocked players"
              subtitle="See and undo your blocks"
              onPress={() => navigation.navigate('BlockedPlayers')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title="Help and legal">
          <HelpLinks />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <ExportDataRow />
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete my account"
            subtitle="See what goes and what stays"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
        <Text variant="detail" color="muted" align="center">
          Kickslot {appVersion}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
