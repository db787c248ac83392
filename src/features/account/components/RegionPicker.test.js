import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { RegionPicker } from './RegionPicker';

jest.useFakeTimers();

const CITIES = ['Bilbao', 'Cádiz', 'Gijón', 'León', 'Madrid', 'Málaga', 'Vigo'];
const regions = CITIES.map(city => ({ id: city, name: 'Centre', city }));

test('the search ignores case, accents and spaces', () => {
  renderWithProviders(<RegionPicker regions={regions} />);

  fireEvent.changeText(screen.getByLabelText('Search cities'), ' MALAGA ');

  expect(screen.getByRole('radio')).toHaveTextContent(/Málaga/);
});

test('a selected region past the cut stays visible', () => {
  renderWithProviders(<RegionPicker regions={regions} selectedId="Vigo" />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Vigo/,
  );
});
