import { StatTiles } from '../../../components';
import { formatShortMoney } from '../../../utils/money';
import { RepaymentCard } from './RepaymentCard';

/** Renders nothing if the closure cancels nothing. */
export function ClosureImpactCard({ impact }) {
  const { bookingCount, holdCount, bookedAmount, currency } = impact;
  if (bookingCount + holdCount === 0) {
    return null;
  }
  const stats = [
    { label: bookingCount === 1 ? 'Booking' : 'Bookings', value: bookingCount },
    holdCount > 0 && { label: 'On hold', value: holdCount },
    { label: 'Booked value', value: formatShortMoney(bookedAmount, currency) },
  ];
  return (
    <>
      <StatTiles stats={stats.filter(Boolean)} />
      <RepaymentCard {...impact} />
    </>
  );
}
