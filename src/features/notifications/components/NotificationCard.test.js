import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { NotificationCard } from './NotificationCard';

const notification = {
  kind: 'payment',
  title: 'Payment confirmed',
  body: 'You paid €48.60.',
  createdAt: '2027-01-10T10:00:00Z',
  readAt: null,
};

test('an unread notification is announced as unread', async () => {
  renderWithProviders(
    <NotificationCard notification={notification} onPress={jest.fn()} />,
  );

  expect(await screen.findByRole('button', { name: /^Unread/ })).toBeVisible();
});
