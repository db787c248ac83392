import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { AccountContext } from '../../account/useAccount';
import { MembershipSection } from './MembershipSection';

function renderSection(values) {
  const team = {
    id: 'team-1',
    name: 'North Wolves',
    relation: 'none',
    memberCount: 7,
    maxMemberCount: 30,
    ...values,
  };
  renderWithProviders(
    <AccountContext value={{ id: 'user-1' }}>
      <MembershipSection team={team} />
    </AccountContext>,
  );
}

test.each([
  [{ canRequestToJoin: true }, 'Ask to join'],
  [{ relation: 'invited' }, 'Accept North Wolves'],
  [{ relation: 'requested' }, 'Withdraw request'],
  [{ relation: 'captain' }, 'Invite players'],
])('a team with %j offers "%s"', async (values, name) => {
  renderSection(values);

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('a full team explains why it takes no request', async () => {
  renderSection({ memberCount: 30 });

  expect(await screen.findByText(/This team is full/)).toBeVisible();
});
