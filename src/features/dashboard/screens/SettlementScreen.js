import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  QueryState,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { useSelectedComplex } from '../../ownerVenues/useComplexes';
import { MonthSettlement } from '../components/MonthSettlement';
import { formatMonthAndYear, getMonth, shiftMonth } from '../months';

function SettlementBrowser({ complex, initialMonth }) {
  const currentMonth = getMonth(complex.today);
  const [month, setMonth] = useState(initialMonth ?? currentMonth);
  return (
    <>
      <Row justify="space-between" style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="section" aria-live="polite">
          {formatMonthAndYear(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          isDisabled={month >= currentMonth}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <MonthSettlement key={month} complex={complex} month={month} />
    </>
  );
}

export function SettlementScreen({ route }) {
  const { query, complex } = useSelectedComplex();
  return (
    <Screen>
      <ScreenHeader title="Settlement" subtitle={complex?.name} />
      <QueryState query={query}>
        {() =>
          complex ? (
            <SettlementBrowser
              complex={complex}
              initialMonth={route.params?.month}
            />
          ) : (
            <EmptyState
              icon="bank-outline"
              title="No complex yet"
              message="Set up your complex in Fields to start taking payments."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
