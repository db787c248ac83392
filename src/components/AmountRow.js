import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { formatMoney } from '../utils/money';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A line of a price breakdown. `isTotal` draws a rule above it. */
export function AmountRow({
  label,
  amount,
  currency,
  color,
  isTotal,
  isSigned,
}) {
  const styles = useStyles();
  return (
    <>
      {isTotal && <View style={styles.rule} />}
      <Row accessible>
        <Stack fill>
          <Text
            variant={isTotal ? 'row' : 'body'}
            color={isTotal ? 'text' : 'muted'}
          >
            {label}
          </Text>
        </Stack>
        <Text variant={isTotal ? 'heading' : 'row'} color={color}>
          {isSigned && amount > 0 ? '+' : ''}
          {formatMoney(amount, currency)}
        </Text>
      </Row>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  rule: { height: 1, backgroundColor: colors.border },
}));
