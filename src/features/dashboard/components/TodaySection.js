import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  CardSkeleton,
  Pill,
  QueryState,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatTime } from '../../../utils/time';

const COLLAPSED_BOOKING_COUNT = 4;

function TodayBookingCard({ booking, currency }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('OwnerBooking', { bookingId: booking.id })
      }
    >
      <Row gap="md">
        <Text variant="section" style={styles.time}>
          {formatTime(booking.start)}
        </Text>
        <Row fill wrap gap="xs" justify="space-between">
          <Stack style={styles.customer}>
            <Text variant="row" numberOfLines={1}>
              {booking.customerName}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={1}>
              {joinDetails(booking.fieldName, booking.isWeekly && 'weekly')}
            </Text>
          </Stack>
          {booking.balance > 0 ? (
            <Pill
              tone="warning"
              label={`${formatMoney(booking.balance, currency)} due`}
            />
          ) : (
            <Pill tone="success" label="Paid" />
          )}
        </Row>
      </Row>
    </Card>
  );
}

function TodayBookings({ bookings, totalBalance, currency }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // Collapsed, the list skips the bookings that need nothing more.
  const openBookings = bookings
    .filter(({ isFinished, balance }) => !isFinished || balance > 0)
    .slice(0, COLLAPSED_BOOKING_COUNT);
  const shownBookings = isExpanded ? bookings : openBookings;
  if (bookings.length === 0) {
    return (
      <Card>
        <Stack>
          <Text variant="row">No bookings today</Text>
          <Text variant="detail" color="muted">
            Add phone and walk-in customers in Schedule.
          </Text>
        </Stack>
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      <Text color="muted">
        {formatCount(bookings.length, 'booking')} ·{' '}
        {totalBalance > 0
          ? `${formatMoney(totalBalance, currency)} still to collect`
          : 'all paid'}
      </Text>
      {shownBookings.map(booking => (
        <TodayBookingCard
          key={booking.id}
          booking={booking}
          currency={currency}
        />
      ))}
      {bookings.length > openBookings.length && (
        <Button
          isCompact
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${bookings.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Stack>
  );
}

export function TodaySection({ query, currency }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Today"
        icon="calendar-today"
        actionLabel="Schedule"
        onAction={() => navigation.navigate('Schedule')}
      />
      <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
        {today => <TodayBookings {...today} currency={currency} />}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  customer: { flexShrink: 1 },
});
