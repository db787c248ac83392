import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { RevenueCard } from './RevenueCard';

const months = [
  { month: '2026-12-01', net: 1842000, changePct: -12 },
  { month: '2027-01-01', net: 3660, changePct: null },
];

function renderCard(props) {
  renderWithProviders(
    <RevenueCard months={months} currency="EUR" {...props} />,
  );
}

test('a finished month shows its change on the previous one', async () => {
  renderCard({ selectedMonth: '2026-12-01' });

  expect(await screen.findByText('−12% on Nov')).toBeVisible();
});

test('tapping a bar selects its month', async () => {
  const onSelect = jest.fn();
  renderCard({ selectedMonth: '2027-01-01', onSelect });

  fireEvent.press(await screen.findByLabelText('December 2026: €18,420.00'));

  expect(onSelect).toHaveBeenCalledWith('2026-12-01');
});
