import { useNavigation } from '@react-navigation/native';
import { useListMyTeamsInfiniteQuery } from '../../../api';
import { ListRow } from '../../../components';
import { useSavedBookings } from '../../bookings/useSavedBookings';
import { describeOwnTeams, describeUpcomingBookings } from '../profileLabels';
import { useAccount } from '../useAccount';

export function PlayerLinks() {
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  const bookingPage = useSavedBookings('upcoming').currentData?.pages[0];
  const teamPage = useListMyTeamsInfiniteQuery().data?.pages[0];
  return (
    <>
      <ListRow
        icon="calendar-check"
        title="My bookings"
        subtitle={describeUpcomingBookings(bookingPage)}
        onPress={() => navigation.navigate('Bookings')}
      />
      <ListRow
        icon="shield-account"
        title="My teams"
        subtitle={describeOwnTeams(teamPage, userId)}
        onPress={() => navigation.navigate('Teams')}
      />
    </>
  );
}
