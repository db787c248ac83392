import axios from 'axios';
import { Chip, Row, Stack, Text } from '../src/components';
import { useAsyncAction } from '../src/hooks/useAsyncAction';
import { useServices } from '../src/services/ServicesContext';
import testLogins from './testLogins.json';

export function TestLogins({ onSignIn }) {
  const { apiBaseUrl } = useServices();
  const [signIn] = useAsyncAction(async email => {
    const response = await axios.post(`${apiBaseUrl}/dev/sign-in`, { email });
    await onSignIn(response.data);
  });
  return (
    <Stack gap="sm">
      <Text variant="caption" color="muted">
        Test logins
      </Text>
      <Row wrap>
        {testLogins.map(({ email, label }) => (
          <Chip key={email} label={label} onPress={() => signIn(email)} />
        ))}
      </Row>
    </Stack>
  );
}
