import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { AccountContext } from '../../account/useAccount';
import { MessageList } from './MessageList';

test('1,000 messages mount only the first window', () => {
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    key: String(index),
    message: {
      text: `Message ${index}`,
      createdAt: '2027-01-16T19:00:00+01:00',
      sender: { id: 'marta', nickname: 'Marta' },
    },
  }));

  renderWithProviders(
    <AccountContext value={{ id: 'dani' }}>
      <MessageList query={{}} rows={rows} />
    </AccountContext>,
  );

  expect(screen.getAllByText(/^Message \d+/)).toHaveLength(20);
});
