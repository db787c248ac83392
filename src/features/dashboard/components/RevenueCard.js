import { useNavigation } from '@react-navigation/native';
import { Card, ListRow, Pill, Row, Stack, Text } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';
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
  const styles = useStyles();
  const navigation = useNavigation();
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
      <ListRow
        title="Settlement"
        subtitle="Payments, less fees and refunds"
        onPress={() =>
          navigation.navigate('Settlement', { month: selected.month })
        }
        style={styles.settlement}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  titleRow: { minHeight: 24 },
  settlement: {
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
