import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { ReplyButtons } from './ReplyButtons';

test('only the current reply is checked', async () => {
  renderWithProviders(<ReplyButtons matchId="match-1" reply="out" />);

  expect(await screen.findByRole('radio', { name: 'Out' })).toBeChecked();
  expect(screen.getByRole('radio', { name: "I'm in" })).not.toBeChecked();
});
