import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { MatchCard } from './MatchCard';

const match = {
  id: 'match-1',
  status: 'finished',
  start: '2027-01-16T19:00:00+01:00',
  homeTeam: { name: 'North Wolves', color: 'blue' },
  awayTeam: { name: 'Río Rovers', color: 'red' },
  homeScore: 3,
  awayScore: 1,
};

test.each([
  ['confirmed', '3–1'],
  ['reported', 'VS'],
])('a %s result shows as "%s"', async (resultStatus, expectedText) => {
  renderWithProviders(<MatchCard match={{ ...match, resultStatus }} />);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an unscheduled fixture shows no time', async () => {
  renderWithProviders(
    <MatchCard match={{ ...match, status: 'unscheduled', start: null }} />,
  );

  expect(await screen.findByText('Date to be set')).toBeVisible();
});
