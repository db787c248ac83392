import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { radii, spacing, useColors } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { countHours, formatHourRange, getWeekdayName } from '../weeklyHours';

// By the sign of a period's difference from the base price.
const PRICE_LEVELS = {
  1: { background: 'accentTint', color: 'accent', icon: 'arrow-up' },
  0: { background: 'inset', color: 'text' },
  '-1': { background: 'successTint', color: 'success', icon: 'arrow-down' },
};

function PricePeriod({
  period: { startHour, endHour, price, total },
  basePrice,
  currency,
}) {
  const colors = useColors();
  const { background, color, icon } =
    PRICE_LEVELS[Math.sign(price - basePrice)];
  const periodStyle = {
    backgroundColor: colors[background],
    flexGrow: countHours(startHour, endHour),
  };
  return (
    <Stack accessible style={[styles.period, periodStyle]}>
      <Text variant="detail" color="muted">
        {formatHourRange(startHour, endHour)}
      </Text>
      <Row gap="xs">
        <Text variant="row" color={color}>
          {formatShortMoney(price, currency)}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
      <Text variant="detail" color="muted">
        {formatShortMoney(total, currency)} with fee
      </Text>
    </Stack>
  );
}

export function WeekPreview({ days, basePrice, currency }) {
  return (
    <Card>
      {days.map(({ weekday, periods }) => (
        <Stack key={weekday} gap="xs">
          <Text variant="caption" color="muted">
            {getWeekdayName(weekday)}
          </Text>
          <Row wrap gap="xs" align="stretch">
            {periods.map(period => (
              <PricePeriod
                key={period.startHour}
                period={period}
                basePrice={basePrice}
                currency={currency}
              />
            ))}
            {periods.length === 0 && <Text color="muted">Closed</Text>}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  period: { padding: spacing.sm, borderRadius: radii.sm },
});
