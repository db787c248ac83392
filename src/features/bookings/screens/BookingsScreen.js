import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  ScreenHeader,
  Tabs,
} from '../../../components';
import { spacing } from '../../../theme';
import { BookingCard } from '../components/BookingCard';
import { NoBookings } from '../components/NoBookings';
import { useSavedBookings } from '../useSavedBookings';

const GROUP_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'cancelled', label: 'Cancelled' },
];

const EMPTY_STATES = {
  upcoming: <NoBookings />,
  past: (
    <EmptyState
      icon="history"
      title="Nothing played yet"
      message="Bookings move here after the final whistle, with their receipts."
    />
  ),
  cancelled: (
    <EmptyState
      icon="calendar-remove-outline"
      title="No cancellations"
      message="Cancelled bookings and their refunds show up here."
    />
  ),
};

export function BookingsScreen({ navigation }) {
  const [group, setGroup] = useState('upcoming');
  // Every group loads at once, so that each is saved for offline use.
  const queriesByGroup = {
    upcoming: useSavedBookings('upcoming'),
    past: useSavedBookings('past'),
    cancelled: useSavedBookings('cancelled'),
  };
  return (
    <Screen>
      <ScreenHeader title="My bookings">
        <IconButton
          icon="calendar-sync"
          label="Calendar subscription"
          onPress={() => navigation.navigate('CalendarSubscription')}
        />
      </ScreenHeader>
      <Tabs
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
        style={styles.tabs}
      />
      <PaginatedList
        key={group}
        query={queriesByGroup[group]}
        renderItem={booking => <BookingCard booking={booking} />}
        empty={EMPTY_STATES[group]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
