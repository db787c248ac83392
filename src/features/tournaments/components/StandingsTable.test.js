import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { StandingsTable } from './StandingsTable';

const team = { id: 'team-1', name: 'North Wolves', color: 'blue' };

function renderTable(values) {
  const tournament = {
    tieBreak: 'goal_difference',
    standings: [],
    deductions: [],
    entries: [],
    ownTeams: [],
    ...values,
  };
  renderWithProviders(<StandingsTable tournament={tournament} />);
}

test("the organiser's tie-break is stated", async () => {
  renderTable({ tieBreak: 'head_to_head' });

  expect(await screen.findByText(/^Ties: head-to-head points/)).toBeVisible();
});

test('a deduction is shown with its reason', async () => {
  renderTable({ deductions: [{ team, points: 2, reason: 'Unpaid fee' }] });

  expect(
    await screen.findByText(/2 points deducted: Unpaid fee/),
  ).toBeVisible();
});

test('an asterisk marks points after a deduction', async () => {
  renderTable({
    standings: [{ team, position: 1, points: -2, deductedPoints: 2 }],
  });

  expect(await screen.findByText('−2*')).toBeVisible();
});

test('a withdrawal is explained', async () => {
  renderTable({ entries: [{ team, status: 'withdrawn' }] });

  expect(await screen.findByText(/North Wolves withdrew/)).toBeVisible();
});
