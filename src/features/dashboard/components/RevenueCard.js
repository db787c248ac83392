import { StyleSheet } from 'react-native';
import { Card, Pill, Row, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatDate } from '../../../utils/time';
import { shiftMonth } from '../months';
import { RevenueChart } from './RevenueChart';

function ChangePill({ month, changePct }) {
  const previousMonthName = formatDate(shiftMonth(month, -1), 'MMM');
  const isDecrease = changePct < 0;
  return (
    <Pill
      tone={isDecrease ? 'warning' : 'success'}
      icon={isDecrease ? 'trending-down' : 'trending-up'}
      label={`${isDecrease ? '−' : '+'}${Math.abs(changePct)}% on ${previousMonthName}`}
    />
  );
}

export function RevenueCard({ months, currency, selectedMonth, onSelect }) {
  const latest = months[months.length - 1];
  const selected =
    months.find(({ month }) => month === selectedMonth) ?? latest;
  return (
    <Card>
      <Stack>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text variant="caption" color="muted">
            Revenue · {formatDate(selected.month, 'MMM yyyy')}
          </Text>
          {selected === latest && <Pill label="So far" />}
          {selected.changePct !== null && <ChangePill {...selected} />}
        </Row>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(selected.net, currency)}
        </Text>
      </Stack>
      <RevenueChart
        months={months}
        currency={currency}
        selectedMonth={selected.month}
        onSelect={onSelect}
      />
      <Text variant="detail" color="muted">
        Payments in the app and at the venue, less fees and refunds, each in the
        month it happened. Swipe the chart for earlier months.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: 24 } });
