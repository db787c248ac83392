import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { WeekPreview } from './WeekPreview';

const periods = [{ startHour: 8, endHour: 24, price: 10000, total: 10800 }];

test('days with the same prices are shown once', async () => {
  const days = [
    { weekday: 1, periods },
    { weekday: 2, periods: [] },
    { weekday: 3, periods },
  ];

  renderWithProviders(
    <WeekPreview days={days} basePrice={10000} currency="EUR" />,
  );

  expect(await screen.findByText('Mon, Wed')).toBeVisible();
  expect(screen.getAllByText('€108 with fee')).toHaveLength(1);
});
