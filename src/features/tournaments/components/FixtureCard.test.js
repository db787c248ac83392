import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { FixtureCard } from './FixtureCard';

function renderFixture(values) {
  const match = {
    status: 'finished',
    resultStatus: 'confirmed',
    start: '2027-01-16T19:00:00+01:00',
    homeTeam: { id: 'home', name: 'North Wolves', color: 'blue' },
    awayTeam: { id: 'away', name: 'Río Rovers', color: 'red' },
    homeScore: 2,
    awayScore: 2,
    homeShootoutScore: null,
    awayShootoutScore: null,
    ...values,
  };
  renderWithProviders(
    <FixtureCard
      tournament={{ ownTeams: [] }}
      fixture={{ match, absence: null, winnerTeamId: null }}
    />,
  );
}

test('a shoot-out score follows the score', async () => {
  renderFixture({ homeShootoutScore: 4, awayShootoutScore: 3 });

  expect(await screen.findByText('2 (4)')).toBeVisible();
});

test('an unconfirmed score is not shown', async () => {
  renderFixture({ resultStatus: 'disputed' });

  expect(await screen.findByText('Disputed')).toBeVisible();
  expect(screen.queryByText('2')).toBeNull();
});

test('an upcoming match shows its kick-off', async () => {
  renderFixture({ status: 'scheduled', resultStatus: 'none' });

  expect(await screen.findByText('19:00')).toBeVisible();
});

test('a team with a bye goes straight through', async () => {
  renderFixture({ status: 'cancelled', resultStatus: 'none', awayTeam: null });

  expect(await screen.findByText('Straight through')).toBeVisible();
});

test.each([
  ['cancelled', 'Bye'],
  ['unscheduled', 'To be decided'],
])('a missing team of a %s tie reads "%s"', async (status, expectedText) => {
  renderFixture({ status, resultStatus: 'none', awayTeam: null, start: null });

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});
