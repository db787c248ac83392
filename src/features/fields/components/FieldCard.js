import { StyleSheet } from 'react-native';
import {
  Card,
  Photo,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { formatDistance, joinDetails } from '../../../utils/text';
import { FORMAT_LABELS, SURFACE_LABELS } from '../fieldLabels';
import { getHourlyPrices, getLowestPrice } from '../slots';
import { FreeTimes } from './FreeTimes';

function FieldPhoto({ field }) {
  return (
    <Photo image={field.photos[0]} fallbackKey={field.id} style={styles.photo}>
      <Row justify="space-between" align="flex-start">
        <Row wrap gap="xs" style={styles.shrink}>
          <Pill tone="overlay" label={FORMAT_LABELS[field.format]} />
          <Pill tone="overlay" label={SURFACE_LABELS[field.surface]} />
        </Row>
        {field.rating && (
          <Pill
            tone="overlay"
            icon="star"
            iconColor="primary"
            label={field.rating.toFixed(1)}
          />
        )}
      </Row>
    </Photo>
  );
}

function FieldPrice({ field }) {
  return (
    <Text variant="detail" color="muted">
      {new Set(getHourlyPrices(field)).size > 1 && 'from '}
      <Text variant="section">
        {formatShortMoney(getLowestPrice(field), field.currency)}
      </Text>{' '}
      /h
    </Text>
  );
}

/** A search result. `date` is the day that was searched for, if any. `isCompact` omits the photo. */
export function FieldCard({ field, date, isCompact, onPress, onSlotPress }) {
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => onPress()}>
        {!isCompact && <FieldPhoto field={field} />}
        <Stack style={styles.summary}>
          {isCompact && (
            <Text variant="caption" color="accent">
              {joinDetails(
                FORMAT_LABELS[field.format],
                SURFACE_LABELS[field.surface],
              )}
            </Text>
          )}
          <Row align="baseline">
            <Stack fill>
              <Text variant="section" numberOfLines={isCompact ? 1 : undefined}>
                {field.name}
              </Text>
            </Stack>
            <FieldPrice field={field} />
          </Row>
          <Row wrap gap={null} justify="space-between" style={styles.details}>
            <Text variant="detail" color="muted" style={styles.shrink}>
              {joinDetails(
                field.complex.name,
                formatDistance(field.distanceKm),
              )}
            </Text>
            <Text variant="detail" color="muted">
              {field.depositPct}% deposit · +{field.feePct}% fee
            </Text>
          </Row>
        </Stack>
      </Touchable>
      <FreeTimes field={field} date={date} onPress={onSlotPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards in the map's row share one height.
  card: { flexGrow: 1, justifyContent: 'space-between' },
  photo: { height: 120, padding: 10 },
  details: { columnGap: spacing.md },
  shrink: { flexShrink: 1 },
  summary: {
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
