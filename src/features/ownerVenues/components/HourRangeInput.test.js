import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { HourRangeInput } from './HourRangeInput';

test.each([
  ['closing moves past midnight', [20, 24], 'Increase Closes', [20, 1]],
  ['closing moves back to midnight', [20, 1], 'Decrease Closes', [20, 24]],
  ['opening pushes closing ahead', [20, 21], 'Increase Opens', [21, 22]],
  ['a range stays within 24 hours', [8, 8], 'Decrease Opens', [7, 7]],
])('%s', async (_, [startHour, endHour], name, expectedHours) => {
  const onChange = jest.fn();
  renderWithProviders(
    <HourRangeInput
      startLabel="Opens"
      endLabel="Closes"
      startHour={startHour}
      endHour={endHour}
      onChange={onChange}
    />,
  );

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(...expectedHours);
});
