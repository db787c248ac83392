import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { TodaySection } from './TodaySection';

const bookings = [
  { customerName: 'Hugo', isFinished: true, balance: 0 },
  { customerName: 'Dani', isFinished: true, balance: 7560 },
].map(booking => ({
  ...booking,
  id: booking.customerName,
  fieldName: 'Field 1',
  start: '2027-01-11T09:00:00+01:00',
}));

function renderSection() {
  const query = { currentData: { bookings, totalBalance: 7560 } };
  renderWithProviders(<TodaySection query={query} currency="EUR" />);
}

test('a finished booking stays listed only while it has a balance', async () => {
  renderSection();

  expect(await screen.findByText('€75.60 due')).toBeVisible();
  expect(screen.queryByText('Hugo')).toBeNull();
});

test('expanding lists every booking', async () => {
  renderSection();

  fireEvent.press(await screen.findByText('Show all 2'));

  expect(screen.getByText('Hugo')).toBeVisible();
});
