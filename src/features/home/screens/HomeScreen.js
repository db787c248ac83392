import {
  CardSkeleton,
  QueryState,
  SavedAtNote,
  Screen,
  ScreenBody,
  SectionHeader,
  TabHeader,
} from '../../../components';
import { useAccount } from '../../account/useAccount';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { TeamsButton } from '../../teams/components/TeamsButton';
import { usePendingCelebration } from '../../tournaments/usePendingCelebration';
import { HomeSections } from '../components/HomeSections';
import { ShortcutGrid } from '../components/ShortcutGrid';
import { useHome } from '../useHome';

function getGreeting(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Morning';
  }
  return hour >= 12 && hour < 18 ? 'Afternoon' : 'Evening';
}

export function HomeScreen() {
  const { nickname, region } = useAccount();
  const query = useHome();
  const home = query.currentData;
  usePendingCelebration(query.data?.celebrationTournamentId);

  return (
    <Screen>
      <TabHeader
        eyebrow={region.name}
        eyebrowIcon="map-marker"
        title={`${getGreeting(new Date().getHours())}, ${nickname.split(' ')[0]}`}
      >
        <TeamsButton
          inboxCount={home?.teamInboxCount}
          unreadCount={home?.unreadMessageCount}
        />
        <NotificationsButton unreadCount={home?.unreadNotificationCount} />
      </TabHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<CardSkeleton count={2} />}>
          {() => <HomeSections home={home} />}
        </QueryState>
        <SectionHeader icon="lightning-bolt" title="Shortcuts" />
        <ShortcutGrid />
        <SavedAtNote query={query} />
      </ScreenBody>
    </Screen>
  );
}
