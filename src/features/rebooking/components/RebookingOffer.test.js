import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { RebookingOffer } from './RebookingOffer';

const field = { name: 'Field 1', complex: { name: 'Arena' } };
const buildPeriod = (fieldId, hour) => ({
  fieldId,
  start: `2027-01-16T${hour}:00:00+01:00`,
  end: `2027-01-16T${hour + 1}:00:00+01:00`,
});

function renderOffer(periods, handlers) {
  const offer = {
    targetStart: '2027-01-16T19:00:00+01:00',
    isTargetFree: false,
    options: periods.map(period => ({
      ...period,
      total: 16200,
      currency: 'EUR',
    })),
  };
  renderWithProviders(
    <RebookingOffer offer={offer} field={field} {...handlers} />,
  );
}

test('the selected alternative goes to checkout', () => {
  const onBook = jest.fn();
  renderOffer([buildPeriod('a', 18), buildPeriod('b', 20)], { onBook });

  fireEvent.press(screen.getByText('Sat 16 Jan · 20:00'));
  fireEvent.press(screen.getByLabelText('Continue to checkout'));

  expect(onBook).toHaveBeenCalledWith(buildPeriod('b', 20));
});

test('an offer without options leads to the search', () => {
  const onSearch = jest.fn();
  renderOffer([], { onSearch });

  fireEvent.press(screen.getByLabelText('Find another field'));

  expect(onSearch).toHaveBeenCalled();
});
