import { StyleSheet } from 'react-native';
import { Card, Icon, Pill, Row, Stack, Text } from '../../../components';
import { radii, spacing } from '../../../theme';
import { formatCount, formatDistance, joinDetails } from '../../../utils/text';
import { FORMAT_LABELS, SURFACE_LABELS } from '../fieldLabels';

function Rating({ rating, ratingCount }) {
  if (!rating) {
    return (
      <Text variant="detail" color="muted">
        No ratings yet
      </Text>
    );
  }
  return (
    <Row
      accessible
      role="img"
      aria-label={`${rating.toFixed(1)} of 5 stars from ${formatCount(ratingCount, 'rating')}`}
      gap="xs"
    >
      <Icon name="star" size={16} color="accent" />
      <Text variant="label">{rating.toFixed(1)}</Text>
      <Text variant="label" color="muted">
        ({ratingCount})
      </Text>
    </Row>
  );
}

/** `distanceKm` is optional, and is a string when it comes from a link. */
export function FieldSummary({ field, distanceKm }) {
  const distance = Number(distanceKm);
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Row>
          <Stack fill>
            <Text variant="heading" role="heading">
              {field.name}
            </Text>
          </Stack>
          <Rating rating={field.rating} ratingCount={field.ratingCount} />
        </Row>
        <Text color="muted">
          {joinDetails(
            field.complex.name,
            distance >= 0 && formatDistance(distance),
          )}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        <Pill tone="accent" label={FORMAT_LABELS[field.format]} />
        <Pill label={SURFACE_LABELS[field.surface]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, borderRadius: radii.xl },
});
