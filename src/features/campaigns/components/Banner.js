import { StyleSheet } from 'react-native';
import { Photo, Pill, Stack, Text } from '../../../components';
import { radii, spacing } from '../../../theme';

// Keeps the text clear of the carousel's page dots.
const PAGE_DOTS_WIDTH = 84;

/** A campaign as players see it. The owner's list and preview show the same component. */
export function Banner({ image, headline, targetName, style }) {
  return (
    <Photo hasScrim image={image} style={[styles.banner, style]}>
      <Pill label="Sponsored" tone="overlay" style={styles.pill} />
      <Stack>
        <Text variant="heading" color="onDark" numberOfLines={2}>
          {headline}
        </Text>
        <Text
          variant="detail"
          color="onDark"
          numberOfLines={1}
          style={styles.targetName}
        >
          {targetName}
        </Text>
      </Stack>
    </Photo>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 124,
    padding: 14,
    borderRadius: radii.xl,
  },
  pill: { alignSelf: 'flex-start' },
  targetName: { marginRight: PAGE_DOTS_WIDTH },
});
