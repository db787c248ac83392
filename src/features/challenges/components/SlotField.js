import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  getErrorMessage,
  useGetChallengeQuoteQuery,
  useGetFieldQuery,
} from '../../../api';
import {
  Card,
  InputFrame,
  Notice,
  Photo,
  Pill,
  Row,
  SelectField,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatPeriod } from '../../../utils/time';
import { FORMAT_LABELS, formatFieldName } from '../../fields/fieldLabels';
import { HalfBreakdown } from './HalfBreakdown';

const LABEL = 'Field and time';

function SlotQuote({ period }) {
  const { currentData: quote, error } = useGetChallengeQuoteQuery(period);
  if (quote) {
    return <HalfBreakdown {...quote} halfAmount={quote.posterHalfAmount} />;
  }
  return error ? (
    <Notice tone="warning" message={getErrorMessage(error)} />
  ) : (
    <Skeleton>
      <SkeletonBlock height={132} />
    </Skeleton>
  );
}

function SlotCard({ period, onPress }) {
  const { fieldId } = period;
  const field = useGetFieldQuery({ fieldId }).currentData;
  return (
    <Card isFlush onPress={onPress}>
      <Photo
        hasScrim
        image={field?.photos[0]}
        fallbackKey={fieldId}
        style={styles.photo}
      >
        <Row justify="space-between">
          {field && <Pill tone="overlay" label={FORMAT_LABELS[field.format]} />}
          <Pill icon="pencil-outline" tone="accent" label="Change" />
        </Row>
        <Stack>
          <Text variant="section" color="onDark">
            {formatPeriod(period)}
          </Text>
          {field && <Text color="onDark">{formatFieldName(field)}</Text>}
        </Stack>
      </Photo>
      <Stack gap="sm" style={styles.amounts}>
        <SlotQuote period={period} />
      </Stack>
    </Card>
  );
}

/** Shows the chosen `period`, and opens the field search to change it. */
export function SlotField({ period, error }) {
  const navigation = useNavigation();
  const openSlotSearch = () => navigation.navigate('ChallengeSlotSearch');
  return period ? (
    <InputFrame label={LABEL} error={error}>
      <SlotCard period={period} onPress={openSlotSearch} />
    </InputFrame>
  ) : (
    <SelectField
      label={LABEL}
      icon="calendar-blank-outline"
      placeholder="Pick a slot"
      error={error}
      onPress={openSlotSearch}
    />
  );
}

const styles = StyleSheet.create({
  photo: { gap: spacing.xxl, padding: 14 },
  amounts: { padding: 14 },
});
