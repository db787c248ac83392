import { useNavigation } from '@react-navigation/native';
import { useGetChallengeOfBookingQuery } from '../../../api';
import { LinkCard } from '../../../components';
import { describeParticipation } from '../challengeLabels';

/** Links a booking to its challenge. Renders nothing for any other booking. */
export function BookingChallengeCard({ booking }) {
  const navigation = useNavigation();
  const challenge = useGetChallengeOfBookingQuery(
    { bookingId: booking.id },
    { skip: booking.source !== 'challenge' },
  ).currentData;
  if (!challenge) {
    return null;
  }
  return (
    <LinkCard
      icon="sword-cross"
      title="See the challenge"
      subtitle={describeParticipation(challenge)}
      onPress={() =>
        navigation.navigate('Challenge', { challengeId: challenge.id })
      }
    />
  );
}
