import { useDispatch } from 'react-redux';
import { allTagTypes, api } from '../../../api';
import { Screen, ScreenBody, TabHeader } from '../../../components';
import { useAccount } from '../../account/useAccount';
import { UpcomingBookingsSection } from '../../bookings/components/UpcomingBookingsSection';
import { BannerCarousel } from '../../campaigns/components/BannerCarousel';
import { NearbyChallengesSection } from '../../challenges/components/NearbyChallengesSection';
import { VacanciesSection } from '../../matchDay/components/VacanciesSection';
import { NextMatchSection } from '../../matches/components/NextMatchSection';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { PendingRatingCard } from '../../reputation/components/PendingRatingCard';
import { TeamsButton } from '../../teams/components/TeamsButton';
import { usePendingCelebration } from '../../tournaments/usePendingCelebration';
import { ShortcutGrid } from '../components/ShortcutGrid';

function getGreeting(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Morning';
  }
  return hour >= 12 && hour < 18 ? 'Afternoon' : 'Evening';
}

export function HomeScreen() {
  const dispatch = useDispatch();
  const { nickname, region } = useAccount();
  usePendingCelebration();

  function refreshSections() {
    dispatch(api.util.invalidateTags(allTagTypes));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen>
      <TabHeader
        eyebrow={region.name}
        eyebrowIcon="map-marker"
        title={`${getGreeting(new Date().getHours())}, ${nickname.split(' ')[0]}`}
      >
        <TeamsButton />
        <NotificationsButton />
      </TabHeader>
      <ScreenBody onRefresh={refreshSections}>
        <BannerCarousel />
        <PendingRatingCard />
        <NextMatchSection />
        <UpcomingBookingsSection />
        <NearbyChallengesSection />
        <VacanciesSection />
        <ShortcutGrid />
      </ScreenBody>
    </Screen>
  );
}
