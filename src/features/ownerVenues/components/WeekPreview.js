import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { radii, spacing, useColors } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { formatHourRange, formatWeekdays } from '../weeklyHours';

// By the sign of a period's difference from the base price.
const PRICE_LEVELS = {
  1: { background: 'accentTint', color: 'accent', icon: 'arrow-up' },
  0: { background: 'inset', color: 'text' },
  '-1': { background: 'successTint', color: 'success', icon: 'arrow-down' },
};

/** Returns `{weekdays, periods}` for each set of days that have the same periods. */
function groupEqualDays(days) {
  const groupsByKey = new Map();
  days.forEach(({ weekday, periods }) => {
    const key = JSON.stringify(periods);
    const weekdays = [...(groupsByKey.get(key)?.weekdays ?? []), weekday];
    groupsByKey.set(key, { weekdays, periods });
  });
  return [...groupsByKey.values()];
}

function PricePeriod({
  period: { startHour, endHour, price, total },
  basePrice,
  currency,
}) {
  const colors = useColors();
  const { background, color, icon } =
    PRICE_LEVELS[Math.sign(price - basePrice)];
  return (
    <Row
      accessible
      style={[styles.period, { backgroundColor: colors[background] }]}
    >
      <Stack fill>
        <Text>{formatHourRange(startHour, endHour)}</Text>
      </Stack>
      <Stack align="flex-end">
        <Row gap="xs">
          {icon && <Icon name={icon} size={14} color={color} />}
          <Text variant="row" color={color}>
            {formatShortMoney(price, currency)}
          </Text>
        </Row>
        <Text variant="detail" color="muted">
          {formatShortMoney(total, currency)} with fee
        </Text>
      </Stack>
    </Row>
  );
}

export function WeekPreview({ days, basePrice, currency }) {
  return groupEqualDays(days).map(({ weekdays, periods }) => (
    <Card key={weekdays[0]}>
      <Text variant="row">{formatWeekdays(weekdays)}</Text>
      <Stack gap="xs">
        {periods.map(period => (
          <PricePeriod
            key={period.startHour}
            period={period}
            basePrice={basePrice}
            currency={currency}
          />
        ))}
        {periods.length === 0 && <Text color="muted">Closed</Text>}
      </Stack>
    </Card>
  ));
}

const styles = StyleSheet.create({
  period: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
});
