import { useIsOffline } from '../../../hooks/useIsOffline';
import { UpcomingBookingsSection } from '../../bookings/components/UpcomingBookingsSection';
import { BannerCarousel } from '../../campaigns/components/BannerCarousel';
import { NearbyChallengesSection } from '../../challenges/components/NearbyChallengesSection';
import { VacanciesSection } from '../../matchDay/components/VacanciesSection';
import { NextMatchSection } from '../../matches/components/NextMatchSection';
import { RatingPrompt } from '../../reputation/components/RatingPrompt';

/** @param {{home: import('../../../api/generated/schema').components['schemas']['HomeResponse']}} props */
export function HomeSections({ home }) {
  const isOnline = !useIsOffline();
  const { banners, nextMatch, pendingRatings } = home;
  return (
    <>
      {isOnline && banners.length > 0 && <BannerCarousel banners={banners} />}
      {isOnline && pendingRatings.length > 0 && (
        <RatingPrompt {...pendingRatings[0]} />
      )}
      {nextMatch && <NextMatchSection {...nextMatch} />}
      <UpcomingBookingsSection
        upcomingBookings={home.upcomingBookings.items}
        nextMatchBookingId={nextMatch?.match.bookingId}
      />
      {isOnline && <NearbyChallengesSection challenges={home.challenges} />}
      {isOnline && <VacanciesSection vacancies={home.vacancies} />}
    </>
  );
}
