import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Stack, Text } from '../../../components';

export function Spinner({ message }) {
  return (
    <Stack fill gap="md" align="center" style={styles.container}>
      <ActivityIndicator aria-label={message} size={36} />
      <Text color="muted">{message}…</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
