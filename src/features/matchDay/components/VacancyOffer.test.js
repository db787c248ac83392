import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { VacancyOffer } from './VacancyOffer';

const user = { id: 'user-1', nickname: 'Dani' };
const createRequest = status => ({ user, status, cost: 1000 });

function renderOffer(values) {
  const vacancy = {
    id: 'vacancy-1',
    match: { id: 'match-1', title: 'Friendly match', status: 'scheduled' },
    publisher: user,
    playerCount: 1,
    goalkeeperCount: 1,
    cost: 1000,
    currency: 'EUR',
    ...values,
  };
  renderWithProviders(<VacancyOffer vacancy={vacancy} />);
}

test.each([
  ['Ask to join', {}],
  ['Ask to join', { ownRequest: createRequest('expired') }],
  ['Withdraw request', { ownRequest: createRequest('pending') }],
  ['Leave match', { ownRequest: createRequest('accepted'), isInLineUp: true }],
])('"%s" is offered for %j', async (name, values) => {
  renderOffer(values);

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('the only open position is preselected', async () => {
  renderOffer({});

  expect(
    await screen.findByRole('radio', { name: 'Goalkeeper' }),
  ).toBeChecked();
});

test('a filled vacancy takes no request', async () => {
  renderOffer({ playerCount: 0, goalkeeperCount: 0 });

  expect(await screen.findByText(/no longer needs players/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Ask to join' })).toBeNull();
});
