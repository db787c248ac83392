import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Photo,
  Pill,
  Row,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { FORMAT_LABELS, SURFACE_LABELS } from '../../fields/fieldLabels';

const ACTIONS = [
  { label: 'Edit', routeName: 'FieldForm' },
  { label: 'Photos', routeName: 'FieldPhotos' },
  { label: 'Prices', routeName: 'PricingRules' },
];

export function OwnerFieldCard({ field, currency }) {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Photo
        hasScrim
        image={field.photos[0]}
        fallbackKey={field.id}
        style={styles.photo}
      >
        <Row justify="space-between">
          {field.isActive ? (
            <Pill tone="success" icon="check" label="Active" />
          ) : (
            <Pill tone="warning" icon="pause" label="Inactive" />
          )}
          {field.rating !== null && (
            <Pill
              tone="overlay"
              icon="star"
              iconColor="primary"
              label={`${field.rating.toFixed(1)} (${field.ratingCount})`}
            />
          )}
        </Row>
        <Row align="flex-end">
          <Stack fill>
            <Text variant="heading" color="onDark" role="heading">
              {field.name}
            </Text>
            <Text variant="detail" color="onDark">
              {joinDetails(
                FORMAT_LABELS[field.format],
                SURFACE_LABELS[field.surface],
              )}
            </Text>
          </Stack>
          <Stack align="flex-end">
            <Text variant="heading" color="primary">
              {formatShortMoney(field.basePrice, currency)}
            </Text>
            <Text variant="detail" color="onDark">
              per hour
            </Text>
          </Stack>
        </Row>
      </Photo>
      <Row wrap style={styles.actions}>
        {ACTIONS.map(({ label, routeName }) => (
          <Button
            key={label}
            isCompact
            variant="secondary"
            label={label}
            aria-label={`${label}: ${field.name}`}
            onPress={() =>
              navigation.navigate(routeName, { fieldId: field.id })
            }
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    minHeight: 150,
    justifyContent: 'space-between',
    gap: spacing.xxxl,
    padding: spacing.md,
  },
  actions: { padding: spacing.md },
  action: { flexGrow: 1 },
});
