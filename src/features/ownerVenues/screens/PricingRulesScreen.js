import { useNavigation } from '@react-navigation/native';
import { useGetPricePreviewQuery } from '../../../api';
import {
  Card,
  CardSkeleton,
  Icon,
  QueryState,
  Row,
  ScreenBody,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { PriceRuleList } from '../components/PriceRuleList';
import { VenueScreen } from '../components/VenueScreen';
import { WeekPreview } from '../components/WeekPreview';

function PricingRules({ field, currency, onRefresh }) {
  const navigation = useNavigation();
  const previewQuery = useGetPricePreviewQuery({ fieldId: field.id });
  return (
    <ScreenBody
      onRefresh={() => Promise.all([onRefresh(), previewQuery.refetch()])}
    >
      <Card
        accessibilityHint="Edits the field"
        onPress={() => navigation.navigate('FieldForm', { fieldId: field.id })}
      >
        <Row>
          <Stack fill>
            <Text variant="caption" color="muted">
              Base price per hour
            </Text>
            <Text variant="title">
              {formatMoney(field.basePrice, currency)}
            </Text>
          </Stack>
          <Icon name="pencil-outline" color="muted" />
        </Row>
      </Card>
      <SectionHeader icon="tag-outline" title="Rules" />
      <Text color="muted">
        {field.priceRules.length > 0
          ? 'Where rules overlap, the first in the list applies. Existing bookings keep their price.'
          : 'Every hour costs the base price. Add a rule to charge more at busy times, or less at quiet ones.'}
      </Text>
      <PriceRuleList
        field={field}
        unusedRuleIndexes={previewQuery.currentData?.unusedRuleIndexes ?? []}
      />
      <SectionHeader icon="calendar-week" title="Your week" />
      <QueryState query={previewQuery} skeleton={<CardSkeleton />}>
        {({ days, feePct }) => (
          <>
            <Text color="muted">
              What you earn per hour, and what players pay with the {feePct}%
              management fee.
            </Text>
            <WeekPreview
              days={days}
              basePrice={field.basePrice}
              currency={currency}
            />
          </>
        )}
      </QueryState>
    </ScreenBody>
  );
}

export function PricingRulesScreen({ route }) {
  return (
    <VenueScreen title="Prices" fieldId={route.params.fieldId}>
      {({ complex, field, refetch }) => (
        <PricingRules
          field={field}
          currency={complex.currency}
          onRefresh={refetch}
        />
      )}
    </VenueScreen>
  );
}
