import { useGetNotificationPreferencesQuery } from '../../../api';
import {
  Notice,
  QueryState,
  RowSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useAccount } from '../../account/useAccount';
import { NotificationToggle } from '../components/NotificationToggle';
import { SettingsGroup } from '../components/SettingsGroup';
import { NOTIFICATION_KINDS_BY_ROLE } from '../notificationKinds';

export function NotificationSettingsScreen() {
  const { role } = useAccount();
  const query = useGetNotificationPreferencesQuery();
  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <QueryState
        query={query}
        skeleton={
          <ScreenBody>
            <RowSkeleton />
          </ScreenBody>
        }
      >
        {({ mutedKinds }) => (
          <ScreenBody onRefresh={query.refetch}>
            <SettingsGroup title="Push notifications">
              {NOTIFICATION_KINDS_BY_ROLE[role].map(option => (
                <NotificationToggle
                  key={option.kind}
                  {...option}
                  isEnabled={!mutedKinds.includes(option.kind)}
                />
              ))}
            </SettingsGroup>
            <Notice
              tone="neutral"
              message="Everything still shows under the bell. Emails about money and deadlines are always sent."
            />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
