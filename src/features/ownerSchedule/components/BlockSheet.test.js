import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { BlockSheet } from './BlockSheet';

// The sheet's animation would otherwise update outside act().
jest.useFakeTimers();

const freeSlot = { key: 'free', status: 'free' };
const bookedSlot = {
  key: 'booked',
  status: 'booked',
  fieldName: 'Field 1',
  start: '2027-01-16T19:00:00+01:00',
  booking: { id: 'booking', customerName: 'Old Boots' },
};

const renderSheet = slots =>
  renderWithProviders(<BlockSheet isVisible slots={slots} />);

test('a booked slot offers its booking instead of a block', async () => {
  renderSheet([bookedSlot]);

  expect(await screen.findByText('Old Boots')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Block \d/)).toBeNull();
});

test('the other slots of a selection can still be blocked', async () => {
  renderSheet([bookedSlot, freeSlot]);

  expect(await screen.findByLabelText('Block 1 other slot')).toBeOnTheScreen();
});

test("a blocked slot's reason is offered for editing", async () => {
  renderSheet([{ status: 'blocked', blockReason: 'Net repair' }]);

  expect(await screen.findByDisplayValue('Net repair')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save reason')).toBeOnTheScreen();
});
