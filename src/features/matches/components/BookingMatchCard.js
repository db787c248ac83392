import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useGetBookingMatchQuery } from '../../../api';
import { Card, ListRow } from '../../../components';
import { Crest } from '../../teams/components/Crest';

/** Links a booking to its match. Renders nothing unless the booking is confirmed or completed. */
export function BookingMatchCard({ booking }) {
  const navigation = useNavigation();
  const { currentData } = useGetBookingMatchQuery(
    { bookingId: booking.id },
    { skip: !['confirmed', 'completed'].includes(booking.status) },
  );
  const match = currentData?.match;
  if (!match) {
    return null;
  }
  return (
    <Card isFlush>
      <ListRow
        icon="soccer"
        leading={match.homeTeam && <Crest team={match.homeTeam} />}
        title={match.title}
        subtitle="See the match and line-up"
        onPress={() => navigation.navigate('Match', { matchId: match.id })}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
