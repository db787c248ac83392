import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { CelebrationPoster } from './CelebrationPoster';

test("a knockout champion's wins include shoot-outs", async () => {
  const champion = {
    team: { id: 'wolves', name: 'North Wolves', color: 'blue' },
    matchCount: 3,
    winCount: 2,
    goalsFor: 7,
    goalsAgainst: 4,
  };
  const celebration = {
    name: 'Winter Cup',
    format: 'knockout',
    champions: [champion],
    runnersUp: [],
    topScorers: [],
  };

  renderWithProviders(<CelebrationPoster celebration={celebration} />);

  expect(await screen.findByText('3')).toBeVisible();
  expect(screen.queryByText('2')).toBeNull();
});
