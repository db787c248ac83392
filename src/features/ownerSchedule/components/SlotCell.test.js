import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { SlotCell } from './SlotCell';

const freeSlot = {
  fieldName: 'Field 1',
  start: '2027-01-16T19:00:00+01:00',
  status: 'free',
  isOpen: true,
  price: 15000,
};
const booking = { customerName: 'Old Boots', source: 'front_desk' };

test.each([
  ['Free, €150', {}],
  ['Closed', { isOpen: false }],
  ['On hold, Not paid yet', { status: 'held' }],
  ['Blocked, Net repair', { status: 'blocked', blockReason: 'Net repair' }],
  ['Old Boots, Paid', { booking: { ...booking, balance: 0 } }],
  [
    'Old Boots, Weekly, €113.40 due',
    { booking: { ...booking, balance: 11340, isWeekly: true } },
  ],
])('a slot is announced as "%s"', async (description, overrides) => {
  renderWithProviders(
    <SlotCell slot={{ ...freeSlot, ...overrides }} currency="EUR" />,
  );

  const name = `Field 1 19:00, ${description}`;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});
