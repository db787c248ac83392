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

function FieldTags({ field, tone }) {
  return (
    <Row justify="space-between" align="flex-start" style={styles.tags}>
      <Row wrap gap="xs" style={styles.shrink}>
        <Pill tone={tone} label={FORMAT_LABELS[field.format]} />
        <Pill tone={tone} label={SURFACE_LABELS[field.surface]} />
      </Row>
      {field.rating && (
        <Pill
          tone={tone}
          icon="star"
          iconColor={tone === 'overlay' ? 'primary' : 'accent'}
          label={field.rating.toFixed(1)}
        />
      )}
    </Row>
  );
}

function FieldPrice({ field }) {
  const prices = getHourlyPrices(field);
  return (
    <Stack align="flex-end">
      <Text variant="detail" color="muted">
        {new Set(prices).size > 1 && 'from '}
        <Text variant="section">
          {formatShortMoney(getLowestPrice(field), field.currency)}
        </Text>{' '}
        /h
      </Text>
      <Text variant="detail" color="muted">
        {field.depositPct}% deposit · +{field.feePct}% fee
      </Text>
    </Stack>
  );
}

/** A search result. `date` is the day that was searched for, if any. `isCompact` omits the photo. */
export function FieldCard({ field, date, isCompact, onPress, onSlotPress }) {
  return (
    <Card isFlush>
      <Touchable onPress={() => onPress()}>
        {isCompact ? (
          <FieldTags field={field} tone="neutral" />
        ) : (
          <Photo
            image={field.photos[0]}
            fallbackKey={field.id}
            style={styles.photo}
          >
            <FieldTags field={field} tone="overlay" />
          </Photo>
        )}
        <Row align="flex-start" style={styles.summary}>
          <Stack fill>
            <Text variant="section" numberOfLines={2}>
              {field.name}
            </Text>
            <Text variant="detail" color="muted">
              {joinDetails(
                field.complex.name,
                formatDistance(field.distanceKm),
              )}
            </Text>
          </Stack>
          <FieldPrice field={field} />
        </Row>
      </Touchable>
      <FreeTimes field={field} date={date} onPress={onSlotPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 120 },
  tags: { paddingHorizontal: 10, paddingTop: 10 },
  shrink: { flexShrink: 1 },
  summary: {
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
