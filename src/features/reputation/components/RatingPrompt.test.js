import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { RatingPrompt } from './RatingPrompt';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

function renderPrompt(bookingId) {
  const match = { id: 'match', bookingId, start: '2027-01-12T19:00:00+01:00' };
  renderWithProviders(
    <RatingPrompt match={match} secondsLeft={50 * 3600} points={2} />,
  );
}

test('a tapped star opens the rating with that many stars', () => {
  renderPrompt('booking');

  fireEvent.press(screen.getByLabelText('4 stars'));

  expect(mockNavigate).toHaveBeenCalledWith('RateMatch', {
    matchId: 'match',
    stars: 4,
  });
});

test('a match without a booking has no stars', () => {
  renderPrompt(null);

  expect(screen.queryByLabelText('4 stars')).toBeNull();
  expect(screen.getByText('Tuesday · 2 days left · +2 points')).toBeTruthy();
});
