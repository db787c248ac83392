import { useNavigation } from '@react-navigation/native';
import { LinkCard } from '../../../components';
import { Crest } from '../../teams/components/Crest';
import { useBookingMatch } from '../useBookingMatch';

/** Links a booking to its match. Renders nothing unless the booking is confirmed or completed. */
export function BookingMatchCard({ booking }) {
  const navigation = useNavigation();
  const match = useBookingMatch(booking);
  if (!match || booking.status === 'cancelled') {
    return null;
  }
  return (
    <LinkCard
      icon="soccer"
      leading={match.homeTeam && <Crest team={match.homeTeam} />}
      title={match.title}
      subtitle="See the match and line-up"
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
}
