import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { createDraft } from '../resultDraft';
import { PlayerStatsEditor } from './PlayerStatsEditor';

const createEntry = (nickname, side) => ({
  user: { id: nickname, nickname },
  side,
  isParticipant: true,
});
const MATCH = {
  homeTeam: { name: 'North Wolves' },
  awayTeam: { name: 'Río Rovers' },
  lineUp: [createEntry('Dani', 'home'), createEntry('Kike', 'home')],
};
const RESULT = { homeScore: 1, players: [{ userId: 'Dani', goals: 1 }] };

function renderEditor(props) {
  renderWithProviders(
    <PlayerStatsEditor
      match={MATCH}
      draft={createDraft(MATCH, RESULT, 60)}
      durationMinutes={60}
      initialSide="home"
      onChange={jest.fn()}
      {...props}
    />,
  );
}

test('an amendment cannot assign more goals than the score', () => {
  renderEditor({ lockedSide: 'home' });

  expect(screen.getByLabelText("Increase Kike's goals")).toBeDisabled();
});

test("minutes cannot exceed the match's length", () => {
  renderEditor();

  fireEvent.press(screen.getByText('Minutes'));

  expect(screen.getByLabelText("Increase Dani's minutes")).toBeDisabled();
});

test('a side without players says that only its score counts', () => {
  renderEditor();

  fireEvent.press(screen.getByText('Río Rovers'));

  expect(screen.getByText(/only its score counts/)).toBeTruthy();
});
