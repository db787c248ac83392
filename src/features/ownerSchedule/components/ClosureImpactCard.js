import { Card, StatTiles } from '../../../components';
import { formatShortMoney } from '../../../utils/money';
import { RepaymentRows } from './RepaymentRows';

export function ClosureImpactCard({ impact }) {
  const { bookingCount, holdCount, bookedAmount, currency } = impact;
  const stats = [
    { label: bookingCount === 1 ? 'Booking' : 'Bookings', value: bookingCount },
    holdCount > 0 && { label: 'On hold', value: holdCount },
    { label: 'Booked value', value: formatShortMoney(bookedAmount, currency) },
  ];
  return (
    <>
      <StatTiles stats={stats.filter(Boolean)} />
      <Card>
        <RepaymentRows {...impact} />
      </Card>
    </>
  );
}
