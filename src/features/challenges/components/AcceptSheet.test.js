import { fireEvent, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { AcceptSheet } from './AcceptSheet';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const smallTeamOption = {
  team: { id: 'small', name: 'Old Boots', memberCount: 4 },
  refusalMessage: 'Invite 3 more to accept.',
};
const fullTeamOption = {
  team: { id: 'full', name: 'Río Rovers', memberCount: 7 },
  refusalMessage: null,
};

// The sheet's animation would otherwise update state after a test has ended.
jest.useFakeTimers();

function renderSheet(acceptanceOptions) {
  const challenge = {
    status: 'open',
    team: { name: 'North Wolves' },
    field: { name: 'Field 1', format: 7, complex: { name: 'Arena' } },
    start: '2027-01-16T19:00:00+01:00',
    end: '2027-01-16T20:00:00+01:00',
    currency: 'EUR',
    price: 5005,
    fee: 400,
    opponentHalf: { amount: 2702 },
    acceptanceOptions,
  };
  renderWithProviders(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <AcceptSheet isVisible challenge={challenge} onClose={jest.fn()} />
    </SafeAreaProvider>,
  );
}

test('a team that can accept is preselected, with the amount on the button', async () => {
  renderSheet([smallTeamOption, fullTeamOption]);

  expect(await screen.findByText('Accept and pay €27.02')).toBeTruthy();
});

test('a small roster is explained and cannot accept', async () => {
  renderSheet([smallTeamOption, fullTeamOption]);

  fireEvent.press(await screen.findByText('Old Boots'));

  expect(screen.getByText('Invite 3 more to accept.')).toBeTruthy();
  expect(screen.queryByText(/Accept and pay/)).toBeNull();
});

test('a player who captains no team is offered to create one', async () => {
  renderSheet([]);

  expect(await screen.findByText('Create a team')).toBeTruthy();
});
