import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { CalendarAppRows } from './CalendarAppRows';

const renderRows = openUrl =>
  renderWithProviders(
    <CalendarAppRows icalendarUrl="webcal://feed" googleUrl="https://google" />,
    { links: { openUrl } },
  );

test('Apple Calendar opens the iCalendar URL on iOS', async () => {
  const openUrl = jest.fn();
  renderRows(openUrl);

  fireEvent.press(screen.getByLabelText('Apple Calendar'));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('webcal://feed'));
});

test('a URL that no app handles shows an error', async () => {
  renderRows(jest.fn().mockRejectedValue(new Error('no handler')));

  fireEvent.press(screen.getByLabelText('Google Calendar'));

  expect(await screen.findByText(/No app on this phone/)).toBeVisible();
});
