import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { SettlementLineCard } from './SettlementLineCard';

const line = {
  kind: 'deposit',
  customerName: 'Dani',
  fieldName: 'Field 1',
  bookingStart: '2027-01-16T19:00:00+01:00',
  paidAt: '2026-12-30T10:00:00+01:00',
};

test.each([
  ['€48.60 paid · €12.00 fee', { gross: 4860, fee: 1200, net: 3660 }],
  ['€48.60 paid · €48.60 refunded', { gross: 4860, refund: 4860, net: 0 }],
  [
    '€48.60 refunded · €12.00 fee returned',
    { gross: 0, fee: -1200, refund: 4860, net: -3660 },
  ],
])('a line explains its net as "%s"', async (expectedText, amounts) => {
  renderWithProviders(
    <SettlementLineCard line={{ ...line, ...amounts }} currency="EUR" />,
  );

  expect(await screen.findByText(expectedText)).toBeVisible();
});
