import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { CelebrationPoster } from './CelebrationPoster';

function renderKnockoutPoster(totals) {
  const champion = {
    team: { id: 'wolves', name: 'North Wolves', color: 'blue' },
    goalsFor: 7,
    goalsAgainst: 4,
    ...totals,
  };
  const celebration = {
    name: 'Winter Cup',
    format: 'knockout',
    champions: [champion],
    runnersUp: [],
    topScorers: [],
  };
  renderWithProviders(<CelebrationPoster celebration={celebration} />);
}

test("a knockout champion's wins include shoot-outs", async () => {
  renderKnockoutPoster({ matchCount: 3, winCount: 2 });

  expect(await screen.findByText('3')).toBeVisible();
  expect(screen.queryByText('2')).toBeNull();
});

test('a single win has a singular label', async () => {
  renderKnockoutPoster({ matchCount: 1, winCount: 1 });

  expect(await screen.findByText('Win')).toBeVisible();
});
