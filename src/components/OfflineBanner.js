import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row role="alert" style={[styles.banner, { paddingTop: insets.top + 10 }]}>
      <Icon name="wifi-off" size={18} color="primary" />
      <Stack fill>
        <Text variant="tag" color="onDark">
          You're offline. Booking, paying and chat are paused.
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    backgroundColor: colors.inverse,
  },
}));
