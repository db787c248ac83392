import { StyleSheet, View } from 'react-native';
import { Photo, Pill, Stack, Text } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';

const SPONSORED_PILL = { label: 'Sponsored', tone: 'overlay' };

/** A campaign as players see it. `trailingWidth` is kept clear after `targetName`. */
export function Banner({
  image,
  headline,
  targetName,
  pillProps = SPONSORED_PILL,
  trailingWidth,
  style,
}) {
  const styles = useStyles();
  return (
    <Photo hasScrim image={image} style={[styles.banner, style]}>
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <Pill {...pillProps} style={styles.pill} />
      <Stack>
        <Text variant="heading" color="onDark" numberOfLines={3}>
          {headline}
        </Text>
        <Text
          variant="detail"
          color="onDark"
          numberOfLines={2}
          style={{ marginRight: trailingWidth }}
        >
          {targetName}
        </Text>
      </Stack>
    </Photo>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: 124,
    padding: 14,
    borderRadius: radii.xl,
  },
  // A long headline starts above the scrim's dark part, and the photo may be bright.
  shade: { backgroundColor: colors.scrim, opacity: 0.25 },
  pill: { alignSelf: 'flex-start' },
}));
