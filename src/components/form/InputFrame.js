import { Stack } from '../Stack';
import { Text } from '../Text';

/** A label above an input, and its error or hint below. */
export function InputFrame({ label, hint, error, children }) {
  return (
    <Stack gap="sm">
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error || hint ? (
        <Text
          variant="detail"
          color={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}
