import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { IconTile, Stack, Text, Touchable } from '../src/components';
import { radii, spacing } from '../src/theme';
import { darkColors } from '../src/theme/colors';
import { darkTheme } from '../src/theme/themes';

const VISIBLE_DURATION_MS = 6000;

/** Stands in for the system notification of a push. A tap opens the push. */
export function PushBanner({ pushService }) {
  const [push, setPush] = useState(null);

  useEffect(
    () =>
      pushService.onMessage(message =>
        setPush(message.wasOpened ? null : message),
      ),
    [pushService],
  );

  useEffect(() => {
    const timer = setTimeout(() => setPush(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) {
    return null;
  }
  return (
    <ThemeProvider theme={darkTheme}>
      <Touchable
        onPress={() => pushService.openPush(push)}
        style={styles.banner}
      >
        <IconTile icon="soccer" />
        <Stack gap="xs" fill>
          <Text variant="row" numberOfLines={1}>
            {push.title}
          </Text>
          <Text color="muted" numberOfLines={2}>
            {push.body}
          </Text>
        </Stack>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: darkColors.inset,
  },
});
